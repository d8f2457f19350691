/**
 * Lets waiting requests go on one per turn of the event loop. A thousand phones react to an alarm at once. Served in
 * one turn, they would keep the control room's next request, which never waits here, from even being read.
 */
export class Turns {
  readonly #urgent: (() => void)[] = [];
  readonly #others: (() => void)[] = [];

  wait({ urgent = false } = {}): Promise<void> {
    if (this.#isEmpty()) setImmediate(() => this.#admitOne());
    return new Promise((admit) => (urgent ? this.#urgent : this.#others).push(admit));
  }

  #admitOne(): void {
    (this.#urgent.shift() ?? this.#others.shift())?.();
    if (!this.#isEmpty()) setImmediate(() => this.#admitOne());
  }

  #isEmpty(): boolean {
    return this.#urgent.length + this.#others.length === 0;
  }
}

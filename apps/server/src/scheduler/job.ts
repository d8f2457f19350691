import { type Logger } from 'pino';

/** Background work that never overlaps itself and never throws. */
export class Job {
  #latest: Promise<void> = Promise.resolve();
  #isQueued = false;
  #isFailing = false;

  constructor(
    private readonly name: string,
    private readonly log: Logger,
    private readonly work: () => Promise<void>
  ) {}

  /** Resolves after a run that started after this call. Calls made meanwhile share that run. */
  run(): Promise<void> {
    if (!this.#isQueued) {
      this.#isQueued = true;
      this.#latest = this.#latest.then(() => this.#attempt());
    }
    return this.#latest;
  }

  idle(): Promise<void> {
    return this.#latest;
  }

  async #attempt(): Promise<void> {
    this.#isQueued = false;
    try {
      await this.work();
      if (this.#isFailing) this.log.info(`${this.name} works again`);
      this.#isFailing = false;
    } catch (error) {
      if (!this.#isFailing) this.log.error({ err: error }, `${this.name} fails, and is being retried`);
      this.#isFailing = true;
    }
  }
}

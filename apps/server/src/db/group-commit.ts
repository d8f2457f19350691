import { storeOverloaded } from './dialect';

const GROUP_INTERVAL_MS = 20;
const LARGEST_GROUP = 1000;
/** Seconds of work. Past this, a refusal is kinder than a reply that comes after the phone has given up. */
const MOST_WAITING = 20_000;

interface Waiting<Item, Result> {
  readonly item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Lets many small writes share one transaction, and so one disk sync. Each is answered after the commit. */
export class GroupCommit<Item, Result> {
  readonly #waiting: Waiting<Item, Result>[] = [];
  #isScheduled = false;
  #lastStart = -Infinity;

  /** `commit` gives one result per item, in order. */
  constructor(private readonly commit: (items: Item[]) => Promise<Result[]>) {}

  add(item: Item): Promise<Result> {
    if (this.#waiting.length >= MOST_WAITING) return Promise.reject(storeOverloaded());
    return new Promise((resolve, reject) => {
      this.#waiting.push({ item, resolve, reject });
      this.#schedule();
    });
  }

  #schedule(): void {
    if (this.#isScheduled || this.#waiting.length === 0) return;
    this.#isScheduled = true;
    const isBacklogged = this.#waiting.length >= LARGEST_GROUP;
    const delay = isBacklogged ? 0 : Math.max(0, this.#lastStart + GROUP_INTERVAL_MS - performance.now());
    setTimeout(() => void this.#flush(), delay);
  }

  async #flush(): Promise<void> {
    this.#lastStart = performance.now();
    const group = this.#waiting.splice(0, LARGEST_GROUP);
    try {
      const results = await this.commit(group.map(({ item }) => item));
      results.forEach((result, index) => group[index]?.resolve(result));
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    this.#isScheduled = false;
    this.#schedule();
  }
}

import { storeOverloaded } from './dialect';

const SHORTEST_INTERVAL_MS = 20;
const LONGEST_INTERVAL_MS = 200;
/** Where commits are slow, groups grow, so that the lock is still free most of the time for an alarm. */
const INTERVAL_PER_COMMIT_TIME = 4;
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
  #nextStart = -Infinity;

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
    const delay = isBacklogged ? 0 : Math.max(0, this.#nextStart - performance.now());
    setTimeout(() => void this.#flush(), delay);
  }

  async #flush(): Promise<void> {
    const start = performance.now();
    const group = this.#waiting.splice(0, LARGEST_GROUP);
    try {
      const results = await this.commit(group.map(({ item }) => item));
      results.forEach((result, index) => group[index]?.resolve(result));
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    const interval = INTERVAL_PER_COMMIT_TIME * (performance.now() - start);
    this.#nextStart = start + Math.min(Math.max(interval, SHORTEST_INTERVAL_MS), LONGEST_INTERVAL_MS);
    this.#isScheduled = false;
    this.#schedule();
  }
}

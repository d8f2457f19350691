import { storeOverloaded } from './dialect';

const LONGEST_ROUTINE_WAIT_MS = 10_000;

/** In the order in which they are served: the control room, the sending of its alarms, and all else. */
const RANKS = ['controlRoom', 'dispatch', 'routine'] as const;
export type Rank = (typeof RANKS)[number];

interface Waiting<Handle> {
  readonly rank: Rank;
  readonly since: number;
  work(handle: Handle): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Runs work in one transaction after another. It chooses the work only once the transaction holds the lock. */
export class WriteQueue<Handle> {
  readonly #waiting: Record<Rank, Waiting<Handle>[]> = { controlRoom: [], dispatch: [], routine: [] };
  #latest: Promise<void> = Promise.resolve();

  constructor(private readonly transact: (work: (handle: Handle) => Promise<unknown>) => Promise<unknown>) {}

  add<Result>(work: (handle: Handle) => Promise<Result>, rank: Rank): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.#waiting[rank].push({ rank, since: performance.now(), work, resolve, reject });
      this.#latest = this.#latest.then(() => this.#runNext());
    });
  }

  idle(): Promise<void> {
    return this.#latest;
  }

  /** There is one run for each piece of work, so there always is a next. */
  #next(): Waiting<Handle> {
    return RANKS.map((rank) => this.#waiting[rank][0]).find(Boolean) as Waiting<Handle>;
  }

  async #runNext(): Promise<void> {
    let chosen = this.#next();
    try {
      if (chosen.rank === 'routine' && performance.now() - chosen.since > LONGEST_ROUTINE_WAIT_MS)
        throw storeOverloaded();
      // An alarm that came in while another node had the lock takes the place of the work that was waiting for it.
      const result = await this.transact((handle) => (chosen = this.#next()).work(handle));
      chosen.resolve(result);
    } catch (error) {
      chosen.reject(error);
    }
    this.#waiting[chosen.rank].shift();
  }
}

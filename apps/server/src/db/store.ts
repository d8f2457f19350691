import { type Moment, momentAt } from '@cpr-alert/core';
import { sql } from 'kysely';
import PQueue from 'p-queue';

import { type Clock } from '@/clock';
import { type Roster } from '@/roster/roster';

import { type Database } from './database';
import { storeOverloaded } from './dialect';
import { prepared } from './prepared';
import { type Db } from './schema';

const LONGEST_QUEUE_WAIT_MS = 10_000;

const takeLock = prepared((db) =>
  db
    .updateTable('counter')
    .set({ revision: sql`revision + 1` })
    .returning('revision')
);

/** One write, holding the lock. It awaits nothing but its own queries. */
export interface Write {
  readonly db: Db;
  /** Higher than that of every write before it, on any node. */
  readonly revision: number;
  readonly moment: Moment;
  /** Holds everything committed before this write, and nothing of this write. */
  readonly roster: Roster;
  /** Wakes the senders and long polls of every node once this write commits. */
  announceMessages(): void;
}

/** Runs every write on volunteers, alarms and messages, one at a time across all nodes. */
export class Store {
  readonly #queue = new PQueue({ concurrency: 1 });
  readonly #listeners: (() => void)[] = [];
  readonly #stopListening: () => Promise<void>;

  constructor(
    private readonly database: Database,
    private readonly roster: Roster,
    private readonly clock: Clock,
    private readonly timeZone: string
  ) {
    this.#stopListening = database.dialect.listen(() => this.#tellListeners());
  }

  moment(): Moment {
    return momentAt(this.clock.now(), this.timeZone);
  }

  /** Resolves once the work is committed. An urgent write goes ahead of those still waiting on this node. */
  write<Result>(work: (write: Write) => Promise<Result>, { urgent = false } = {}): Promise<Result> {
    const queuedAt = performance.now();
    const start = (): Promise<Result> =>
      performance.now() - queuedAt > LONGEST_QUEUE_WAIT_MS ? Promise.reject(storeOverloaded()) : this.#transact(work);
    return this.#queue.add(start, { priority: urgent ? 1 : 0 });
  }

  onMessages(listener: () => void): void {
    this.#listeners.push(listener);
  }

  async close(): Promise<void> {
    await this.#queue.onIdle();
    await this.#stopListening();
    await this.database.db.destroy();
  }

  async #transact<Result>(work: (write: Write) => Promise<Result>): Promise<Result> {
    let hasMessages = false;
    const announceMessages = (): void => void (hasMessages = true);

    const result = await this.database.db.transaction().execute(async (db) => {
      const [{ revision }] = (await takeLock(db)) as [{ revision: number }];
      await this.roster.catchUp(db);
      const outcome = await work({ db, revision, moment: this.moment(), roster: this.roster, announceMessages });
      if (hasMessages) await this.database.dialect.announce(db);
      return outcome;
    });

    if (hasMessages) this.#tellListeners();
    return result;
  }

  #tellListeners(): void {
    for (const listener of this.#listeners) listener();
  }
}

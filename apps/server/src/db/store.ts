import { EventEmitter } from 'node:events';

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

interface StoreEvents {
  /** A write with messages has committed, on any node. */
  messages: [];
  /** The database may have gone back in time, so cursors into it are void. */
  reloaded: [];
}

/** Runs every write on volunteers, alarms and messages, one at a time across all nodes. */
export class Store extends EventEmitter<StoreEvents> {
  readonly #queue = new PQueue({ concurrency: 1 });
  readonly #stopListening: () => Promise<void>;
  #incarnation: string | undefined;

  readonly #takeLock = prepared((db) =>
    db
      .updateTable('counter')
      .set({ revision: sql`revision + 1` })
      .returning(['revision', this.database.dialect.incarnation.as('incarnation')])
  );

  constructor(
    private readonly database: Database,
    private readonly roster: Roster,
    private readonly clock: Clock,
    private readonly timeZone: string
  ) {
    super();
    this.#stopListening = database.dialect.listen(() => this.emit('messages'));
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

  async close(): Promise<void> {
    await this.#queue.onIdle();
    await this.#stopListening();
    await this.database.db.destroy();
  }

  async #transact<Result>(work: (write: Write) => Promise<Result>): Promise<Result> {
    let hasMessages = false;
    const announceMessages = (): void => void (hasMessages = true);

    const result = await this.database.db.transaction().execute(async (db) => {
      const revision = await this.#lockAndCatchUp(db);
      const outcome = await work({ db, revision, moment: this.moment(), roster: this.roster, announceMessages });
      if (hasMessages) await this.database.dialect.announce(db);
      return outcome;
    });

    if (hasMessages) this.emit('messages');
    return result;
  }

  async #lockAndCatchUp(db: Db): Promise<number> {
    const [{ revision, incarnation }] = (await this.#takeLock(db)) as [{ revision: number; incarnation: string }];

    // A failover or a restore can lose commits that the roster has seen, and then hand their revisions out again.
    if (revision <= this.roster.revision || incarnation !== (this.#incarnation ?? incarnation)) {
      await this.roster.load(db);
      this.emit('reloaded');
    } else {
      await this.roster.catchUp(db);
    }
    this.#incarnation = incarnation;
    return revision;
  }
}

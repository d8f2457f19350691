import { EventEmitter } from 'node:events';

import { type Moment, momentAt } from '@cpr-alert/core';
import { sql } from 'kysely';
import PQueue from 'p-queue';

import { type Clock } from '@/clock';
import { type Roster } from '@/roster/roster';

import { connectThrough, type Database } from './database';
import { storeOverloaded } from './dialect';
import { prepared } from './prepared';
import { type Db, type Tables } from './schema';

const LONGEST_QUEUE_WAIT_MS = 10_000;

/** Of the writes that wait on this node, the control room's go first, and then those that send its alarms. */
const PRIORITY = { controlRoom: 2, dispatch: 1, routine: 0 } as const;

/** One write, holding the lock. It awaits nothing but its own queries. */
export interface Write {
  readonly db: Db;
  /** Higher than that of every write before it, on any node. */
  readonly revision: number;
  readonly moment: Moment;
  /** Holds everything committed before this write, and nothing of this write. */
  readonly roster: Roster;
  /** Gives the first of `count` ids, which commit in order. The commit wakes every node's sender and long polls. */
  takeMessageIds(count: number): number;
}

interface StoreEvents {
  /** A write with messages has committed, on any node. */
  messages: [];
  /** The database may have gone back in time, so cursors into it are void. */
  reloaded: [];
}

type Counter = Tables['counter'];

const storeLastMessageId = prepared((db, lastMessageId: number) => db.updateTable('counter').set({ lastMessageId }));

/** Runs every write on volunteers, alarms and messages, one at a time across all nodes. */
export class Store extends EventEmitter<StoreEvents> {
  readonly #queue = new PQueue({ concurrency: 1 });
  readonly #writer: Db;
  readonly #stopListening: () => Promise<void>;
  #incarnation: string | undefined;

  readonly #takeLock = prepared((db) =>
    db
      .updateTable('counter')
      .set({ revision: sql`revision + 1` })
      .returning(['revision', 'lastMessageId', this.database.dialect.incarnation.as('incarnation')])
  );

  constructor(
    private readonly database: Database,
    private readonly roster: Roster,
    private readonly clock: Clock,
    private readonly timeZone: string
  ) {
    super();
    this.#writer = database.dialect.writer ? connectThrough(database.dialect.writer) : database.db;
    this.#stopListening = database.dialect.listen(() => this.emit('messages'));
  }

  moment(): Moment {
    return momentAt(this.clock.now(), this.timeZone);
  }

  /** Resolves once the work is committed. Only routine work is refused for having waited too long. */
  write<Result>(work: (write: Write) => Promise<Result>, rank: keyof typeof PRIORITY = 'routine'): Promise<Result> {
    const giveUpAt = rank === 'routine' ? performance.now() + LONGEST_QUEUE_WAIT_MS : Infinity;
    const start = (): Promise<Result> =>
      performance.now() > giveUpAt ? Promise.reject(storeOverloaded()) : this.#transact(work);
    return this.#queue.add(start, { priority: PRIORITY[rank] });
  }

  async close(): Promise<void> {
    await this.#queue.onIdle();
    await this.#stopListening();
    await Promise.all([this.#writer.destroy(), this.database.db.destroy()]);
  }

  async #transact<Result>(work: (write: Write) => Promise<Result>): Promise<Result> {
    let messageCount = 0;

    const result = await this.#writer.transaction().execute(async (db) => {
      const { revision, lastMessageId } = await this.#lockAndCatchUp(db);
      const takeMessageIds = (count: number): number => lastMessageId + (messageCount += count) - count + 1;
      const outcome = await work({ db, revision, moment: this.moment(), roster: this.roster, takeMessageIds });
      if (messageCount > 0) {
        await storeLastMessageId(db, lastMessageId + messageCount);
        await this.database.dialect.announce(db);
      }
      return outcome;
    });

    if (messageCount > 0) this.emit('messages');
    return result;
  }

  async #lockAndCatchUp(db: Db): Promise<Counter> {
    const [{ incarnation, ...counter }] = (await this.#takeLock(db)) as [Counter & { incarnation: string }];

    // A failover or a restore can lose commits that the roster has seen, and then hand their revisions out again.
    if (counter.revision <= this.roster.revision || incarnation !== (this.#incarnation ?? incarnation)) {
      await this.roster.load(db);
      this.emit('reloaded');
    } else {
      await this.roster.catchUp(db);
    }
    this.#incarnation = incarnation;
    return counter;
  }
}

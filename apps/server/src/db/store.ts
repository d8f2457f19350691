import { EventEmitter } from 'node:events';

import { type Moment, momentAt } from '@cpr-alert/core';
import { sql } from 'kysely';

import { type Clock } from '@/clock';
import { type Roster } from '@/roster/roster';

import { connectThrough, type Database } from './database';
import { type DatabaseServer } from './dialect';
import { prepared } from './prepared';
import { type Db, type Tables } from './schema';
import { type Rank, WriteQueue } from './write-queue';

const LONGEST_WITHOUT_WRITE_MS = 2000;

/** One write, holding the lock. It awaits nothing but its own queries. */
export interface Write {
  readonly db: Db;
  /** Higher than that of every write before it, on any node. */
  readonly revision: number;
  readonly moment: Moment;
  /** Holds everything committed before this write, and nothing of this write. */
  readonly roster: Roster;
  /** Gives the first of `count` ids, which commit in order. The commit is announced to every node. */
  takeMessageIds(count: number): number;
}

interface StoreEvents {
  /** A write with messages has committed. */
  messages: [by: 'thisNode' | 'anotherNode'];
  /** The database may have gone back in time, so cursors into it are void. */
  reloaded: [];
}

type Counter = Tables['counter'];

const storeLastMessageId = prepared((db, lastMessageId: number) => db.updateTable('counter').set({ lastMessageId }));

/** Runs every write on volunteers, alarms and messages, one at a time across all nodes. */
export class Store extends EventEmitter<StoreEvents> {
  readonly #queue = new WriteQueue<Write>((work) => this.#transact(work));
  readonly #writer: Db;
  readonly #server: DatabaseServer | undefined;
  readonly #stopListening: (() => void) | undefined;
  #wroteAt = performance.now();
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
    this.#server = database.dialect.server;
    this.#writer = this.#server ? connectThrough(this.#server.writer) : database.db;
    this.#stopListening = this.#server?.listen(() => this.emit('messages', 'anotherNode'));
  }

  moment(): Moment {
    return momentAt(this.clock.now(), this.timeZone);
  }

  /** Resolves once the work is committed. Only routine work is refused for having waited too long. */
  write<Result>(work: (write: Write) => Promise<Result>, rank: Rank = 'routine'): Promise<Result> {
    return this.#queue.add(work, rank);
  }

  /** Only a write shows that the database server has been replaced, so a quiet node makes an empty one. */
  async checkIn(): Promise<void> {
    const isQuiet = performance.now() - this.#wroteAt > LONGEST_WITHOUT_WRITE_MS;
    if (this.#server && isQuiet) await this.write(() => Promise.resolve(), 'dispatch');
  }

  async close(): Promise<void> {
    await this.#queue.idle();
    this.#stopListening?.();
    await Promise.all([this.#writer.destroy(), this.database.db.destroy()]);
  }

  async #transact<Result>(work: (write: Write) => Promise<Result>): Promise<Result> {
    let messageCount = 0;

    const result = await this.#writer.transaction().execute(async (db) => {
      const { revision, lastMessageId } = await this.#lockAndCatchUp(db);
      const takeMessageIds = (count: number): number => {
        const firstId = lastMessageId + messageCount + 1;
        messageCount += count;
        return firstId;
      };
      const outcome = await work({ db, revision, moment: this.moment(), roster: this.roster, takeMessageIds });
      if (messageCount > 0) {
        await storeLastMessageId(db, lastMessageId + messageCount);
        await this.#server?.announce(db);
      }
      return outcome;
    });

    if (messageCount > 0) this.emit('messages', 'thisNode');
    return result;
  }

  async #lockAndCatchUp(db: Db): Promise<Counter> {
    const [{ incarnation, ...counter }] = (await this.#takeLock(db)) as [Counter & { incarnation: string }];

    // A failover or a restore can lose commits that the roster has seen, and then hand their revisions out again.
    if (counter.revision <= this.roster.revision || incarnation !== (this.#incarnation ?? incarnation)) {
      this.#server?.followWriter();
      await this.roster.load(db);
      this.emit('reloaded');
    } else {
      await this.roster.catchUp(db);
    }
    this.#incarnation = incarnation;
    this.#wroteAt = performance.now();
    return counter;
  }
}

import { setTimeout as pause } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  sql,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { LRUCache } from 'lru-cache';

import { markStoreFailure, type StoreDialect } from './dialect';

const LOCK_PATIENCE_MS = 3000;
const SCRUB_ATTEMPTS = 50;

/** Waits for another process's lock without blocking the event loop, as SQLite's own busy timeout would. */
class PatientDriver extends SqliteDriver {
  /** Shared by a run of transactions, so that a queue behind a stuck lock fails together and not one by one. */
  #refusals = { first: -Infinity, last: -Infinity };

  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    for (;;) {
      try {
        await connection.executeQuery(CompiledQuery.raw('begin immediate'));
        this.#refusals.last = -Infinity;
        return;
      } catch (error) {
        const isLocked = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!isLocked || this.#hasWaitedEnough()) throw markStoreFailure(error);
        await pause(1);
      }
    }
  }

  #hasWaitedEnough(): boolean {
    const now = performance.now();
    if (now - this.#refusals.last > LOCK_PATIENCE_MS / 10) this.#refusals.first = now;
    this.#refusals.last = now;
    return now - this.#refusals.first > LOCK_PATIENCE_MS;
  }
}

class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function connect(file: string): SqliteDatabase {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  connection.pragma('foreign_keys = ON');
  connection.pragma('busy_timeout = 5');
  // Only a backstop: `tidy` checkpoints between commits.
  connection.pragma('wal_autocheckpoint = 10000');

  // Kysely prepares every query anew, which costs more than running most of ours.
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => connection.prepare(text),
  });
  return { prepare: (text) => statements.memo(text), close: () => connection.close() };
}

export function sqliteDialect(file: string): StoreDialect {
  return {
    kysely: {
      createDriver: () => new PatientDriver({ database: connect(file) }),
      createAdapter: () => new TransactionalAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
    bytesType: 'blob',
    clustered: (table) => table.modifyEnd(sql`without rowid`),
    announce: () => Promise.resolve(),
    listen: () => () => Promise.resolve(),
    tidy: async (db) => void (await sql`pragma wal_checkpoint(passive)`.execute(db)),

    // secure_delete zeroes the pages, but their old versions stay in the log until it is truncated.
    async scrub(db) {
      for (let attempt = 0; attempt < SCRUB_ATTEMPTS; attempt++) {
        const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
        if (!rows[0]?.busy) return;
        await pause(20);
      }
    },
  };
}

/** Copies one consistent state of a database into an empty file, without holding up its writers. */
export function copySqlite(source: string, target: string): void {
  const connection = new Sqlite(source, { readonly: true });
  try {
    connection.prepare('vacuum into ?').run(target);
  } finally {
    connection.close();
  }
}

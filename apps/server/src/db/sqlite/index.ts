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

import { markStoreFailure, type StoreDialect } from '../dialect';
import { type DirectReader } from '../prepared';
import { type Db } from '../schema';
import { connect } from './connection';
import { WriteAheadLog } from './write-ahead-log';

const LOCK_PATIENCE_MS = 3000;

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

class InProcessAdapter extends SqliteAdapter implements DirectReader {
  constructor(private readonly database: SqliteDatabase) {
    super();
  }

  readDirectly(db: Db, text: string, parameters: readonly unknown[]): unknown[] | undefined {
    if (this.database.inTransaction !== db.isTransaction) return undefined;
    try {
      return this.database.prepare(text).all(parameters);
    } catch (error) {
      throw markStoreFailure(error);
    }
  }

  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): StoreDialect {
  const log = new WriteAheadLog(file);
  const database = connect(file, () => log.close());
  return {
    kysely: {
      createDriver: () => new PatientDriver({ database }),
      createAdapter: () => new InProcessAdapter(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
    bytesType: 'blob',
    incarnation: sql`''`,
    clustered: (table) => table.modifyEnd(sql`without rowid`),
    tidy: (db) => log.checkpoint(db),
    scrub: (db) => log.truncate(db),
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

import Sqlite from 'better-sqlite3';
import { type SqliteDatabase, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = ON',
  'foreign_keys = ON',
  // Only a backstop: checkpoints belong on the other thread, and waiting for a lock belongs in the driver.
  'wal_autocheckpoint = 10000',
  'busy_timeout = 5',
];

/** The driver makes a row as an array in about half the time that it takes to make an object. */
function readingArrays(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values: unknown[]): object => {
    const row = { ...blank };
    for (let column = 0; column < names.length; column++) row[names[column] as string] = values[column];
    return row;
  };
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.all(parameters).map(toRow).values(),
  };
}

export function connect(file: string, beforeClose: () => void): SqliteDatabase {
  const connection = new Sqlite(file);
  for (const pragma of PRAGMAS) connection.pragma(pragma);

  // Kysely prepares every query anew, which costs more than running most of ours.
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => {
      const statement = connection.prepare<unknown[], unknown[]>(text);
      return statement.reader ? readingArrays(statement) : statement;
    },
  });

  return {
    prepare: (text) => statements.memo(text),
    // From this Kysely learns that SQLite has rolled back by itself, as it does on a full disk.
    get inTransaction() {
      return connection.inTransaction;
    },
    close() {
      beforeClose();
      connection.close();
    },
  };
}

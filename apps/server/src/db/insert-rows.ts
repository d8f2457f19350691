import { type Insertable, type InsertObject } from 'kysely';

import { chunks } from './chunks';
import { statementCache } from './prepared';
import { type Db, type Tables } from './schema';
import { takeIncoming } from './upsert';

type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

interface Upsert<Table extends keyof Tables> {
  readonly key: readonly Column<Table>[];
  /** What a row that is already there keeps, besides its key. */
  readonly keep?: readonly Column<Table>[];
}

const statementFor = statementCache();

/** Inserts any number of rows, all with the columns of the first, through statements that are built only once. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  upsert?: Upsert<Table>
): Promise<void> {
  for (const chunk of chunks(rows as readonly Record<string, unknown>[])) {
    const columns = Object.keys(chunk[0]);
    const statement = statementFor(db, JSON.stringify([table, columns, upsert, chunk.length]), () => {
      const blank = Object.fromEntries(columns.map((column) => [column, null]));
      const insert = db.insertInto(table).values(chunk.map(() => blank as InsertObject<Tables, Table>));
      if (!upsert) return insert;
      const incoming = takeIncoming(blank, [...upsert.key, ...(upsert.keep ?? [])]);
      return insert.onConflict((conflict) => conflict.columns(upsert.key).doUpdateSet(incoming as never));
    });

    const parameters: unknown[] = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column]);
    await db.executeQuery({ ...statement, parameters });
  }
}

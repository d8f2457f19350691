import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { MINUTE_MS } from '@cpr-alert/core';

import { type ImportedTables, type ImportKind } from '@/db/imported-tables';
import { insertRows } from '@/db/insert-rows';
import { type Db } from '@/db/schema';
import { UserError } from '@/user-error';

const ROWS_PER_STEP = 1000;
/** Long enough for a waiting server to take SQLite's lock. */
const PAUSE_MS = 4;
const LEASE_MS = MINUTE_MS;
const NO_LEASE = 0;

/** Each table, with the column that follows `importId` in its key. */
const ROW_TABLES = [
  ['gazetteer', 'postcode'],
  ['gazetteerPatches', 'seq'],
  ['gazetteerTiles', 'seq'],
  ['aeds', 'seq'],
  ['faq', 'seq'],
] as const;
type RowTable = (typeof ROW_TABLES)[number][0];

export type Staged<Table extends RowTable> = Omit<ImportedTables[Table], 'importId' | 'seq'>;
export type Rows<Row> = Iterable<Row> | AsyncIterable<Row>;

async function step<Result>(db: Db, work: (transaction: Db) => Promise<Result>): Promise<Result> {
  const result = await db.transaction().execute(work);
  await pause(PAUSE_MS);
  return result;
}

async function deleteImport(db: Db, id: number): Promise<void> {
  for (const [table, key] of ROW_TABLES) {
    const next = db.selectFrom(table).select(key).where('importId', '=', id).orderBy(key).limit(ROWS_PER_STEP);
    for (let last; (last = (await next.execute()).at(-1)?.[key]) !== undefined;) {
      const upTo = last;
      await step(db, (on) => on.deleteFrom(table).where('importId', '=', id).where(key, '<=', upTo).execute());
    }
  }
  await step(db, (on) => on.deleteFrom('imports').where('id', '=', id).execute());
}

/** Deletes what was replaced, refused or left by a killed import. One whose lease is taken can no longer publish. */
async function sweep(db: Db): Promise<void> {
  const unused = await step(db, async (on) => {
    await on
      .updateTable('imports')
      .set({ leaseUntil: NO_LEASE })
      .where('leaseUntil', '>', NO_LEASE)
      .where('leaseUntil', '<', Date.now())
      .execute();
    return on
      .selectFrom('imports')
      .select('id')
      .where('leaseUntil', '=', NO_LEASE)
      .where('id', 'not in', on.selectFrom('sources').select('importId'))
      .execute();
  });
  for (const { id } of unused) await deleteImport(db, id);
}

/** The hidden rows of one running import. */
export class Staging {
  readonly #id = randomInt(2 ** 31);
  readonly #waiting = new Map<RowTable, ImportedTables[RowTable][]>();
  #count = 0;

  private constructor(private readonly db: Db) {}

  /** Makes all that `fill` adds replace the source's rows at one instant, or nothing if it throws. */
  static async replace<Result>(
    db: Db,
    { kind, name }: { kind: ImportKind; name: string },
    fill: (staging: Staging) => Promise<Result>
  ): Promise<Result> {
    const staging = new Staging(db);
    const id = staging.#id;
    await step(db, (on) =>
      on
        .insertInto('imports')
        .values({ id, leaseUntil: Date.now() + LEASE_MS })
        .execute()
    );
    try {
      const result = await fill(staging);
      for (const [table] of ROW_TABLES) await staging.#flush(table);
      await staging.#publish(kind, name);
      return result;
    } finally {
      // A failure here must not hide the outcome: the rows stay unseen, and the next import sweeps them.
      await step(db, (on) => on.updateTable('imports').set({ leaseUntil: NO_LEASE }).where('id', '=', id).execute())
        .then(() => sweep(db))
        .catch(() => undefined);
    }
  }

  async add<Table extends RowTable>(table: Table, row: Staged<Table>): Promise<void> {
    const rows = this.#waiting.get(table) ?? [];
    if (rows.length === 0) this.#waiting.set(table, rows);
    rows.push({ importId: this.#id, seq: this.#count++, ...row } as ImportedTables[Table]);
    if (rows.length === ROWS_PER_STEP) await this.#flush(table);
  }

  async #flush(table: RowTable): Promise<void> {
    const rows = this.#waiting.get(table);
    if (!rows) return;
    this.#waiting.delete(table);
    await step(this.db, async (on) => {
      await this.#setLease(on, Date.now() + LEASE_MS);
      await insertRows(on, table, rows);
    });
  }

  async #publish(kind: ImportKind, name: string): Promise<void> {
    const current = { importId: this.#id, publishedAt: Date.now() };
    await step(this.db, async (on) => {
      await this.#setLease(on, NO_LEASE);
      await on
        .insertInto('sources')
        .values({ kind, name, ...current })
        .onConflict((conflict) => conflict.columns(['kind', 'name']).doUpdateSet(current))
        .execute();
    });
  }

  async #setLease(on: Db, leaseUntil: number): Promise<void> {
    const held = await on
      .updateTable('imports')
      .set({ leaseUntil })
      .where('id', '=', this.#id)
      .where('leaseUntil', '>', NO_LEASE)
      .returning('id')
      .executeTakeFirst();
    if (!held) throw new UserError('The import stood still for over a minute and was given up. Run it again.');
  }
}

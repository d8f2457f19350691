import { type Db } from './schema';

const SMALLEST_SLOT_BYTES = 512;

/*
 * Storage that can really be erased. When SQLite moves rows between pages it may leave copies behind, even with
 * secure_delete. A slot is appended once and then only overwritten at its own size, so it never moves.
 */

/** JSON, padded with spaces to `bytes`, or else to a size that leaves room to grow. */
export function slotContent(value: unknown, bytes?: number): string {
  const json = JSON.stringify(value);
  const needed = Buffer.byteLength(json);
  return json + ' '.repeat((bytes ?? Math.max(SMALLEST_SLOT_BYTES, 2 ** Math.ceil(Math.log2(needed)))) - needed);
}

async function contentOf(db: Db, id: number): Promise<string> {
  return (await db.selectFrom('slots').select('content').where('id', '=', id).executeTakeFirstOrThrow()).content;
}

/** Stores a value in slot `id` if it fits, else erases that slot and takes a new one. Call it under the lock. */
export async function writeSlot(db: Db, id: number | null, value: unknown): Promise<number> {
  if (id !== null) {
    const bytes = Buffer.byteLength(await contentOf(db, id));
    const fits = Buffer.byteLength(JSON.stringify(value)) <= bytes;
    await db
      .updateTable('slots')
      .set({ content: slotContent(fits ? value : null, bytes) })
      .where('id', '=', id)
      .execute();
    if (fits) return id;
  }

  const last = await db.selectFrom('slots').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  const slot = { id: (last?.id ?? 0) + 1, content: slotContent(value) };
  await db.insertInto('slots').values(slot).execute();
  return slot.id;
}

export async function eraseSlot(db: Db, id: number | null): Promise<void> {
  if (id !== null) await writeSlot(db, id, null);
}

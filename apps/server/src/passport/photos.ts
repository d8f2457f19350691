import { type Db } from '@/db/schema';
import { eraseSlot, writeSlot } from '@/db/slots';
import { type Write } from '@/db/store';

/** The JPEG in base64, or null. */
export async function readPhoto(db: Db, volunteerId: string): Promise<string | null> {
  const slot = await db
    .selectFrom('volunteers')
    .innerJoin('slots', 'slots.id', 'photoSlot')
    .select('content')
    .where('volunteers.id', '=', volunteerId)
    .executeTakeFirst();
  return slot ? (JSON.parse(slot.content) as string | null) : null;
}

/** A volunteer keeps an emptied slot, so that changing photos does not pile up erased ones. */
export async function savePhoto({ db, revision }: Write, volunteerId: string, jpeg: Buffer | null): Promise<void> {
  const { photoSlot } = await db
    .selectFrom('volunteers')
    .select('photoSlot')
    .where('id', '=', volunteerId)
    .executeTakeFirstOrThrow();
  if (!jpeg) await eraseSlot(db, photoSlot);
  const photo = jpeg
    ? { photoSlot: await writeSlot(db, photoSlot, jpeg.toString('base64')), photoRevision: revision }
    : { photoRevision: null };
  await db.updateTable('volunteers').set(photo).where('id', '=', volunteerId).execute();
}

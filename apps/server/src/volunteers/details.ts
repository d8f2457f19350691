import { type Address, type CalendarDate } from '@cpr-alert/core';

import { notSignedIn } from '@/auth/sessions';
import { type Db } from '@/db/schema';
import { writeSlot } from '@/db/slots';
import { type Write } from '@/db/store';

export type StoredAddress = Omit<Address, 'volunteerId'> & { readonly region: string };

/** A stored format: all that names a person, kept in a slot so that deleting the account erases it for good. */
export interface Details {
  readonly phone: string;
  readonly firstName: string | null;
  readonly lastName: string | null;
  readonly birthDate: CalendarDate | null;
  /** Oldest first. */
  readonly addresses: readonly StoredAddress[];
}

export function parseDetails(content: string): Details {
  return JSON.parse(content) as Details;
}

/** An index on whole numbers would hold copies of them. This narrows a search enough, and names nobody. */
export function phoneTail(phone: string): string {
  return phone.slice(-4);
}

async function loadDetails(db: Db, volunteerId: string): Promise<{ slot: number; details: Details }> {
  const { detailsSlot, content } = await db
    .selectFrom('volunteers')
    .innerJoin('slots', 'slots.id', 'detailsSlot')
    .select(['detailsSlot', 'content'])
    .where('volunteers.id', '=', volunteerId)
    .executeTakeFirstOrThrow(notSignedIn);
  return { slot: detailsSlot, details: parseDetails(content) };
}

export async function readDetails(db: Db, volunteerId: string): Promise<Details> {
  return (await loadDetails(db, volunteerId)).details;
}

export async function changeDetails(
  { db }: Write,
  volunteerId: string,
  change: (details: Details) => Partial<Details>
): Promise<void> {
  const { slot, details } = await loadDetails(db, volunteerId);
  const changed = { ...details, ...change(details) };
  const detailsSlot = await writeSlot(db, slot, changed);
  const region = changed.addresses[0]?.region ?? null;
  await db.updateTable('volunteers').set({ detailsSlot, region }).where('id', '=', volunteerId).execute();
}

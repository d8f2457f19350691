import { randomUUID } from 'node:crypto';

import { type Address, MAX_ADDRESSES } from '@cpr-alert/core';

import { type Db, type Tables } from '@/db/schema';
import { type Write } from '@/db/store';
import { HttpError } from '@/http/errors';
import { stampVolunteer } from '@/roster/stamps';

type AddressRow = Tables['addresses'];
export type GeocodedAddress = Omit<AddressRow, 'id' | 'volunteerId' | 'revision'>;

function unknownAddress(): HttpError {
  return new HttpError(404, 'unknown_address', 'You have no such address.');
}

/** Oldest first. */
export function listAddresses(db: Db, volunteerId: string): Promise<AddressRow[]> {
  return db.selectFrom('addresses').selectAll().where('volunteerId', '=', volunteerId).orderBy('revision').execute();
}

async function afterAddressChange(write: Write, volunteerId: string): Promise<void> {
  const [first] = await listAddresses(write.db, volunteerId);
  await write.db
    .updateTable('volunteers')
    .set({ region: first?.region ?? null })
    .where('id', '=', volunteerId)
    .execute();
  await stampVolunteer(write, volunteerId);
}

export async function addAddress(write: Write, volunteerId: string, address: GeocodedAddress): Promise<Address> {
  const { db, revision } = write;
  if ((await listAddresses(db, volunteerId)).length >= MAX_ADDRESSES) {
    throw new HttpError(422, 'too_many_addresses', `You can keep ${MAX_ADDRESSES} addresses. Delete one first.`);
  }
  const row = { ...address, id: randomUUID(), volunteerId, revision };
  await db.insertInto('addresses').values(row).execute();
  await afterAddressChange(write, volunteerId);
  return row;
}

export async function changeAddress(
  write: Write,
  volunteerId: string,
  id: string,
  address: GeocodedAddress
): Promise<Address> {
  const row = await write.db
    .updateTable('addresses')
    .set(address)
    .where('id', '=', id)
    .where('volunteerId', '=', volunteerId)
    .returningAll()
    .executeTakeFirstOrThrow(unknownAddress);
  await afterAddressChange(write, volunteerId);
  return row;
}

export async function removeAddress(write: Write, volunteerId: string, id: string): Promise<void> {
  await write.db
    .deleteFrom('addresses')
    .where('id', '=', id)
    .where('volunteerId', '=', volunteerId)
    .returning('id')
    .executeTakeFirstOrThrow(unknownAddress);
  await afterAddressChange(write, volunteerId);
}

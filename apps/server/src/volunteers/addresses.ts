import { randomUUID } from 'node:crypto';

import { type Address, MAX_ADDRESSES } from '@cpr-alert/core';

import { type Db } from '@/db/schema';
import { type Write } from '@/db/store';
import { HttpError } from '@/http/errors';
import { stampVolunteer } from '@/roster/stamps';

import { changeDetails, readDetails, type StoredAddress } from './details';

export type GeocodedAddress = Omit<StoredAddress, 'id'>;
type Addresses = readonly StoredAddress[];

function indexOf(addresses: Addresses, id: string): number {
  const index = addresses.findIndex((address) => address.id === id);
  if (index < 0) throw new HttpError(404, 'unknown_address', 'You have no such address.');
  return index;
}

async function changeAddresses(
  write: Write,
  volunteerId: string,
  change: (addresses: Addresses) => Addresses
): Promise<void> {
  await changeDetails(write, volunteerId, ({ addresses }) => ({ addresses: change(addresses) }));
  await stampVolunteer(write, volunteerId);
}

/** Oldest first. */
export async function listAddresses(db: Db, volunteerId: string): Promise<(Address & StoredAddress)[]> {
  return (await readDetails(db, volunteerId)).addresses.map((address) => ({ ...address, volunteerId }));
}

export async function addAddress(write: Write, volunteerId: string, geocoded: GeocodedAddress): Promise<Address> {
  const address = { ...geocoded, id: randomUUID() };
  await changeAddresses(write, volunteerId, (addresses) => {
    if (addresses.length < MAX_ADDRESSES) return [...addresses, address];
    throw new HttpError(422, 'too_many_addresses', `You can keep ${MAX_ADDRESSES} addresses. Delete one first.`);
  });
  return { ...address, volunteerId };
}

export async function changeAddress(write: Write, volunteerId: string, address: StoredAddress): Promise<Address> {
  await changeAddresses(write, volunteerId, (addresses) => addresses.with(indexOf(addresses, address.id), address));
  return { ...address, volunteerId };
}

export function removeAddress(write: Write, volunteerId: string, id: string): Promise<void> {
  return changeAddresses(write, volunteerId, (addresses) => addresses.toSpliced(indexOf(addresses, id), 1));
}

import { randomInt, randomUUID } from 'node:crypto';

import { forgetAttempts } from '@/auth/codes';
import { type Db, type Tables } from '@/db/schema';
import { eraseSlot, writeSlot } from '@/db/slots';
import { type Write } from '@/db/store';
import { outdateCopies } from '@/dispatch/alarm-store';
import { leaveAlarms } from '@/dispatch/answers';
import { stampVolunteer } from '@/roster/stamps';
import { type Services } from '@/services';

import { type Details, parseDetails, phoneTail, readDetails } from './details';

const BLUR_M = 250;

/** Without 0, 1, I, L and O, so that the code can be read out on scene. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function newVolunteerCode(): string {
  const group = (): string => Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return `${group()}-${group()}`;
}

type Account = Pick<Tables['volunteers'], 'id' | 'registeredAt'>;

export async function findVolunteer(db: Db, phone: string): Promise<Account | undefined> {
  const alike = await db
    .selectFrom('volunteers')
    .innerJoin('slots', 'slots.id', 'detailsSlot')
    .select(['volunteers.id', 'registeredAt', 'content'])
    .where('phoneTail', '=', phoneTail(phone))
    .execute();
  return alike.find(({ content }) => parseDetails(content).phone === phone);
}

/** The lock is what keeps a number from getting two accounts. */
export async function findOrCreateVolunteer(write: Write, phone: string): Promise<Account> {
  const { db, moment } = write;
  const known = await findVolunteer(db, phone);
  if (known) return known;

  const id = randomUUID();
  const details: Details = { phone, firstName: null, lastName: null, birthDate: null, addresses: [] };
  const detailsSlot = await writeSlot(db, null, details);
  await db
    .insertInto('volunteers')
    .values({ id, detailsSlot, phoneTail: phoneTail(phone), volunteerCode: newVolunteerCode(), createdAt: moment.now })
    .execute();
  await stampVolunteer(write, id);
  return { id, registeredAt: null };
}

/** Removes the person, with their device and sessions, and leaves their calls as they are. */
export async function eraseVolunteer(write: Write, volunteerId: string): Promise<void> {
  const { db } = write;
  await forgetAttempts(write, (await readDetails(db, volunteerId)).phone);
  const { detailsSlot, photoSlot } = await db
    .deleteFrom('volunteers')
    .where('id', '=', volunteerId)
    .returning(['detailsSlot', 'photoSlot'])
    .executeTakeFirstOrThrow();
  await eraseSlot(db, detailsSlot);
  await eraseSlot(db, photoSlot);
  await stampVolunteer(write, volunteerId);
}

/** Each row gets an id of its own, and loses what would lead to a house: an exact distance does, and so does an AED. */
async function anonymiseCalls({ db }: Write, volunteerId: string): Promise<void> {
  const calls = await db
    .selectFrom('recipients')
    .select(['alarmId', 'distanceM'])
    .where('volunteerId', '=', volunteerId)
    .execute();
  for (const { alarmId, distanceM } of calls) {
    await outdateCopies(db, alarmId);
    await db
      .updateTable('recipients')
      .set({ volunteerId: randomUUID(), aedId: null, distanceM: BLUR_M * Math.max(1, Math.ceil(distanceM / BLUR_M)) })
      .where('alarmId', '=', alarmId)
      .where('volunteerId', '=', volunteerId)
      .execute();
  }
}

export async function deleteAccount(services: Services, write: Write, volunteerId: string): Promise<void> {
  const { db } = write;
  await leaveAlarms(services, write, volunteerId);
  await anonymiseCalls(write, volunteerId);
  await db.deleteFrom('outbox').where('volunteerId', '=', volunteerId).execute();
  await db.deleteFrom('pushes').where('volunteerId', '=', volunteerId).execute();
  await eraseVolunteer(write, volunteerId);
}

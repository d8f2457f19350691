import { randomInt, randomUUID } from 'node:crypto';

import { type Instant } from '@cpr-alert/core';

import { type Write } from '@/db/store';
import { leaveAlarms } from '@/dispatch/answers';
import { stampVolunteer } from '@/roster/stamps';
import { type Services } from '@/services';

/** Without 0, 1, I, L and O, so that the code can be read out on scene. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function newVolunteerCode(): string {
  const group = (): string => Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return `${group()}-${group()}`;
}

export async function findOrCreateVolunteer(
  write: Write,
  phone: string
): Promise<{ id: string; registeredAt: Instant | null }> {
  const { db, moment } = write;
  const known = await db
    .selectFrom('volunteers')
    .select(['id', 'registeredAt'])
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (known) return known;

  const id = randomUUID();
  await db
    .insertInto('volunteers')
    .values({ id, phone, volunteerCode: newVolunteerCode(), createdAt: moment.now })
    .execute();
  await stampVolunteer(write, id);
  return { id, registeredAt: null };
}

/** Each of their recipient rows gets an id of its own, so the rows lead neither to a person nor to each other. */
async function anonymiseCalls({ db }: Write, volunteerId: string): Promise<void> {
  const calls = await db.selectFrom('recipients').select('alarmId').where('volunteerId', '=', volunteerId).execute();
  for (const { alarmId } of calls) {
    await db
      .updateTable('recipients')
      .set({ volunteerId: randomUUID() })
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

  // Addresses, device, photo and sessions go with this row.
  const { phone } = await db
    .deleteFrom('volunteers')
    .where('id', '=', volunteerId)
    .returning('phone')
    .executeTakeFirstOrThrow();
  await db.deleteFrom('signInAttempts').where('phone', '=', phone).execute();
  await stampVolunteer(write, volunteerId);
}

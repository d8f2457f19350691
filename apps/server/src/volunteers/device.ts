import { type DeviceInput } from '@cpr-alert/core';

import { endSession, replaceOlderSessions, type Session } from '@/auth/sessions';
import { toFlag } from '@/db/schema';
import { type Write } from '@/db/store';
import { eraseFixes, stampVolunteer } from '@/roster/stamps';

/** A volunteer has one device, so that a phone left in a drawer cannot say where they are. */
export async function registerDevice(write: Write, session: Session, input: DeviceInput): Promise<void> {
  const { volunteerId, tokenHash } = session;
  const device = { ...input, tokenHash, notificationsAllowed: toFlag(input.notificationsAllowed) };
  await write.db
    .insertInto('devices')
    .values({ volunteerId, ...device })
    .onConflict((conflict) => conflict.column('volunteerId').doUpdateSet(device))
    .execute();

  const tookOver = await replaceOlderSessions(write, session);
  if (tookOver || input.locationMode === 'none') await eraseFixes(write, [volunteerId]);
  await stampVolunteer(write, volunteerId);
}

export async function signOut(write: Write, session: Session): Promise<void> {
  const { db } = write;
  const { volunteerId, tokenHash } = session;
  await endSession(write, session);

  // A sign-in that never became the device must not cut off the phone that is.
  const device = await db
    .selectFrom('devices')
    .select('tokenHash')
    .where('volunteerId', '=', volunteerId)
    .executeTakeFirst();
  if (device && device.tokenHash !== tokenHash) return;

  await db.deleteFrom('devices').where('volunteerId', '=', volunteerId).execute();
  await eraseFixes(write, [volunteerId]);
  await stampVolunteer(write, volunteerId);
}

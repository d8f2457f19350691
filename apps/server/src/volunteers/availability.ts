import { type AvailabilityBlock, type AvailabilityInput } from '@cpr-alert/core';

import { notSignedIn } from '@/auth/sessions';
import { type Db, toFlag } from '@/db/schema';
import { type Write } from '@/db/store';
import { stampVolunteer } from '@/roster/stamps';

export async function readAvailability(db: Db, volunteerId: string): Promise<AvailabilityInput> {
  const { blocks, availableNow, pausedUntil } = await db
    .selectFrom('volunteers')
    .select(['blocks', 'availableNow', 'pausedUntil'])
    .where('id', '=', volunteerId)
    .executeTakeFirstOrThrow(notSignedIn);
  return { blocks: JSON.parse(blocks) as AvailabilityBlock[], availableNow: availableNow === 1, pausedUntil };
}

export async function saveAvailability(write: Write, volunteerId: string, input: AvailabilityInput): Promise<void> {
  const { db } = write;
  await db
    .updateTable('volunteers')
    .set({
      blocks: JSON.stringify(input.blocks),
      availableNow: toFlag(input.availableNow),
      pausedUntil: input.pausedUntil,
    })
    .where('id', '=', volunteerId)
    .execute();
  await stampVolunteer(write, volunteerId);
}

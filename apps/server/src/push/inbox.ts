import { type Instant, isStillTrue, type PushMessage, toIso } from '@cpr-alert/core';

import { batched } from '@/db/batched';
import { prepared } from '@/db/prepared';
import { type Db, type Tables } from '@/db/schema';
import { type Write } from '@/db/store';

export function toPushMessage({ id, kind, alarmId, round, expiresAt }: Tables['pushes']): PushMessage {
  return { id, kind, alarmId, round, expiresAt: toIso(expiresAt) };
}

const pushesForAny = prepared((db, volunteerIds: readonly string[]) =>
  db
    .selectFrom('pushes')
    .innerJoin('recipients', (join) =>
      join.onRef('recipients.alarmId', '=', 'pushes.alarmId').onRef('recipients.volunteerId', '=', 'pushes.volunteerId')
    )
    .selectAll('pushes')
    .select(['recipients.round as currentRound', 'response'])
    .where('pushes.volunteerId', 'in', volunteerIds)
);
const pushesFor = batched(pushesForAny, ({ volunteerId }) => volunteerId);

/** The pushes that are neither acknowledged nor outdated, oldest first. */
export async function listPushes(db: Db, volunteerId: string, after: number, now: Instant): Promise<PushMessage[]> {
  return (await pushesFor(db, volunteerId))
    .filter(({ id }) => id > after)
    .filter((push) => isStillTrue(push, { round: push.currentRound, response: push.response }, now))
    .sort((a, b) => a.id - b.id)
    .map(toPushMessage);
}

export async function removeExpiredPushes({ db, moment }: Write): Promise<void> {
  await db.deleteFrom('pushes').where('expiresAt', '<=', moment.now).execute();
}

import { type Instant, isStillTrue, type PushMessage, toIso } from '@cpr-alert/core';

import { prepared } from '@/db/prepared';
import { type Db, type Tables } from '@/db/schema';
import { type Write } from '@/db/store';

export function toPushMessage({ id, kind, alarmId, round, expiresAt }: Tables['pushes']): PushMessage {
  return { id, kind, alarmId, round, expiresAt: toIso(expiresAt) };
}

const pushesAfter = prepared((db, volunteerId: string, after: number) =>
  db
    .selectFrom('pushes')
    .innerJoin('recipients', (join) =>
      join.onRef('recipients.alarmId', '=', 'pushes.alarmId').onRef('recipients.volunteerId', '=', 'pushes.volunteerId')
    )
    .selectAll('pushes')
    .select(['recipients.round as currentRound', 'response'])
    .where('pushes.volunteerId', '=', volunteerId)
    .where('id', '>', after)
    .orderBy('id')
);

/** The pushes that are neither acknowledged nor outdated, oldest first. */
export async function listPushes(db: Db, volunteerId: string, after: number, now: Instant): Promise<PushMessage[]> {
  return (await pushesAfter(db, volunteerId, after))
    .filter((push) => isStillTrue(push, { round: push.currentRound, response: push.response }, now))
    .map(toPushMessage);
}

export async function removeExpiredPushes({ db, moment }: Write): Promise<void> {
  await db.deleteFrom('pushes').where('expiresAt', '<=', moment.now).execute();
}

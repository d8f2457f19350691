import { type Instant, isStillTrue, type PushMessage, toIso } from '@cpr-alert/core';

import { type Db, type Tables } from '@/db/schema';
import { type Write } from '@/db/store';

export interface Acknowledgement {
  readonly volunteerId: string;
  readonly ids: readonly number[];
}

export function toPushMessage({ id, kind, alarmId, round, expiresAt }: Tables['pushes']): PushMessage {
  return { id, kind, alarmId, round, expiresAt: toIso(expiresAt) };
}

/** The pushes that are neither acknowledged nor outdated, oldest first. */
export async function listPushes(db: Db, volunteerId: string, after: number, now: Instant): Promise<PushMessage[]> {
  const pushes = await db
    .selectFrom('pushes')
    .innerJoin('recipients', (join) =>
      join.onRef('recipients.alarmId', '=', 'pushes.alarmId').onRef('recipients.volunteerId', '=', 'pushes.volunteerId')
    )
    .selectAll('pushes')
    .select(['recipients.round as currentRound', 'response'])
    .where('pushes.volunteerId', '=', volunteerId)
    .where('id', '>', after)
    .orderBy('id')
    .execute();
  return pushes
    .filter((push) => isStillTrue(push, { round: push.currentRound, response: push.response }, now))
    .map(toPushMessage);
}

/** A phone that has shown an alarm needs no SMS. Once the SMS has gone, the call follows all the same. */
export async function acknowledge({ db }: Write, { volunteerId, ids }: Acknowledgement): Promise<void> {
  if (ids.length === 0) return;
  const shown = await db
    .deleteFrom('pushes')
    .where('volunteerId', '=', volunteerId)
    .where('id', 'in', ids)
    .returning(['kind', 'alarmId', 'round'])
    .execute();

  for (const { alarmId, round } of shown.filter(({ kind }) => kind === 'alarm')) {
    await db
      .updateTable('recipients')
      .set({ followUpAt: null })
      .where('alarmId', '=', alarmId)
      .where('volunteerId', '=', volunteerId)
      .where('round', '=', round)
      .where('channel', '=', 'push')
      .execute();
  }
}

export async function removeExpiredPushes({ db, moment }: Write): Promise<void> {
  await db.deleteFrom('pushes').where('expiresAt', '<=', moment.now).execute();
}

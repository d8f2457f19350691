import { type Instant, isStillTrue, type PushMessage, toIso } from '@cpr-alert/core';

import { chunks } from '@/db/chunks';
import { prepared } from '@/db/prepared';
import { type Db, type Tables } from '@/db/schema';
import { type Write } from '@/db/store';

export interface Acknowledgement {
  readonly volunteerId: string;
  readonly ids: readonly number[];
}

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

/** A phone that has shown an alarm needs no SMS. Once the SMS has gone, the call follows all the same. */
export async function acknowledge({ db }: Write, acknowledgements: readonly Acknowledgement[]): Promise<void> {
  const claims = new Set(acknowledgements.flatMap(({ volunteerId, ids }) => ids.map((id) => `${volunteerId} ${id}`)));

  for (const claimedIds of chunks(acknowledgements.flatMap(({ ids }) => ids))) {
    const pushes = await db.selectFrom('pushes').select(['id', 'volunteerId']).where('id', 'in', claimedIds).execute();
    const ownIds = pushes.filter(({ id, volunteerId }) => claims.has(`${volunteerId} ${id}`)).map(({ id }) => id);
    if (ownIds.length === 0) continue;

    const shownOffers = db.selectFrom('pushes').where('id', 'in', ownIds).where('kind', '=', 'alarm');
    await db
      .updateTable('recipients')
      .set({ followUpAt: null })
      .where('channel', '=', 'push')
      .where(({ eb, refTuple }) =>
        eb(
          refTuple('alarmId', 'volunteerId', 'round'),
          'in',
          shownOffers.select(['alarmId', 'volunteerId', 'round']).$asTuple('alarmId', 'volunteerId', 'round')
        )
      )
      .execute();
    await db.deleteFrom('pushes').where('id', 'in', ownIds).execute();
  }
}

export async function removeExpiredPushes({ db, moment }: Write): Promise<void> {
  await db.deleteFrom('pushes').where('expiresAt', '<=', moment.now).execute();
}

import {
  type CloseReason,
  type DeviceInput,
  type Instant,
  isPaused,
  isStillTrue,
  type Recipient,
  SECOND_MS,
} from '@cpr-alert/core';
import { type SelectQueryBuilder } from 'kysely';

import { chunks } from '@/db/chunks';
import { type Db, type Tables } from '@/db/schema';
import { type Write } from '@/db/store';
import { parseDetails } from '@/volunteers/details';

/** Longer than a send may take, so another node takes a message over only from one that has died. */
const LEASE_MS = 10 * SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;
/** Few enough that an alarm never waits long behind the claims of the one before. */
const CLAIMED_AT_ONCE = 64;

export interface Claimed
  extends Omit<Tables['outbox'], 'dueAt'>, Pick<Recipient, 'distanceM' | 'locatedBy' | 'cancelReason'> {
  readonly closeReason: CloseReason | null;
  readonly phone: string;
  readonly platform: DeviceInput['platform'] | null;
  readonly pushToken: string | null;
}

/** A message waits for an earlier one to the same recipient on the same channel, and for nothing else. */
function dueMessages(db: Db, now: Instant): SelectQueryBuilder<Tables, 'outbox', object> {
  return db
    .selectFrom('outbox')
    .where('outbox.dueAt', '<=', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('outbox as earlier')
            .select('earlier.id')
            .whereRef('earlier.volunteerId', '=', 'outbox.volunteerId')
            .whereRef('earlier.alarmId', '=', 'outbox.alarmId')
            .whereRef('earlier.channel', '=', 'outbox.channel')
            .whereRef('earlier.id', '<', 'outbox.id')
        )
      )
    );
}

export async function hasDueMessages(db: Db, now: Instant): Promise<boolean> {
  return (await dueMessages(db, now).select('outbox.id').limit(1).executeTakeFirst()) !== undefined;
}

export async function removeMessages({ db }: Write, ids: readonly number[]): Promise<void> {
  for (const chunk of chunks(ids)) await db.deleteFrom('outbox').where('id', 'in', chunk).execute();
}

async function postpone({ db, moment }: Write, ids: readonly number[], delayMs: number): Promise<void> {
  for (const chunk of chunks(ids)) {
    await db
      .updateTable('outbox')
      .set({ dueAt: moment.now + delayMs })
      .where('id', 'in', chunk)
      .execute();
  }
}

export function retryLater(write: Write, ids: readonly number[]): Promise<void> {
  return postpone(write, ids, RETRY_MS);
}

/** Leases the next due messages to this node, oldest first, and drops those that should no longer go out. */
export async function claimDue(write: Write): Promise<Claimed[]> {
  const { db, moment } = write;
  const due = await dueMessages(db, moment.now)
    .innerJoin('recipients', (join) =>
      join.onRef('recipients.alarmId', '=', 'outbox.alarmId').onRef('recipients.volunteerId', '=', 'outbox.volunteerId')
    )
    .innerJoin('alarms', 'alarms.id', 'outbox.alarmId')
    .innerJoin('volunteers', 'volunteers.id', 'outbox.volunteerId')
    .innerJoin('slots', 'slots.id', 'detailsSlot')
    .leftJoin('devices', 'devices.volunteerId', 'outbox.volunteerId')
    .selectAll('outbox')
    .select(['recipients.round as currentRound', 'response', 'distanceM', 'locatedBy', 'cancelReason', 'closeReason'])
    .select(['content', 'pausedUntil', 'platform', 'pushToken'])
    .orderBy('outbox.dueAt')
    .orderBy('outbox.id')
    .limit(CLAIMED_AT_ONCE)
    .execute();

  const claimed: Claimed[] = [];
  const dropped: number[] = [];
  for (const message of due) {
    const isTrue = isStillTrue(message, { round: message.currentRound, response: message.response }, moment.now);
    const isWanted = message.kind === 'close' || !isPaused(message, moment);
    const hasDestination = message.channel !== 'push' || message.pushToken !== null;
    if (isTrue && isWanted && hasDestination) claimed.push({ ...message, phone: parseDetails(message.content).phone });
    else dropped.push(message.id);
  }

  await removeMessages(write, dropped);
  await postpone(
    write,
    claimed.map(({ id }) => id),
    LEASE_MS
  );
  return claimed;
}

import {
  type CloseReason,
  type DeviceInput,
  type Instant,
  isPaused,
  isStillTrue,
  type Moment,
  type Recipient,
  SECOND_MS,
} from '@cpr-alert/core';
import { type SelectQueryBuilder } from 'kysely';

import { chunks } from '@/db/chunks';
import { prepared } from '@/db/prepared';
import { type Db, type Tables } from '@/db/schema';
import { type Write } from '@/db/store';
import { parseDetails } from '@/volunteers/details';

/** Longer than a send may take, so another node takes a message over only from one that has died. */
const LEASE_MS = 10 * SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;
/** Few enough that an alarm never waits long behind the claims of the one before. */
const CLAIMED_AT_ONCE = 96;

export interface Claimed
  extends Omit<Tables['outbox'], 'dueAt'>, Pick<Recipient, 'distanceM' | 'locatedBy' | 'cancelReason'> {
  readonly closeReason: CloseReason | null;
  readonly phone: string;
  readonly platform: DeviceInput['platform'] | null;
  readonly pushToken: string | null;
}

export interface DueMessages {
  readonly toSend: Claimed[];
  /** Those that should no longer go out. */
  readonly outdatedIds: number[];
}

/** A message waits for an earlier one to the same recipient on the same channel, and for nothing else. */
function nextInLine(db: Db, now: Instant): SelectQueryBuilder<Tables, 'outbox', Tables['outbox']> {
  return db
    .selectFrom('outbox')
    .selectAll()
    .where('dueAt', '<=', now)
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
    )
    .orderBy('dueAt')
    .orderBy('id')
    .limit(CLAIMED_AT_ONCE);
}

const anyDue = prepared((db, now: Instant) => db.selectFrom('outbox').select('id').where('dueAt', '<=', now).limit(1));

const dueWithDetails = prepared((db, now: Instant) =>
  db
    .selectFrom(nextInLine(db, now).as('due'))
    .innerJoin('recipients', (join) =>
      join.onRef('recipients.alarmId', '=', 'due.alarmId').onRef('recipients.volunteerId', '=', 'due.volunteerId')
    )
    .innerJoin('alarms', 'alarms.id', 'due.alarmId')
    .innerJoin('volunteers', 'volunteers.id', 'due.volunteerId')
    .innerJoin('slots', 'slots.id', 'detailsSlot')
    .leftJoin('devices', 'devices.volunteerId', 'due.volunteerId')
    .selectAll('due')
    .select(['recipients.round as currentRound', 'response', 'distanceM', 'locatedBy', 'cancelReason', 'closeReason'])
    .select(['content', 'pausedUntil', 'platform', 'pushToken'])
    .orderBy('due.dueAt')
    .orderBy('due.id')
);

/** The next due messages, oldest first. It is the slow part of a claim, so it runs before the lock is taken. */
export async function findDue(db: Db, moment: Moment): Promise<DueMessages> {
  const due: DueMessages = { toSend: [], outdatedIds: [] };
  if ((await anyDue(db, moment.now)).length === 0) return due;

  for (const message of await dueWithDetails(db, moment.now)) {
    const isTrue = isStillTrue(message, { round: message.currentRound, response: message.response }, moment.now);
    const isWanted = message.kind === 'close' || !isPaused(message, moment);
    const hasDestination = message.channel !== 'push' || message.pushToken !== null;
    if (isTrue && isWanted && hasDestination)
      due.toSend.push({ phone: parseDetails(message.content).phone, ...message });
    else due.outdatedIds.push(message.id);
  }
  return due;
}

const remove = prepared((db, ids: readonly number[]) => db.deleteFrom('outbox').where('id', 'in', ids));
const postpone = prepared((db, ids: readonly number[], dueAt: Instant) =>
  db.updateTable('outbox').set({ dueAt }).where('id', 'in', ids)
);
const postponeIfDue = prepared((db, ids: readonly number[], now: Instant, dueAt: Instant) =>
  db.updateTable('outbox').set({ dueAt }).where('id', 'in', ids).where('dueAt', '<=', now).returning('id')
);

export async function removeMessages({ db }: Write, ids: readonly number[]): Promise<void> {
  for (const chunk of chunks(ids)) await remove(db, chunk);
}

export async function retryLater({ db, moment }: Write, ids: readonly number[]): Promise<void> {
  for (const chunk of chunks(ids)) await postpone(db, chunk, moment.now + RETRY_MS);
}

/** Leases to this node those of the messages that no other node has taken meanwhile. */
export async function lease({ db, moment }: Write, messages: readonly Claimed[]): Promise<Claimed[]> {
  if (messages.length === 0) return [];
  const ids = messages.map(({ id }) => id);
  const leased = await postponeIfDue(db, ids, moment.now, moment.now + LEASE_MS);
  return messages.filter((message) => leased.some(({ id }) => id === message.id));
}

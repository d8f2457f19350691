import { randomUUID } from 'node:crypto';

import {
  type Aed,
  type Alarm,
  isEngaged,
  type LeftOut,
  nearestFirst,
  nextDeadline,
  type Recipient,
} from '@cpr-alert/core';
import { LRUCache } from 'lru-cache';

import { insertRows } from '@/db/insert-rows';
import { prepared } from '@/db/prepared';
import { type Db, type Tables, toFlag } from '@/db/schema';
import { HttpError } from '@/http/errors';

/** An alarm with what the rules have no need to know. */
export interface AlarmRecord {
  readonly alarm: Alarm;
  readonly incidentId: string;
  readonly victimAddressText: string;
  /** The AEDs that recipients were asked to fetch. */
  readonly aeds: readonly Aed[];
}

type AlarmRow = Tables['alarms'];
type RecipientRow = Tables['recipients'];

/** What this node last saw under the lock, by version. It spares each answer from reading back a thousand recipients. */
const byVersion = new LRUCache<string, AlarmRecord>({ max: 32 });

export function unknownAlarm(): HttpError {
  return new HttpError(404, 'unknown_alarm', 'There is no such alarm.');
}

function toRecipient(row: RecipientRow): Recipient {
  return { ...row, pushed: row.pushed === 1, texted: row.texted === 1 };
}

function toRecipientRow(alarm: Alarm, recipient: Recipient): RecipientRow {
  return {
    ...recipient,
    alarmId: alarm.id,
    pushed: toFlag(recipient.pushed),
    texted: toFlag(recipient.texted),
    engaged: toFlag(isEngaged(alarm, recipient)),
  };
}

export function toRecord(row: AlarmRow, recipients: readonly RecipientRow[], aeds: readonly string[]): AlarmRecord {
  const { id, createdAt, requiredCpr, requiredAed, state, closeReason, latestRound: round } = row;
  const alarm: Alarm = {
    id,
    createdAt,
    victim: { lat: row.victimLat, lng: row.victimLng },
    requiredCpr,
    requiredAed,
    state,
    closeReason,
    round,
    leftOut: JSON.parse(row.leftOut) as LeftOut,
    recipients: recipients.map(toRecipient).sort(nearestFirst),
  };
  return {
    alarm,
    incidentId: row.incidentId,
    victimAddressText: row.victimAddressText,
    aeds: aeds.map((aed) => JSON.parse(aed) as Aed),
  };
}

const alarmsWith = prepared((db, id: string) => db.selectFrom('alarms').selectAll().where('id', '=', id));

export async function loadAlarm(db: Db, id: string): Promise<AlarmRecord> {
  const [row] = await alarmsWith(db, id);
  if (!row) throw unknownAlarm();
  const known = byVersion.get(row.version ?? '');
  if (known) return known;

  const recipients = await db.selectFrom('recipients').selectAll().where('alarmId', '=', id).execute();
  const offered = await db.selectFrom('offeredAeds').select('aed').where('alarmId', '=', id).execute();
  const aeds = offered.map(({ aed }) => aed);
  const record = toRecord(row, recipients, aeds);
  // Without the lock, the three reads may be of different versions.
  if (db.isTransaction && row.version) byVersion.set(row.version, record);
  return record;
}

/** The same transaction must bring the alarm's other rows in line with `record`. */
export async function writeAlarm(db: Db, record: AlarmRecord): Promise<void> {
  const { alarm, incidentId, victimAddressText } = record;
  const { id, createdAt, victim, requiredCpr, requiredAed, state, closeReason, round } = alarm;
  const arrivals = alarm.recipients.map(({ arrivedAt }) => arrivedAt).filter((at) => at !== null);
  const row = {
    id,
    incidentId,
    createdAt,
    victimLat: victim.lat,
    victimLng: victim.lng,
    victimAddressText,
    requiredCpr,
    requiredAed,
    state,
    closeReason,
    latestRound: round,
    leftOut: JSON.stringify(alarm.leftOut),
    dueAt: nextDeadline(alarm),
    firstArrivalAt: arrivals.length > 0 ? Math.min(...arrivals) : null,
    version: randomUUID(),
  };
  await insertRows(db, 'alarms', [row], { key: ['id'] });
  byVersion.set(row.version, record);
}

export async function replaceOfferedAeds(db: Db, alarmId: string, aeds: readonly Aed[]): Promise<void> {
  await db.deleteFrom('offeredAeds').where('alarmId', '=', alarmId).execute();
  const rows = aeds.map((aed) => ({ alarmId, aedId: aed.id, aed: JSON.stringify(aed) }));
  await insertRows(db, 'offeredAeds', rows);
}

export async function writeRecipients(
  db: Db,
  alarm: Alarm,
  recipients: readonly Recipient[],
  { areNew }: { areNew: boolean }
): Promise<void> {
  const rows = recipients.map((recipient) => toRecipientRow(alarm, recipient));
  await insertRows(db, 'recipients', rows, areNew ? undefined : { key: ['alarmId', 'volunteerId'] });
}

import { randomInt } from 'node:crypto';

import { nearestFirst, type Recipient } from '@cpr-alert/core';
import { LRUCache } from 'lru-cache';

import { insertRows } from '@/db/insert-rows';
import { prepared } from '@/db/prepared';
import { type Db } from '@/db/schema';
import { HttpError } from '@/http/errors';

import { type AlarmRecord, toAlarmRow, toRecipientRow, toRecord } from './alarm-rows';

/*
 * Each node keeps a copy of the alarms that it has worked on, as reading a thousand recipients back for every answer
 * would hold the lock far too long. A change raises the alarm's version, and stamps the recipients that it touches.
 * The step is random, so the alarm's list of versions proves that a copy was committed, also after a failover.
 */

const VERSIONS_LISTED = 24;
const LARGEST_STEP = 2 ** 32;
const copies = new LRUCache<string, StoredAlarm>({ max: 32 });

export interface StoredAlarm extends AlarmRecord {
  /** Newest first. */
  readonly versions: readonly number[];
}

export interface Change {
  readonly record: AlarmRecord;
  readonly changedRecipients: readonly Recipient[];
  readonly changesAeds: boolean;
}

export function unknownAlarm(): HttpError {
  return new HttpError(404, 'unknown_alarm', 'There is no such alarm.');
}

const alarmsWith = prepared((db, id: string) => db.selectFrom('alarms').selectAll().where('id', '=', id));
const aedsOf = prepared((db, id: string) => db.selectFrom('offeredAeds').select('aed').where('alarmId', '=', id));
const recipientsSince = prepared((db, id: string, version: number) =>
  db.selectFrom('recipients').selectAll().where('alarmId', '=', id).where('version', '>', version)
);
const removeAeds = prepared((db, id: string) => db.deleteFrom('offeredAeds').where('alarmId', '=', id));

function withChanges(copy: AlarmRecord, changes: AlarmRecord): AlarmRecord {
  const changed = new Map(changes.alarm.recipients.map((recipient) => [recipient.volunteerId, recipient]));
  const kept = copy.alarm.recipients.filter(({ volunteerId }) => !changed.has(volunteerId));
  return { ...copy, alarm: { ...changes.alarm, recipients: [...kept, ...changed.values()].sort(nearestFirst) } };
}

export async function loadAlarm(db: Db, id: string): Promise<StoredAlarm> {
  const [row] = await alarmsWith(db, id);
  if (!row) throw unknownAlarm();
  const versions = JSON.parse(row.versions) as number[];
  const copy = copies.get(id);
  const copyVersion = copy?.versions[0] ?? NaN;
  if (copy && copyVersion === versions[0]) return copy;

  const record =
    copy && versions.includes(copyVersion)
      ? withChanges(copy, toRecord(row, await recipientsSince(db, id, copyVersion), []))
      : toRecord(row, await recipientsSince(db, id, -1), await aedsOf(db, id));
  const stored = { ...record, versions };
  // Without the lock, the reads may be of different versions.
  if (db.isTransaction) copies.set(id, stored);
  return stored;
}

/** `before` is what this transaction loaded, or null for a new alarm. */
export async function storeAlarm(db: Db, before: StoredAlarm | null, change: Change): Promise<void> {
  const { record, changedRecipients, changesAeds } = change;
  const { alarm, aeds } = record;
  const earlier = before?.versions ?? [];
  const version = (earlier[0] ?? 0) + randomInt(1, LARGEST_STEP);
  // AEDs carry no stamp, so a change to them outdates every copy.
  const versions = changesAeds ? [version] : [version, ...earlier].slice(0, VERSIONS_LISTED);

  await insertRows(db, 'alarms', [toAlarmRow(record, versions)], { key: ['id'] });
  const recipients = changedRecipients.map((recipient) => toRecipientRow(alarm, recipient, version));
  await insertRows(db, 'recipients', recipients, before ? { key: ['alarmId', 'volunteerId'] } : undefined);
  if (changesAeds) {
    if (before) await removeAeds(db, alarm.id);
    const offered = aeds.map((aed) => ({ alarmId: alarm.id, aedId: aed.id, aed: JSON.stringify(aed) }));
    await insertRows(db, 'offeredAeds', offered);
  }
  copies.set(alarm.id, { ...record, versions });
}

/** For a write that changes an alarm's rows by other means than `storeAlarm`. */
export async function outdateCopies(db: Db, alarmId: string): Promise<void> {
  await db.updateTable('alarms').set({ versions: '[]' }).where('id', '=', alarmId).execute();
}

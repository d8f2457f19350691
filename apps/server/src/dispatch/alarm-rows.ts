import {
  type Aed,
  type Alarm,
  isEngaged,
  type LeftOut,
  nearestFirst,
  nextDeadline,
  type Recipient,
} from '@cpr-alert/core';

import { type Tables, toFlag } from '@/db/schema';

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

function toRecipient(row: RecipientRow): Recipient {
  return {
    volunteerId: row.volunteerId,
    round: row.round,
    locatedBy: row.locatedBy,
    distanceM: row.distanceM,
    task: row.task,
    aedId: row.aedId,
    notifiedAt: row.notifiedAt,
    channel: row.channel,
    pushed: row.pushed === 1,
    texted: row.texted === 1,
    followUpAt: row.followUpAt,
    response: row.response,
    cancelReason: row.cancelReason,
    respondedAt: row.respondedAt,
    arrivedAt: row.arrivedAt,
  };
}

/** Field by field, as spreading a thousand of these delays the first push by milliseconds. */
export function toRecipientRow(alarm: Alarm, recipient: Recipient, version: number): RecipientRow {
  return {
    alarmId: alarm.id,
    volunteerId: recipient.volunteerId,
    round: recipient.round,
    locatedBy: recipient.locatedBy,
    distanceM: recipient.distanceM,
    task: recipient.task,
    aedId: recipient.aedId,
    notifiedAt: recipient.notifiedAt,
    channel: recipient.channel,
    pushed: toFlag(recipient.pushed),
    texted: toFlag(recipient.texted),
    followUpAt: recipient.followUpAt,
    response: recipient.response,
    cancelReason: recipient.cancelReason,
    respondedAt: recipient.respondedAt,
    arrivedAt: recipient.arrivedAt,
    engaged: toFlag(isEngaged(alarm, recipient)),
    version,
  };
}

export function toRecord(
  row: AlarmRow,
  recipients: readonly RecipientRow[],
  aeds: readonly { aed: string }[]
): AlarmRecord {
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
    aeds: aeds.map(({ aed }) => JSON.parse(aed) as Aed),
  };
}

/** Leaves out the region, which is looked up later. */
export function toAlarmRow(record: AlarmRecord, versions: readonly number[]): Omit<AlarmRow, 'region'> {
  const { alarm, incidentId, victimAddressText } = record;
  const { id, createdAt, victim, requiredCpr, requiredAed, state, closeReason, round } = alarm;
  const arrivals = alarm.recipients.map(({ arrivedAt }) => arrivedAt).filter((at) => at !== null);
  return {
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
    versions: JSON.stringify(versions),
  };
}

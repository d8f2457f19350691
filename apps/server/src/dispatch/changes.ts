import {
  advanceAlarm,
  type Aed,
  AED_REACH_M,
  type Alarm,
  ALARM_RADIUS_M,
  isEngaged,
  noticesBetween,
  type Position,
  type Surroundings,
} from '@cpr-alert/core';

import { type Write } from '@/db/store';
import { enqueue } from '@/outbox/enqueue';
import { stampVolunteer } from '@/roster/stamps';
import { type Services } from '@/services';

import { type AlarmRecord } from './alarm-rows';
import { loadAlarm, storeAlarm, type StoredAlarm } from './alarm-store';
import { composeMessages } from './messages';

export function lookAround(
  { aeds }: Services,
  { roster, moment }: Write,
  victim: Position,
  alreadyComing: readonly string[] = []
): Surroundings & { openAeds: Aed[] } {
  return {
    ...roster.select(victim, moment, alreadyComing),
    openAeds: aeds.openNear(victim, ALARM_RADIUS_M + AED_REACH_M, moment.now),
  };
}

function engagedIds(alarm: Alarm | null): string[] {
  return (
    alarm?.recipients.filter((recipient) => isEngaged(alarm, recipient)).map(({ volunteerId }) => volunteerId) ?? []
  );
}

function aedsOnOffer({ alarm, aeds }: AlarmRecord): Aed[] {
  if (alarm.state === 'closed') return [];
  const byId = new Map(aeds.map((aed) => [aed.id, aed]));
  return [...new Set(alarm.recipients.map(({ aedId }) => aedId))].flatMap((id) => (id && byId.get(id)) || []);
}

/** Stores the step from `stored` to `record`, with the messages and roster changes that follow from it. */
export async function saveChange(write: Write, stored: StoredAlarm | null, record: AlarmRecord): Promise<void> {
  const before = stored?.alarm ?? null;
  const { alarm } = record;
  const wasEngaged = engagedIds(before);
  const nowEngaged = engagedIds(alarm);
  const busyChanged = new Set([
    ...wasEngaged.filter((id) => !nowEngaged.includes(id)),
    ...nowEngaged.filter((id) => !wasEngaged.includes(id)),
  ]);
  const untouched = new Set(before?.recipients);
  const changedRecipients = alarm.recipients.filter(
    (recipient) => !untouched.has(recipient) || busyChanged.has(recipient.volunteerId)
  );
  if (changedRecipients.length === 0 && alarm.state === before?.state && alarm.round === before.round) return;

  const changesAeds = alarm.round !== before?.round || (alarm.state === 'closed' && before.state !== 'closed');
  const aeds = changesAeds ? aedsOnOffer(record) : record.aeds;
  await storeAlarm(write.db, stored, { record: { ...record, aeds }, changedRecipients, changesAeds });
  for (const volunteerId of busyChanged) await stampVolunteer(write, volunteerId);
  await enqueue(write, composeMessages(write, alarm, noticesBetween(before, alarm, write.moment.now)));
}

type Transition = (alarm: Alarm, lookAround: () => Surroundings) => Alarm;

/** The one way to change a stored alarm. Its deadlines are applied first, so no answer can slip in ahead of one. */
export async function changeAlarm(
  services: Services,
  write: Write,
  alarmId: string,
  transition: Transition = (alarm) => alarm
): Promise<AlarmRecord> {
  const stored = await loadAlarm(write.db, alarmId);
  const aeds = [...stored.aeds];
  const alarm = transition(advanceAlarm(stored.alarm, write.moment.now), () => {
    const surroundings = lookAround(services, write, stored.alarm.victim, engagedIds(stored.alarm));
    aeds.push(...surroundings.openAeds);
    return surroundings;
  });

  const record = { ...stored, alarm, aeds };
  await saveChange(write, stored, record);
  return record;
}

import { type AlarmInput, openAlarm } from '@cpr-alert/core';

import { prepared } from '@/db/prepared';
import { type Write } from '@/db/store';
import { HttpError } from '@/http/errors';
import { type Services } from '@/services';

import { newAlarmId } from './alarm-id';
import { type AlarmRecord } from './alarm-rows';
import { loadAlarm } from './alarm-store';
import { lookAround, saveChange } from './changes';

const INCIDENT_FIELDS = ['victimLat', 'victimLng', 'victimAddressText', 'requiredCpr', 'requiredAed'] as const;

const alarmsFor = prepared((db, incidentId: string) =>
  db
    .selectFrom('alarms')
    .select(['id', ...INCIDENT_FIELDS])
    .where('incidentId', '=', incidentId)
);

/** A control room may repeat a request that it got no reply to, but must not think that it has corrected one. */
async function findRepeat({ db }: Write, input: AlarmInput): Promise<AlarmRecord | null> {
  const [known] = await alarmsFor(db, input.incidentId);
  if (!known) return null;

  const differing = INCIDENT_FIELDS.filter((field) => known[field] !== input[field]);
  if (differing.length === 0) return loadAlarm(db, known.id);
  const message =
    `This incident has an alarm with another ${differing.join(', ')}. ` +
    'End it with location_corrected, then raise it under a new incidentId.';
  throw new HttpError(409, 'incident_differs', message, { id: known.id, alarmId: known.id });
}

export async function raiseAlarm(
  services: Services,
  write: Write,
  input: AlarmInput
): Promise<{ record: AlarmRecord; isNew: boolean }> {
  const repeat = await findRepeat(write, input);
  if (repeat) return { record: repeat, isNew: false };

  const { incidentId, victimAddressText, requiredCpr, requiredAed } = input;
  const victim = { lat: input.victimLat, lng: input.victimLng };
  const surroundings = lookAround(services, write, victim);
  const alarm = openAlarm(
    { id: newAlarmId(write.moment.now, write.revision), createdAt: write.moment.now, victim, requiredCpr, requiredAed },
    surroundings
  );

  const record = { alarm, incidentId, victimAddressText, aeds: surroundings.openAeds };
  await saveChange(write, null, record);
  return { record, isNew: true };
}

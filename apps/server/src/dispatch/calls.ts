import {
  type Call,
  type Instant,
  mayAccept,
  maySeeScene,
  type Recipient,
  recipientOf,
  type Scene,
  toIso,
  whereabouts,
  windowEnd,
} from '@cpr-alert/core';

import { type Write } from '@/db/store';
import { type Services } from '@/services';

import { type AlarmRecord, toRecord, unknownAlarm } from './alarm-rows';

const TIMELINE_LENGTH = 200;

type Viewpoint = Pick<Write, 'roster' | 'moment'>;

export function toIsoOrNull(instant: Instant | null): string | null {
  return instant === null ? null : toIso(instant);
}

/** The route starts where they are now: an alarm keeps no record of where anyone was. */
function sceneFor(
  { alarm, victimAddressText, aeds }: AlarmRecord,
  recipient: Recipient,
  { roster, moment }: Viewpoint
): Scene {
  const volunteer = roster.get(recipient.volunteerId);
  const start = volunteer && whereabouts(volunteer, alarm.victim, moment.now);
  const aed = aeds.find(({ id }) => id === recipient.aedId) ?? null;
  const route = [start, aed, alarm.victim].flatMap((stop) => (stop ? { lat: stop.lat, lng: stop.lng } : []));
  return { victimAddressText, victimLat: alarm.victim.lat, victimLng: alarm.victim.lng, aed, route };
}

/** An alarm as one of its recipients may see it. Anyone else gets the 404 of an alarm that does not exist. */
export function toCall(record: AlarmRecord, volunteerId: string, viewpoint: Viewpoint): Call {
  const { alarm } = record;
  const { now } = viewpoint.moment;
  const recipient = recipientOf(alarm, volunteerId);
  if (!recipient) throw unknownAlarm();

  return {
    id: alarm.id,
    round: recipient.round,
    state: alarm.state,
    closeReason: alarm.closeReason,
    createdAt: toIso(alarm.createdAt),
    notifiedAt: toIso(recipient.notifiedAt),
    expiresAt: toIso(windowEnd(recipient)),
    serverTime: toIso(now),
    channel: recipient.channel,
    task: recipient.task,
    distanceM: Math.round(recipient.distanceM),
    response: recipient.response,
    cancelReason: recipient.cancelReason,
    respondedAt: toIsoOrNull(recipient.respondedAt),
    arrivedAt: toIsoOrNull(recipient.arrivedAt),
    canAccept: mayAccept(alarm, recipient, { now, busy: viewpoint.roster.get(volunteerId)?.busy ?? false }),
    ...(maySeeScene(alarm, recipient) && sceneFor(record, recipient, viewpoint)),
  };
}

/**
 * A volunteer's latest calls, newest first, or just the one named. Everyone alerted asks for theirs at the same
 * moment, so of an alarm's other recipients this reads only those on their way.
 */
export async function listCalls(
  { db, roster, store }: Services,
  volunteerId: string,
  alarmId?: string
): Promise<Call[]> {
  const own = await db
    .selectFrom('recipients')
    .selectAll()
    .where('volunteerId', '=', volunteerId)
    .$if(alarmId !== undefined, (query) => query.where('alarmId', '=', alarmId ?? ''))
    .orderBy('notifiedAt', 'desc')
    .limit(TIMELINE_LENGTH)
    .execute();
  if (own.length === 0) return [];

  const ids = own.map((row) => row.alarmId);
  const alarms = new Map(
    (await db.selectFrom('alarms').selectAll().where('id', 'in', ids).execute()).map((row) => [row.id, row])
  );
  const onTheirWay = await db
    .selectFrom('recipients')
    .selectAll()
    .where('alarmId', 'in', ids)
    .where((is) => is('engaged', '=', is.lit(1)))
    .where('volunteerId', '!=', volunteerId)
    .execute();
  await roster.catchUp(db);

  const viewpoint = { roster, moment: store.moment() };
  return own.flatMap((row) => {
    const alarm = alarms.get(row.alarmId);
    const others = onTheirWay.filter((other) => other.alarmId === row.alarmId);
    return alarm ? toCall(toRecord(alarm, [row, ...others]), volunteerId, viewpoint) : [];
  });
}

export async function readCall(services: Services, volunteerId: string, alarmId: string): Promise<Call> {
  const [call] = await listCalls(services, volunteerId, alarmId);
  if (!call) throw unknownAlarm();
  return call;
}

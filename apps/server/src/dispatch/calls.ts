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

import { type AlarmRecord } from './alarm-rows';
import { unknownAlarm } from './alarm-store';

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
  const start = volunteer && whereabouts(volunteer, alarm.victim, moment.now)?.position;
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

import { acceptedFor, ALARM_RADIUS_M, type Report, toIso } from '@cpr-alert/core';

import { type AlarmRecord } from './alarm-rows';
import { toIsoOrNull } from './calls';

export function toReport({ alarm, incidentId }: AlarmRecord): Report {
  const { id, state, closeReason, round, requiredCpr, requiredAed, leftOut, recipients } = alarm;
  return {
    id,
    incidentId,
    createdAt: toIso(alarm.createdAt),
    state,
    closeReason,
    round,
    radiusM: ALARM_RADIUS_M,
    requiredCpr,
    requiredAed,
    counts: {
      alerted: recipients.length,
      acceptedCpr: acceptedFor(alarm, 'cpr').length,
      acceptedAed: acceptedFor(alarm, 'aed').length,
      arrived: recipients.filter(({ response, arrivedAt }) => response === 'accepted' && arrivedAt !== null).length,
    },
    leftOut,
    recipients: recipients.map(({ volunteerId, locatedBy, channel, task, aedId, distanceM, response, arrivedAt }) => ({
      volunteerId,
      locatedBy,
      channel,
      task,
      aedId,
      distanceM: Math.round(distanceM),
      response,
      arrivedAt: toIsoOrNull(arrivedAt),
    })),
  };
}

import { type Instant } from '../time';
import { closeAlarm, fillIfEnough } from './lifecycle';
import {
  type Alarm,
  ALARM_LIFETIME_MS,
  isPending,
  type Recipient,
  SMS_TO_CALL_MS,
  updateRecipients,
  windowEnd,
} from './model';

function closingTime(alarm: Alarm): Instant {
  return alarm.createdAt + ALARM_LIFETIME_MS;
}

/** When time alone next changes this alarm, or null if it never will. */
export function nextDeadline(alarm: Alarm): Instant | null {
  if (alarm.state === 'closed') return null;
  return alarm.recipients
    .filter(isPending)
    .reduce(
      (earliest, recipient) => Math.min(earliest, windowEnd(recipient), recipient.followUpAt ?? Infinity),
      closingTime(alarm)
    );
}

function expireOffers(alarm: Alarm, deadline: Instant): Alarm {
  const hasLapsed = (recipient: Recipient): boolean => isPending(recipient) && windowEnd(recipient) <= deadline;
  if (!alarm.recipients.some(hasLapsed)) return alarm;
  return fillIfEnough(updateRecipients(alarm, hasLapsed, { response: 'expired' }));
}

/** The call counts from `now`, so an SMS that a stopped server sends late still gets its minute. */
function followUp(alarm: Alarm, deadline: Instant, now: Instant): Alarm {
  const recipients = alarm.recipients.map((recipient): Recipient => {
    if (!isPending(recipient) || recipient.followUpAt === null || recipient.followUpAt > deadline) return recipient;
    if (now >= windowEnd(recipient)) return { ...recipient, followUpAt: null };
    return recipient.channel === 'push'
      ? { ...recipient, channel: 'sms', texted: true, followUpAt: now + SMS_TO_CALL_MS }
      : { ...recipient, channel: 'voice', followUpAt: null };
  });
  return { ...alarm, recipients };
}

/** Applies every deadline up to `now`, in the order in which they fell due. */
export function advanceAlarm(alarm: Alarm, now: Instant): Alarm {
  const deadline = nextDeadline(alarm);
  if (deadline === null || deadline > now) return alarm;
  const afterExpiry = expireOffers(alarm, deadline);
  if (deadline === closingTime(alarm)) return closeAlarm(afterExpiry, 'timed_out');
  return advanceAlarm(followUp(afterExpiry, deadline, now), now);
}

/** A phone that has shown its alarm needs no SMS. Once the SMS has gone, the call follows all the same. */
export function confirmShown(alarm: Alarm, roundByVolunteer: ReadonlyMap<string, number>): Alarm {
  const wasShown = (recipient: Recipient): boolean =>
    isPending(recipient) &&
    recipient.channel === 'push' &&
    roundByVolunteer.get(recipient.volunteerId) === recipient.round;
  return updateRecipients(alarm, wasShown, { followUpAt: null });
}

export function stopFollowUps(alarm: Alarm, volunteerId: string): Alarm {
  return updateRecipients(alarm, (recipient) => recipient.volunteerId === volunteerId, { followUpAt: null });
}

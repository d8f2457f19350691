import { acceptedFor, type Alarm, type CancelReason, type CloseReason, isPending, updateRecipients } from './model';

function cancelPending(alarm: Alarm, cancelReason: CancelReason, onlyVolunteerId?: string): Alarm {
  return updateRecipients(
    alarm,
    (recipient) => isPending(recipient) && (onlyVolunteerId ?? recipient.volunteerId) === recipient.volunteerId,
    { response: 'cancelled_by_system', cancelReason }
  );
}

export function hasEnoughCpr(alarm: Alarm): boolean {
  return acceptedFor(alarm, 'cpr').length >= alarm.requiredCpr;
}

export function hasEnoughAeds(alarm: Alarm): boolean {
  return acceptedFor(alarm, 'aed').length >= alarm.requiredAed;
}

/** Fills the alarm once enough are coming. It does not wait for an AED that nobody is left to fetch. */
export function fillIfEnough(alarm: Alarm): Alarm {
  if (alarm.state !== 'open' || !hasEnoughCpr(alarm)) return alarm;
  const aedMayStillCome = alarm.recipients.some((recipient) => isPending(recipient) && recipient.task === 'aed');
  if (!hasEnoughAeds(alarm) && aedMayStillCome) return alarm;
  return cancelPending({ ...alarm, state: 'filled' }, 'filled');
}

/** Takes back a pending offer from a volunteer who accepted another alarm. */
export function releaseVolunteer(alarm: Alarm, volunteerId: string): Alarm {
  return fillIfEnough(cancelPending(alarm, 'accepted_other_alarm', volunteerId));
}

/** Closing is final: the first reason stands. */
export function closeAlarm(alarm: Alarm, closeReason: CloseReason): Alarm {
  return alarm.state === 'closed' ? alarm : cancelPending({ ...alarm, state: 'closed', closeReason }, 'closed');
}

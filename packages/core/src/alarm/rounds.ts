import { nearestFirst, type Selected, type Selection } from '../selection';
import { type AedSite, offerAeds } from '../tasks';
import { type Instant } from '../time';
import { acceptedFor, type Alarm, PUSH_TO_SMS_MS, type Recipient, SMS_TO_CALL_MS } from './model';

export type Emergency = Pick<Alarm, 'id' | 'createdAt' | 'victim' | 'requiredCpr' | 'requiredAed'>;

/** What a round finds around the victim. */
export interface Surroundings extends Selection {
  readonly openAeds: readonly AedSite[];
}

export function openAlarm(emergency: Emergency, surroundings: Surroundings): Alarm {
  const unstarted: Alarm = { ...emergency, state: 'open', closeReason: null, round: 0, leftOut: {}, recipients: [] };
  return startRound(unstarted, surroundings, emergency.createdAt);
}

function mayBeAskedAgain(recipient: Recipient | undefined): boolean {
  return !recipient || recipient.response === 'expired' || recipient.response === 'cancelled_by_system';
}

/** Alerts everyone selected who has neither an offer running nor given an answer. */
export function startRound(alarm: Alarm, { selected, leftOut, openAeds }: Surroundings, now: Instant): Alarm {
  const round = alarm.round + 1;
  const recipients = new Map(alarm.recipients.map((recipient) => [recipient.volunteerId, recipient]));
  const asked = selected.filter(({ volunteerId }) => mayBeAskedAgain(recipients.get(volunteerId)));
  const aeds = offerAeds(asked, openAeds, {
    victim: alarm.victim,
    requiredCpr: alarm.requiredCpr,
    aedsStillNeeded: alarm.requiredAed - acceptedFor(alarm, 'aed').length,
    cprAccepted: acceptedFor(alarm, 'cpr').length > 0,
  });

  const offerTo = ({ volunteerId, locatedBy, distanceM, channel }: Selected): Recipient => {
    const earlier = recipients.get(volunteerId);
    const aed = aeds.get(volunteerId);
    return {
      volunteerId,
      round,
      locatedBy,
      distanceM,
      task: aed ? 'aed' : 'cpr',
      aedId: aed?.id ?? null,
      notifiedAt: now,
      channel,
      pushed: channel === 'push' || Boolean(earlier?.pushed),
      texted: channel === 'sms' || Boolean(earlier?.texted),
      followUpAt: now + (channel === 'push' ? PUSH_TO_SMS_MS : SMS_TO_CALL_MS),
      response: 'none',
      cancelReason: null,
      respondedAt: null,
      arrivedAt: null,
    };
  };
  for (const volunteer of asked) recipients.set(volunteer.volunteerId, offerTo(volunteer));

  return { ...alarm, state: 'open', round, leftOut, recipients: [...recipients.values()].sort(nearestFirst) };
}

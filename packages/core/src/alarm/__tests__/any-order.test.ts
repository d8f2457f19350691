import fc from 'fast-check';
import { expect, test } from 'vitest';

import { travel } from '../../distance';
import { type Selected } from '../../selection';
import { ANSWER_ACTIONS, type AnswerAction, answerAlarm } from '../answers';
import { advanceAlarm, nextDeadline } from '../deadlines';
import { closeAlarm, releaseVolunteer } from '../lifecycle';
import { type Alarm, type Recipient } from '../model';
import { noticesBetween } from '../notices';
import { openAlarm } from '../rounds';

const victim = { lat: 52, lng: 5 };
const VOLUNTEERS = 7;
const who = fc.nat(VOLUNTEERS - 1);

const events = fc.array(
  fc.oneof(
    { weight: 10, arbitrary: fc.record({ who, action: fc.constant<AnswerAction>('accept') }) },
    { weight: 12, arbitrary: fc.record({ who, action: fc.constantFrom(...ANSWER_ACTIONS) }) },
    { weight: 5, arbitrary: fc.record({ waitS: fc.constantFrom(1, 19, 20, 40, 60, 100, 119, 120, 1300) }) },
    { weight: 1, arbitrary: fc.record({ acceptedElsewhere: who }) },
    { weight: 1, arbitrary: fc.constant({ end: true }) }
  ),
  { maxLength: 40, size: 'max' }
);

const towns = fc.record({
  requiredCpr: fc.integer({ min: 1, max: 3 }),
  requiredAed: fc.nat(2),
  aedsAt: fc.subarray([300, 1000, 1600]),
  channels: fc.array(fc.constantFrom('push' as const, 'sms' as const), {
    minLength: VOLUNTEERS,
    maxLength: VOLUNTEERS,
  }),
});

const accepted = (alarm: Alarm, task: string) =>
  alarm.recipients.filter((r) => r.response === 'accepted' && r.task === task);
const pending = (alarm: Alarm) => alarm.recipients.filter((r) => r.response === 'none');

/** The table of answers, written out again without the code under test. */
function isAllowed(
  alarm: Alarm,
  { response, notifiedAt, cancelReason, distanceM }: Recipient,
  action: AnswerAction,
  now: number
) {
  if (action === 'decline') return ['none', 'expired', 'declined'].includes(response);
  if (action === 'withdraw') return response === 'withdrawn' || (response === 'accepted' && alarm.state !== 'closed');
  if (action === 'arrive') return response === 'accepted';
  if (response === 'expired') return alarm.state === 'open' && now - notifiedAt < 240_000;
  if (response !== 'cancelled_by_system') return response === 'none' || response === 'accepted';
  const asNear = accepted(alarm, 'cpr').filter((other) => other.distanceM <= distanceM).length;
  return (
    cancelReason === 'filled' && alarm.state !== 'closed' && now - notifiedAt < 120_000 && asNear < alarm.requiredCpr
  );
}

function brokenRules(before: Alarm, after: Alarm, now: number): string[] {
  const told = noticesBetween(before, after, now);
  const wasTold = (recipient: Recipient, kind: string) =>
    told.some((n) => n.recipient === recipient && n.kind === kind);
  const each = (holds: (is: Recipient, was: Recipient) => boolean) =>
    after.recipients.every((is, index) => holds(is, before.recipients[index]));
  const hasCpr = accepted(after, 'cpr').length >= after.requiredCpr;
  const hasAeds = accepted(after, 'aed').length >= after.requiredAed;
  const someoneLeftPending = after.round === before.round && pending(after).length < pending(before).length;

  const rules = {
    'closing is final':
      before.state !== 'closed' || (after.state === 'closed' && after.closeReason === before.closeReason),
    'it closes at 45 minutes': now < 2_700_000 || after.state === 'closed',
    'only an open alarm has pending offers': after.state === 'open' || pending(after).length === 0,
    'a filled alarm has enough for CPR': after.state !== 'filled' || hasCpr,
    'it fills as soon as it can':
      !someoneLeftPending ||
      after.state !== 'open' ||
      !hasCpr ||
      (!hasAeds && pending(after).some((r) => r.task === 'aed')),
    'no more fetch an AED than are needed': accepted(after, 'aed').length <= after.requiredAed,
    'no offer outlives its window': pending(after).every((r) => now - r.notifiedAt < 120_000),
    'no deadline is left behind': (nextDeadline(after) ?? Infinity) > now,
    'the accepted are never cancelled, and keep their task': each(
      (is, was) =>
        was.response !== 'accepted' || (['accepted', 'withdrawn'].includes(is.response) && is.task === was.task)
    ),
    'a no is final': each((is, was) => !['declined', 'withdrawn'].includes(was.response) || is === was),
    'arrival is set once': each((is, was) => was.arrivedAt === null || is.arrivedAt === was.arrivedAt),
    'a new round leaves nobody out':
      after.round === before.round || each((is) => !['expired', 'cancelled_by_system'].includes(is.response)),
    'every new offer is sent': each((is, was) => is.round === was.round || wasTold(is, 'alarm')),
    'every cancellation is sent': each(
      (is, was) => (was.response === 'none' && is.response === 'cancelled_by_system') === wasTold(is, 'cancel')
    ),
    'everyone on their way hears of the closing': each(
      (is) =>
        (before.state !== 'closed' && after.state === 'closed' && is.response === 'accepted') === wasTold(is, 'close')
    ),
    'only the silent are chased': told.every(
      (notice) => notice.kind !== 'alarm' || notice.recipient.response === 'none'
    ),
  };
  return Object.entries(rules).flatMap(([rule, holds]) => (holds ? [] : [rule]));
}

test('no order of answers, expiries, withdrawals and closings breaks a rule', () => {
  const reached = new Set<string>();

  fc.assert(
    fc.property(towns, events, ({ aedsAt, channels, ...required }, happenings) => {
      const selected = channels.map((channel, index): Selected => {
        const distanceM = 100 + 300 * index;
        return {
          volunteerId: `v${index}`,
          distanceM,
          position: travel(victim, distanceM, 0),
          locatedBy: 'fix',
          channel,
        };
      });
      const openAeds = aedsAt.map((metres) => ({ id: `aed${metres}`, ...travel(victim, metres, 0) }));
      const lookAround = () => ({ selected, leftOut: {}, openAeds });
      let now = 0;
      let alarm = openAlarm({ id: 'alarm', createdAt: now, victim, ...required }, lookAround());

      for (const event of happenings) {
        const before = alarm;
        if ('waitS' in event) alarm = advanceAlarm(alarm, (now += event.waitS * 1000));
        else if ('end' in event) alarm = closeAlarm(alarm, 'false_alarm');
        else if ('acceptedElsewhere' in event) alarm = releaseVolunteer(alarm, `v${event.acceptedElsewhere}`);
        else {
          const answer = (on: Alarm) =>
            answerAlarm(on, on.recipients[event.who], event.action, { now, busy: false, lookAround });
          const answered = answer(before);
          expect(answered !== null).toBe(isAllowed(before, before.recipients[event.who], event.action, now));
          if (answered) {
            expect(answer(answered)).toBe(answered);
            reached.add(`${event.action} from ${before.recipients[event.who].response}`);
            alarm = answered;
          }
        }
        expect(brokenRules(before, alarm, now)).toEqual([]);
        reached.add(`${before.state} to ${alarm.state}`);
      }
    }),
    { seed: 3, numRuns: 2000 }
  );

  const rareMoves = ['accept from expired', 'accept from cancelled_by_system', 'filled to open', 'filled to closed'];
  expect([...reached]).toEqual(expect.arrayContaining(rareMoves));
});

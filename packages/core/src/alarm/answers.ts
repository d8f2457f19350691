import { type Instant } from '../time';
import { fillIfEnough, hasEnoughAeds, hasEnoughCpr } from './lifecycle';
import {
  acceptedFor,
  type Alarm,
  isPending,
  LATE_ACCEPT_MS,
  type Recipient,
  updateRecipients,
  windowEnd,
} from './model';
import { startRound, type Surroundings } from './rounds';

export const ANSWER_ACTIONS = ['accept', 'decline', 'withdraw', 'arrive'] as const;
export type AnswerAction = (typeof ANSWER_ACTIONS)[number];

export interface AnswerContext {
  readonly now: Instant;
  /** The volunteer has accepted an alarm that is not closed. */
  readonly busy: boolean;
  /** Called only if the answer starts a new round. */
  readonly lookAround: () => Surroundings;
}

/** An accept that was queued offline still counts for a while. */
function mayAcceptLate(alarm: Alarm, recipient: Recipient, now: Instant): boolean {
  return recipient.response === 'expired' && alarm.state === 'open' && now < windowEnd(recipient) + LATE_ACCEPT_MS;
}

/** Three quick taps from far away must not shut out the neighbour. */
export function mayAcceptAsNearer(alarm: Alarm, recipient: Recipient, now: Instant): boolean {
  if (recipient.cancelReason !== 'filled' || alarm.state === 'closed' || now >= windowEnd(recipient)) return false;
  const asNear = acceptedFor(alarm, 'cpr').filter(({ distanceM }) => distanceM <= recipient.distanceM);
  return asNear.length < alarm.requiredCpr;
}

/** Of the alarm's other recipients, this reads only those who accepted. */
export function mayAccept(
  alarm: Alarm,
  recipient: Recipient,
  { now, busy }: Omit<AnswerContext, 'lookAround'>
): boolean {
  if (busy) return false;
  return isPending(recipient) || mayAcceptLate(alarm, recipient, now) || mayAcceptAsNearer(alarm, recipient, now);
}

function update(alarm: Alarm, recipient: Recipient, change: Partial<Recipient>): Alarm {
  return updateRecipients(alarm, (other) => other === recipient, change);
}

type Answer = (alarm: Alarm, recipient: Recipient, context: AnswerContext) => Alarm | null;

const accept: Answer = (alarm, recipient, context) => {
  if (recipient.response === 'accepted') return alarm;
  if (!mayAccept(alarm, recipient, context)) return null;
  const fetchesAed = recipient.task === 'aed' && recipient.response !== 'cancelled_by_system' && !hasEnoughAeds(alarm);
  const task = fetchesAed ? {} : ({ task: 'cpr', aedId: null } as const);
  return fillIfEnough(
    update(alarm, recipient, { ...task, response: 'accepted', cancelReason: null, respondedAt: context.now })
  );
};

const decline: Answer = (alarm, recipient, { now }) => {
  if (recipient.response === 'declined') return alarm;
  if (recipient.response !== 'none' && recipient.response !== 'expired') return null;
  return fillIfEnough(update(alarm, recipient, { response: 'declined', respondedAt: now }));
};

const withdraw: Answer = (alarm, recipient, { now, lookAround }) => {
  if (recipient.response === 'withdrawn') return alarm;
  if (recipient.response !== 'accepted' || alarm.state === 'closed') return null;
  const left = update(alarm, recipient, { response: 'withdrawn', respondedAt: now });
  return recipient.task === 'cpr' && hasEnoughCpr(left) ? left : startRound(left, lookAround(), now);
};

const arrive: Answer = (alarm, recipient, { now }) => {
  if (recipient.response !== 'accepted') return null;
  return recipient.arrivedAt === null ? update(alarm, recipient, { arrivedAt: now }) : alarm;
};

const ANSWERS: Record<AnswerAction, Answer> = { accept, decline, withdraw, arrive };

/**
 * The alarm after a recipient's answer, or null if that move is not open to them. A repeat changes nothing.
 * The alarm must have been advanced to `context.now`.
 */
export function answerAlarm(
  alarm: Alarm,
  recipient: Recipient,
  action: AnswerAction,
  context: AnswerContext
): Alarm | null {
  return ANSWERS[action](alarm, recipient, context);
}

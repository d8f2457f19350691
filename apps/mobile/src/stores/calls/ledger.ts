import {
  ALARM_LIFETIME_MS,
  ANSWER_ACTIONS,
  type AnswerAction,
  type Call,
  callSchema,
  HOUR_MS,
  type Instant,
  LATE_ACCEPT_MS,
  MINUTE_MS,
} from '@cpr-alert/core';
import { z } from 'zod';

const DELIVERY_LIMIT_MS = 2 * MINUTE_MS;

/** How long an ending stays worth showing: to one who was only asked, and to one who went. */
const OFFER_MEMORY_MS = 10 * MINUTE_MS;
const CALL_MEMORY_MS = 2 * HOUR_MS;

const answerSchema = z.object({
  callId: z.string(),
  action: z.enum(ANSWER_ACTIONS),
  /** On the phone's clock, which is the only one there is offline. */
  giveUpAt: z.number(),
  hasFailed: z.boolean(),
});
export type QueuedAnswer = z.infer<typeof answerSchema>;

/** All that the phone knows of its calls. It is stored whole, so a restart goes on where the app left off. */
export const ledgerSchema = z.object({
  calls: callSchema.array(),
  fetchedAt: z.number().nullable(),
  /** Not yet confirmed by the server, oldest first. */
  answers: answerSchema.array(),
  /** How far the volunteer has come with each recent offer, by `offerKey`. */
  marks: z.record(z.string(), z.enum(['offered', 'accepted', 'dismissed'])),
});
export type Ledger = z.infer<typeof ledgerSchema>;

export const EMPTY_LEDGER: Ledger = { calls: [], fetchedAt: null, answers: [], marks: {} };

/** A new round of an alarm is a new offer, and rings again. */
export function offerKey({ id, round }: Call): string {
  return `${id}:${round}`;
}

export function queued({ answers }: Ledger, call: Call, ...actions: AnswerAction[]): QueuedAnswer | undefined {
  return answers.find(({ callId, action }) => callId === call.id && actions.includes(action));
}

/** Whether the volunteer is on the way, by the server's word or by an accept that it has yet to hear. */
export function isGoing(ledger: Ledger, call: Call): boolean {
  if (call.state === 'closed' || queued(ledger, call, 'decline', 'withdraw')) return false;
  return call.response === 'accepted' || queued(ledger, call, 'accept') !== undefined;
}

export function isOffered(ledger: Ledger, call: Call): boolean {
  return call.response === 'none' && !queued(ledger, call, 'accept', 'decline');
}

/** Also just past the window, and for one who was cancelled but is nearer than those on their way. */
export function mayStillAccept(ledger: Ledger, call: Call): boolean {
  return call.canAccept && !queued(ledger, call, 'decline', 'withdraw');
}

function withSceneOf(call: Call, { victimAddressText, victimLat, victimLng, aed, route }: Partial<Call>): Call {
  return { ...call, victimAddressText, victimLat, victimLng, aed, route };
}

/** What time alone does to a call. The server sends no push for it, and may be out of reach. */
function lapsed(call: Call, now: Instant): Call {
  const overdueMs = now - Date.parse(call.expiresAt);
  const response = call.response === 'none' && overdueMs >= 0 ? 'expired' : call.response;
  const canAccept = call.canAccept && overdueMs < (response === 'expired' ? LATE_ACCEPT_MS : 0);
  const hasTimedOut = call.state !== 'closed' && now >= Date.parse(call.createdAt) + ALARM_LIFETIME_MS;
  return { ...call, response, canAccept, ...(hasTimedOut && { state: 'closed', closeReason: 'timed_out' }) };
}

/** False once the answer has nothing left to change, as when it got through and only the reply was lost. */
function isOutstanding({ action }: QueuedAnswer, call: Call | undefined): boolean {
  if (!call || call.state === 'closed' || call.response === 'declined' || call.response === 'withdrawn') return false;
  if (action === 'accept') return call.response !== 'accepted';
  if (action === 'decline') return call.response === 'none' || call.response === 'expired';
  return action === 'withdraw' || call.arrivedAt === null;
}

function markOf(ledger: Ledger, call: Call, now: Instant): Ledger['marks'][string] | undefined {
  if (isGoing(ledger, call)) return 'accepted';
  const mayStillGo = call.response === 'cancelled_by_system' && call.canAccept;
  const mark = ledger.marks[offerKey(call)] ?? (call.response === 'none' || mayStillGo ? 'offered' : undefined);
  return now - Date.parse(call.expiresAt) < (mark === 'offered' ? OFFER_MEMORY_MS : CALL_MEMORY_MS) ? mark : undefined;
}

/** Brings the ledger up to the present, and drops each address that the volunteer may no longer see. */
export function settle(ledger: Ledger, now: Instant, phoneNow: Instant): Ledger {
  const calls = ledger.calls.map((call) => lapsed(call, now));
  const answers = ledger.answers
    .filter((answer) =>
      isOutstanding(
        answer,
        calls.find(({ id }) => id === answer.callId)
      )
    )
    .map((answer) => ({ ...answer, hasFailed: phoneNow >= answer.giveUpAt }));
  const current = { ...ledger, answers };

  const marks: Ledger['marks'] = {};
  for (const call of calls) {
    const mark = markOf(current, call, now);
    if (mark) marks[offerKey(call)] = mark;
  }
  const maySeeScene = (call: Call): boolean => isOffered(current, call) || isGoing(current, call);
  return { ...current, marks, calls: calls.map((call) => (maySeeScene(call) ? call : withSceneOf(call, {}))) };
}

/** Takes in the server's list of calls. */
export function withFetched(ledger: Ledger, fetched: Call[], fetchedAt: Instant): Ledger {
  const known = new Map(ledger.calls.map((call) => [call.id, call]));
  const askedAgain = new Set(fetched.filter((call) => call.round !== known.get(call.id)?.round).map(({ id }) => id));
  const calls = fetched.map((call) => {
    // The server takes the address back when the window ends, but the volunteer is already running.
    const isAccepting = queued(ledger, call, 'accept')?.hasFailed === false;
    return isAccepting && call.victimAddressText === undefined ? withSceneOf(call, known.get(call.id) ?? {}) : call;
  });
  const answers = ledger.answers.filter(({ callId, hasFailed }) => !(hasFailed && askedAgain.has(callId)));
  return { ...ledger, calls, fetchedAt, answers };
}

/** A slow reply must not undo a closing or a new round: their push is acknowledged, and will not come again. */
function laterOf(known: Call, reply: Call): Call {
  return known.round > reply.round || (known.state === 'closed' && reply.state !== 'closed') ? known : reply;
}

/** Takes in the server's reply to an answer, which it has either taken or refused for good. */
export function withReply(ledger: Ledger, { callId, action }: QueuedAnswer, reply: Call | null): Ledger {
  // After the reply to a withdrawal, an accept that never got through must not come back to life.
  const isDone = (answer: QueuedAnswer): boolean =>
    answer.callId === callId && (answer.action === action || action === 'withdraw');
  // One who has stepped back needs no explanation if the server had already stopped counting on them.
  const hasLeft = reply !== null && (action === 'decline' || action === 'withdraw');
  return {
    ...ledger,
    marks: hasLeft ? { ...ledger.marks, [offerKey(reply)]: 'dismissed' } : ledger.marks,
    calls: ledger.calls.flatMap((call) => (call.id !== callId ? call : reply ? laterOf(call, reply) : [])),
    answers: ledger.answers.filter((answer) => !isDone(answer)),
  };
}

/** Gives every answer to this call another two minutes. */
export function withRetry(ledger: Ledger, call: Call, phoneNow: Instant): Ledger {
  const renewal = { giveUpAt: phoneNow + DELIVERY_LIMIT_MS, hasFailed: false };
  const answers = ledger.answers.map((answer) => (answer.callId === call.id ? { ...answer, ...renewal } : answer));
  return { ...ledger, answers };
}

export function withAnswer(ledger: Ledger, call: Call, action: AnswerAction, phoneNow: Instant): Ledger {
  // An arrival counts only after its accept, so it revives one that has failed.
  const before = action === 'accept' || action === 'arrive' ? withRetry(ledger, call, phoneNow) : ledger;
  if (queued(before, call, action)) return before;
  const answer = { callId: call.id, action, giveUpAt: phoneNow + DELIVERY_LIMIT_MS, hasFailed: false };
  return { ...before, answers: [...before.answers, answer] };
}

export function withDismissal(ledger: Ledger, call: Call): Ledger {
  return {
    ...ledger,
    marks: { ...ledger.marks, [offerKey(call)]: 'dismissed' },
    answers: ledger.answers.filter((answer) => answer.callId !== call.id || isWorthSending(ledger, answer)),
  };
}

/** A withdrawal and an arrival stay true however late they are, but the server takes no arrival before its accept. */
export function isWorthSending({ answers }: Ledger, { callId, action, hasFailed }: QueuedAnswer): boolean {
  if (!hasFailed || action === 'withdraw') return true;
  return action === 'arrive' && !answers.some((other) => other.callId === callId && other.action === 'accept');
}

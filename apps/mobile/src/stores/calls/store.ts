import { type AnswerAction, type Call, type CallScope } from '@cpr-alert/core';

import { ANSWER_TIMEOUT_MS, getOwnAlarms, postAnswer } from '@/api/calls';
import { toApiError } from '@/api/common/api-error';
import { coalesced } from '@/lib/async';
import { serverNow } from '@/lib/clock';
import { accountStorage } from '@/lib/storage';
import { createAccountStore } from '@/stores/common/account-store';
import { type Cached } from '@/stores/common/cached-store';

import { type AlarmView, alarmViews } from './alarm-view';
import {
  EMPTY_LEDGER,
  isWorthSending,
  type Ledger,
  ledgerSchema,
  settle,
  withAnswer,
  withDismissal,
  withFetched,
  withReply,
  withRetry,
} from './ledger';

interface Derived extends Pick<Cached<Call[]>, 'data' | 'fetchedAt'> {
  ledger: Ledger;
  /** The alarm screen that is up, if any. */
  alarm: AlarmView | null;
  isSending: boolean;
}

interface LedgerState extends Cached<Call[]>, Derived {
  /** Takes effect on the screen at once, and is queued for the server. */
  answer: (callId: string, action: AnswerAction) => void;
  /** Tries the failed answers of the alarm on screen for another two minutes. */
  retry: () => void;
  /** Leaves an alarm that has ended. */
  dismiss: () => void;
}

const savedLedger = accountStorage.slot('calls', ledgerSchema);

/** Keeps the old value if only `serverTime` differs, so that a poll without news redraws nothing. */
function unlessSame<Value>(old: Value | undefined, next: Value): Value {
  const content = (value: unknown): string => JSON.stringify(value, (key, part) => (key === 'serverTime' ? 0 : part));
  return old !== undefined && content(old) === content(next) ? old : next;
}

function derive(unsettled: Ledger, old?: Derived): Derived {
  const ledger = unlessSame(old?.ledger, settle(unsettled, serverNow(), Date.now()));
  // Here, so that an address leaves storage also when it lapsed while the app was closed.
  if (ledger !== old?.ledger && ledger.fetchedAt !== null) savedLedger.write(ledger);
  return {
    ledger,
    data: unlessSame(old?.data, ledger.fetchedAt === null ? null : ledger.calls),
    fetchedAt: ledger.fetchedAt,
    alarm: unlessSame(old?.alarm, alarmViews(ledger)[0] ?? null),
    isSending: ledger.answers.some(({ hasFailed }) => !hasFailed),
  };
}

export const useLedgerStore = createAccountStore<LedgerState>((set, get) => ({
  ...derive(savedLedger.read() ?? EMPTY_LEDGER),
  isLoading: false,
  error: null,

  async refresh() {
    set({ isLoading: true });
    const error = await syncLedger('all').then(() => null, toApiError);
    if (error?.code !== 'session_ended') set({ error, isLoading: false });
  },
  answer(callId, action) {
    const call = get().ledger.calls.find(({ id }) => id === callId);
    if (!call) return;
    record((ledger) => withAnswer(ledger, call, action, Date.now()));
    void sendAnswers();
  },
  retry() {
    const { alarm } = get();
    if (!alarm) return;
    record((ledger) => withRetry(ledger, alarm.call, Date.now()));
    void sendAnswers();
  },
  dismiss() {
    const { alarm } = get();
    if (alarm) record((ledger) => withDismissal(ledger, alarm.call));
  },
}));

function record(change: (ledger: Ledger) => Ledger): Ledger {
  const old = useLedgerStore.getState();
  const next = derive(change(old.ledger), old);
  if (next.ledger !== old.ledger) useLedgerStore.setState(next);
  return next.ledger;
}

/** Applies the deadlines that have passed. */
export function settleCalls(): Ledger {
  return record((ledger) => ledger);
}

let answersReplied = 0;
let lastTicket = 0;
let keptTicket = 0;

function merged(newer: Call[], older: Call[]): Call[] {
  return [...newer, ...older.filter(({ id }) => !newer.some((call) => call.id === id))];
}

/** Everyone alerted asks at once, so a phone that has its timeline asks only for what can have changed. */
function neededScope(): CallScope {
  return useLedgerStore.getState().fetchedAt === null ? 'all' : 'recent';
}

/** Rejects if the server cannot be reached. A slow list never undoes a newer list or an answer. */
export async function syncLedger(scope: CallScope = neededScope()): Promise<void> {
  const ticket = ++lastTicket;
  const repliedBefore = answersReplied;
  const fetched = await getOwnAlarms(scope);
  if (answersReplied !== repliedBefore) return syncLedger(scope);
  const isOvertaken = ticket < keptTicket;
  keptTicket = Math.max(ticket, keptTicket);
  record((ledger) => {
    const calls = isOvertaken ? merged(ledger.calls, fetched) : merged(fetched, scope === 'all' ? [] : ledger.calls);
    return withFetched(ledger, calls, serverNow());
  });
  if (useLedgerStore.getState().error) useLedgerStore.setState({ error: null });
}

/** Sends the queue in order, and holds it at an answer that does not get through. */
export const sendAnswers = coalesced(async () => {
  for (;;) {
    const settled = settleCalls();
    const answer = settled.answers.find((next) => isWorthSending(settled, next));
    if (!answer) return;
    const sentAt = Date.now();
    try {
      const reply = await postAnswer(answer.callId, answer.action);
      answersReplied += 1;
      record((ledger) => withReply(ledger, answer, reply));
    } catch {
      // A try that timed out has done the waiting, which no timer does while Android is in the maps app.
      if (answer.hasFailed || Date.now() - sentAt < ANSWER_TIMEOUT_MS) return;
    }
  }
});

import { type Call, type CloseReason } from '@cpr-alert/core';

import { isGoing, isOffered, type Ledger, mayStillAccept, offerKey, queued } from './ledger';

export type Delivery = 'delivered' | 'sending' | 'failed';
export type EndReason = CloseReason | 'filled' | 'too_late' | 'not_delivered';

export interface IncomingAlarm {
  kind: 'incoming';
  call: Call;
}

export interface ActiveAlarm {
  kind: 'active';
  call: Call;
  delivery: Delivery;
  hasArrived: boolean;
}

export interface EndedAlarm {
  kind: 'ended';
  call: Call;
  reason: EndReason;
  /** The server would still take an accept, as from one who is nearer than those on their way. */
  canStillGo: boolean;
}

/** What a call puts on the screen. */
export type AlarmView = IncomingAlarm | ActiveAlarm | EndedAlarm;

function activeView(ledger: Ledger, call: Call): ActiveAlarm | null {
  if (!isGoing(ledger, call)) return null;
  // A late arrival is no failure: nothing may call someone away from giving CPR to report it.
  const hasFailed = queued(ledger, call, 'accept')?.hasFailed;
  if (hasFailed && call.victimAddressText === undefined) return null;
  const pending = hasFailed ? 'failed' : 'sending';
  const delivery = queued(ledger, call, 'accept', 'arrive') ? pending : 'delivered';
  const hasArrived = call.arrivedAt !== null || queued(ledger, call, 'arrive') !== undefined;
  return { kind: 'active', call, delivery, hasArrived };
}

function endReason(ledger: Ledger, call: Call, wasOnTheWay: boolean): EndReason | null {
  const leaving = queued(ledger, call, 'decline', 'withdraw');
  if (leaving) {
    const serverStillWaits = leaving.action === 'decline' || call.response === 'accepted';
    return leaving.hasFailed && serverStillWaits ? 'not_delivered' : null;
  }
  if (call.response === 'declined' || call.response === 'withdrawn') return null;
  if (call.response === 'expired' && !wasOnTheWay) return null;
  if (call.cancelReason === 'accepted_other_alarm') return null;
  if (call.closeReason) return call.closeReason;
  if (call.cancelReason === 'filled') return 'filled';
  return queued(ledger, call, 'accept') ? 'not_delivered' : 'too_late';
}

function endedView(ledger: Ledger, call: Call): EndedAlarm | null {
  const mark = ledger.marks[offerKey(call)];
  if (mark === undefined || mark === 'dismissed') return null;
  const reason = endReason(ledger, call, mark === 'accepted');
  return reason && { kind: 'ended', call, reason, canStillGo: mayStillAccept(ledger, call) };
}

function viewOf(ledger: Ledger, call: Call): AlarmView | null {
  if (isOffered(ledger, call)) return { kind: 'incoming', call };
  return activeView(ledger, call) ?? endedView(ledger, call);
}

/** Every call that asks for attention, the most pressing first. One who is on the way is shown nothing else. */
export function alarmViews(ledger: Ledger): AlarmView[] {
  const views = ledger.calls.flatMap((call) => viewOf(ledger, call) ?? []);
  const active = views.find(({ kind }) => kind === 'active');
  if (active) return [active];
  const offers = views.filter(({ kind }) => kind === 'incoming').sort((a, b) => a.call.distanceM - b.call.distanceM);
  return [...offers, ...views.filter(({ kind }) => kind === 'ended')];
}

import { SECOND_MS } from '@cpr-alert/core';

import { isInForeground, onForeground } from '@/services/app-state';
import { type NoticeAction } from '@/services/notifications/types';
import { keepScreenAwake, showOverLockScreen } from '@/services/screen';
import { useMetronomeStore } from '@/stores/metronome/store';
import { usePermissionsStore } from '@/stores/permissions/store';

import { syncAlerts } from './alerts';
import { isOffered, mayStillAccept, offerKey } from './ledger';
import { sendAnswers, settleCalls, syncLedger, useLedgerStore } from './store';

const RETRY_MS = 5 * SECOND_MS;

/** A push only says that there is news. What is shown is the server's present state, so a late push cannot ring. */
export async function handlePush(): Promise<boolean> {
  await Promise.all([syncLedger(), usePermissionsStore.getState().refresh()]);
  const areAlertsShown = await syncAlerts();
  return isInForeground() || (areAlertsShown && usePermissionsStore.getState().canAlert);
}

/** A button on a notification counts only for the offer that it was made for, while the server would take it. */
export async function handleNoticeAction(id: string, action: NoticeAction): Promise<void> {
  const findOffer = (): string | undefined => {
    const ledger = settleCalls();
    const call = ledger.calls.find((known) => offerKey(known) === id);
    if (!call) return undefined;
    return isOffered(ledger, call) || (action === 'accept' && mayStillAccept(ledger, call)) ? call.id : undefined;
  };
  if (!findOffer()) await syncLedger().catch(() => undefined);
  const callId = findOffer();
  if (callId) useLedgerStore.getState().answer(callId, action);
  await Promise.all([sendAnswers(), syncAlerts()]);
}

/** One who was alerted by SMS gets no push when the alarm changes, so a live alarm is also polled. */
function retryAndPoll(): void {
  const { alarm } = useLedgerStore.getState();
  void sendAnswers();
  if (alarm && (alarm.kind !== 'ended' || alarm.canStillGo)) syncLedger().catch(() => undefined);
}

let timers: ReturnType<typeof setInterval>[] = [];

function keepTime(isNeeded: boolean): void {
  if (isNeeded === timers.length > 0) return;
  timers.forEach(clearInterval);
  timers = isNeeded ? [setInterval(settleCalls, SECOND_MS), setInterval(retryAndPoll, RETRY_MS)] : [];
}

function needsScreen(): boolean {
  const { alarm } = useLedgerStore.getState();
  return alarm !== null && (alarm.kind !== 'ended' || useMetronomeStore.getState().isRunning);
}

/** From here on the device follows the calls: timers, lock screen, screen, metronome and notifications. */
export function attendToCalls(): void {
  let isAwake = false;
  const holdScreen = (): void => {
    isAwake = needsScreen();
    void keepScreenAwake(isAwake && isInForeground());
  };
  const follow = (): void => {
    const { alarm, isSending } = useLedgerStore.getState();
    const metronome = useMetronomeStore.getState();
    keepTime(alarm !== null || isSending);
    // Before the notification, whose full-screen launch must find it switched on.
    showOverLockScreen(alarm !== null);
    if (!alarm && metronome.isRunning) metronome.stop();
    if (needsScreen() !== isAwake) holdScreen();
    void syncAlerts();
  };

  useLedgerStore.subscribe(follow);
  useMetronomeStore.subscribe(follow);
  onForeground(holdScreen);
  follow();
}

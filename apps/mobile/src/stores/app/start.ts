import './background';

import { SECOND_MS } from '@cpr-alert/core';

import { onForeground } from '@/services/app-state';
import { useSessionStore } from '@/stores/session/store';

import { catchUp, heartbeat } from './upkeep';

const HEARTBEAT_MS = 15 * SECOND_MS;

/** For the root layout: adds what needs a screen to the background work. Returns its clean-up. */
export function startApp(): () => void {
  void catchUp();
  const timer = setInterval(heartbeat, HEARTBEAT_MS);
  const subscriptions = [
    onForeground(catchUp),
    useSessionStore.subscribe(({ status }, old) => {
      if (status !== old.status && status !== 'signed_out' && old.status !== 'restoring') void catchUp();
    }),
  ];
  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

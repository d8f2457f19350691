import { type ReportedFix } from '@cpr-alert/core';

import { isInForeground } from '@/services/app-state';
import { pushChannel } from '@/services/push-channel';
import { useAddressesStore } from '@/stores/addresses/store';
import { prefetchAeds } from '@/stores/aeds/store';
import { useAvailabilityStore } from '@/stores/availability/store';
import { sendAnswers, syncLedger, useLedgerStore } from '@/stores/calls/store';
import { type Cached } from '@/stores/common/cached-store';
import { useFaqStore } from '@/stores/faq/store';
import { registerDevice } from '@/stores/location/device';
import { endBackOff, reportFixes, reportIfDue, reportIfOverdue } from '@/stores/location/reporting';
import { noteTrackingAlive, syncTracking } from '@/stores/location/tracking';
import { usePermissionsStore } from '@/stores/permissions/store';
import { syncPhoto } from '@/stores/photo/store';
import { useProfileStore } from '@/stores/profile/store';
import { updateReach, useReachabilityStore } from '@/stores/reachability/store';
import { isRegistered, recallSignIn } from '@/stores/session/store';

// Every step here compares what is with what should be, so it is safe at any time, and the next wake-up repeats
// whatever failed. Nothing depends on a timer alone: Android stops them in the background.

const ignore = (): void => undefined;

function accountStores(): Cached<unknown>[] {
  return [useProfileStore.getState(), useAvailabilityStore.getState(), useAddressesStore.getState()];
}

async function refreshAll(stores: Cached<unknown>[]): Promise<void> {
  await Promise.all(stores.map((store) => store.refresh()));
}

/** Picks up the session, the push channel and the queued answers, and refills a cache that was lost. */
async function resume(): Promise<void> {
  await recallSignIn();
  if (!isRegistered()) return;
  pushChannel.listen();
  await Promise.all([sendAnswers(), refreshAll(accountStores().filter(({ data }) => data === null))]);
}

/** After any change to the session, the availability or the permissions. */
export async function syncLocation(): Promise<void> {
  updateReach();
  await Promise.all([syncTracking(), registerDevice().catch(ignore), reportIfDue()]);
}

/** The location task. It may be all that runs of the app, and the process may end as soon as it settles. */
export async function handleFixes(fixes: ReportedFix[]): Promise<void> {
  if (fixes.length > 0) noteTrackingAlive();
  await resume();
  await Promise.all([reportFixes(fixes).then(reportIfOverdue), syncTracking()]);
}

export async function heartbeat(): Promise<void> {
  await resume();
  if (!isRegistered()) return;
  await usePermissionsStore.getState().refresh();
  await syncLocation();

  // No push comes for an offer made by SMS, but an open app should show it.
  const { reach } = useReachabilityStore.getState();
  const isAlertedBySms = reach?.by === 'address' || (reach?.by === 'position' && reach.channel === 'sms');
  if (isAlertedBySms && isInForeground()) await syncLedger().catch(ignore);
}

/** After a gap in which anything may have changed: a launch, a sign-in, a return to the app or to the network. */
export async function catchUp(): Promise<void> {
  await recallSignIn();
  endBackOff();
  // Location can be started only while the app is in view, which may be over before the server replies.
  const trackingSynced = usePermissionsStore.getState().refresh().then(syncTracking);
  if (isRegistered()) {
    pushChannel.reconnect();
    // Side by side, so that nothing holds up an alarm.
    await Promise.all([sendAnswers(), useLedgerStore.getState().refresh(), refreshAll(accountStores())]);
  }
  await trackingSynced;
  await syncLocation();
  if (isRegistered() && isInForeground()) await prepareForOffline();
}

async function prepareForOffline(): Promise<void> {
  const faq = useFaqStore.getState();
  await Promise.all([syncPhoto(), faq.data ?? faq.refresh(), prefetchAeds()]);
}

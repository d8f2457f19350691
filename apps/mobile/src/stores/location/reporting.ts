import { type Instant, MINUTE_MS, type ReportedFix, SECOND_MS } from '@cpr-alert/core';

import { postLocation } from '@/api/device';
import { coalesced } from '@/lib/async';
import { serverNow } from '@/lib/clock';
import { givesPrecisePosition } from '@/services/location/access';
import { isReportDue, isReportOverdue, isWorthReporting, newestUsable } from '@/services/location/gate';
import { locator } from '@/services/location/locator';
import { useAvailabilityStore } from '@/stores/availability/store';
import { accountWiped } from '@/stores/common/account-store';
import { knownPermissions, usePermissionsStore } from '@/stores/permissions/store';
import { useProfileStore } from '@/stores/profile/store';

import { registerDevice } from './device';
import { currentDuty, isAvailableAt, remember, useReportedStore } from './store';
import { postponeReminder } from './tracking';

/** iOS delivers a fix every second, and each must not try a server that is out of reach. */
const BACK_OFF_MS = 20 * SECOND_MS;

/** Indoors the satellites stay out of reach. This still allows a second try before the last report goes stale. */
const SATELLITE_BACK_OFF_MS = 3 * MINUTE_MS;

let candidate: ReportedFix | null = null;
let failedAt: Instant | null = null;
let satellitesTriedAt: Instant | null = null;

export function endBackOff(): void {
  failedAt = null;
  satellitesTriedAt = null;
}

accountWiped.listen(() => {
  candidate = null;
  endBackOff();
});

function hasWaited(since: Instant | null, waitMs: number): boolean {
  return since === null || Math.abs(Date.now() - since) >= waitMs;
}

function mayTry(): boolean {
  return hasWaited(failedAt, BACK_OFF_MS);
}

async function send(fix: ReportedFix): Promise<void> {
  // The server refuses fixes until it has heard that the permission is there.
  await usePermissionsStore.getState().refresh();
  await registerDevice();
  if (useReportedStore.getState().device?.locationMode !== 'precise' || !isAvailableAt(serverNow())) return;

  const { stored, reason } = await postLocation(fix);
  if (stored) {
    remember({ reported: { lat: fix.lat, lng: fix.lng, at: fix.at } });
    await postponeReminder();
    return;
  }
  failedAt = Date.now();
  if (reason === 'location_off') remember({ device: null });
  if (reason === 'unavailable') {
    await Promise.all([useProfileStore.getState().refresh(), useAvailabilityStore.getState().refresh()]);
  }
}

const sendCandidate = coalesced(async () => {
  const fix = candidate;
  candidate = null;
  if (!fix || !mayTry() || !isWorthReporting(fix, useReportedStore.getState().reported, serverNow())) return;
  // Nothing is queued: by the time the network is back there is a newer fix.
  await send(fix).catch(() => (failedAt = Date.now()));
});

/** The one gate for every fix. One that was taken, or arrives, outside the available time goes no further. */
export async function reportFixes(fixes: ReportedFix[]): Promise<void> {
  const now = serverNow();
  const fix = newestUsable(candidate ? [candidate, ...fixes] : fixes, now);
  if (!isAvailableAt(now)) {
    // Forgetting the last report makes the first fix of the next block go out at once.
    if (currentDuty() && useReportedStore.getState().reported) remember({ reported: null });
  } else if (fix && isAvailableAt(fix.at)) {
    candidate = fix;
    await sendCandidate();
  }
}

async function needsFix(isTime: typeof isReportDue): Promise<boolean> {
  const { location } = await knownPermissions();
  const now = serverNow();
  const { reported } = useReportedStore.getState();
  return isAvailableAt(now) && isTime(reported, now) && givesPrecisePosition(location) && mayTry();
}

/** Away from Wi-Fi, the system's thrifty fixes may all be too rough to use. */
export async function reportIfOverdue(): Promise<void> {
  if (!(await needsFix(isReportOverdue)) || !hasWaited(satellitesTriedAt, SATELLITE_BACK_OFF_MS)) return;
  satellitesTriedAt = Date.now();
  const fix = await locator.preciseFix();
  if (fix) await reportFixes([fix]);
}

/** Asks for a fix when a report is due and none has come, as neither iOS nor a browser promises one while still. */
export const reportIfDue = coalesced(async () => {
  const fix = (await needsFix(isReportDue)) ? await locator.currentFix() : null;
  await reportFixes(fix ? [fix] : []);
  await reportIfOverdue();
});

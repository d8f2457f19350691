import { type Instant, MINUTE_MS } from '@cpr-alert/core';
import { z } from 'zod';

import { coalesced } from '@/lib/async';
import { serverNow } from '@/lib/clock';
import { attempt } from '@/lib/log';
import { accountStorage } from '@/lib/storage';
import { isInForeground } from '@/services/app-state';
import { givesPrecisePosition } from '@/services/location/access';
import { locator } from '@/services/location/locator';
import { needsTracking, reminderTime } from '@/services/location/plan';
import { notifications } from '@/services/notifications';
import { knownPermissions } from '@/stores/permissions/store';
import { isRegistered, useSessionStore } from '@/stores/session/store';

import { currentDuty } from './store';

/** Updates that bring nothing for this long may have been ended by the system, which does not say so. */
const LONGEST_QUIET_MS = 10 * MINUTE_MS;

/** What this process has asked of the system. Each process asks once, which brings back Android's foreground service. */
let applied: string | null = null;
let heardAt: Instant = 0;

/** Stored, as each background run may be a new process, and a run that reports nothing must not put the reminder off. */
const remindedFor = accountStorage.slot('reminded-for', z.string());

export function noteTrackingAlive(): void {
  heardAt = Date.now();
}

/** Each accepted report moves the reminder on, so it fires only if the system has ended the tracking. */
export const postponeReminder = coalesced(async () => {
  const { isKnown, location } = await knownPermissions();
  const duty = currentDuty();
  const now = serverNow();
  const isRefused = isKnown && !givesPrecisePosition(location) && location !== 'services_off';
  const at = duty && !isRefused ? reminderTime(duty, now) : null;
  await attempt('set the location reminder', () => notifications.setReminder(at && Date.now() + at - now));
});

/** Starts or stops the system's location updates, to match the session, the availability and the permission. */
export const syncTracking = coalesced(async () => {
  const { isKnown, location } = await knownPermissions();
  const duty = currentDuty();
  // What is running goes on while the facts are missing: it could not be started again from the background.
  if (useSessionStore.getState().status === 'restoring' || (isRegistered() && !(duty && isKnown))) return;

  const isNeeded = duty !== null && needsTracking(duty, serverNow());
  const wanted = isNeeded && givesPrecisePosition(location) ? location : 'stopped';
  const resumesByItself = isNeeded && location === 'services_off';
  const hasGoneQuiet = applied !== 'stopped' && Math.abs(Date.now() - heardAt) >= LONGEST_QUIET_MS;
  if (resumesByItself || hasGoneQuiet) applied = null;
  if (!resumesByItself && wanted !== applied && (wanted === 'stopped' || isInForeground())) {
    await attempt('switch location updates', async () => {
      await (wanted === 'stopped' ? locator.stop() : locator.start());
      applied = wanted;
      noteTrackingAlive();
      // The reminder may be spent by now, or dropped by a force stop.
      if (isInForeground()) remindedFor.write(null);
    });
  }

  const plan = JSON.stringify([duty, location]);
  if (plan === remindedFor.read()) return;
  remindedFor.write(plan);
  await postponeReminder();
});

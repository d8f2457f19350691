import { coalesced } from '@/lib/async';
import { serverNow } from '@/lib/clock';
import { attempt } from '@/lib/log';
import { isInForeground } from '@/services/app-state';
import { givesPrecisePosition } from '@/services/location/access';
import { locator } from '@/services/location/locator';
import { needsTracking, reminderTime } from '@/services/location/plan';
import { notifications } from '@/services/notifications';
import { knownPermissions } from '@/stores/permissions/store';
import { isRegistered, useSessionStore } from '@/stores/session/store';

import { currentDuty } from './store';

/** What this process has asked of the system. Each process asks once, which brings back Android's foreground service. */
let applied: string | null = null;
let remindedFor: string | null = null;

/** Each accepted report moves the reminder on, so it fires only if the system has ended the tracking. */
export const postponeReminder = coalesced(async () => {
  const { location } = await knownPermissions();
  const duty = currentDuty();
  const now = serverNow();
  const at = duty && (givesPrecisePosition(location) || location === 'services_off') ? reminderTime(duty, now) : null;
  await attempt('set the location reminder', () => notifications.setReminder(at && Date.now() + at - now));
});

/** Starts or stops the system's location updates, to match the session, the availability and the permission. */
export const syncTracking = coalesced(async () => {
  const { location } = await knownPermissions();
  const duty = currentDuty();
  // What is running goes on while the facts are missing: it could not be started again from the background.
  if (useSessionStore.getState().status === 'restoring' || (isRegistered() && !duty)) return;

  const isNeeded = duty !== null && needsTracking(duty, serverNow());
  const wanted = isNeeded && givesPrecisePosition(location) ? location : 'stopped';
  const resumesByItself = isNeeded && location === 'services_off';
  if (resumesByItself) applied = null;
  else if (wanted !== applied && (wanted === 'stopped' || isInForeground())) {
    await attempt('switch location updates', async () => {
      await (wanted === 'stopped' ? locator.stop() : locator.start());
      applied = wanted;
    });
  }

  const plan = JSON.stringify([duty, location]);
  if (plan === remindedFor) return;
  remindedFor = plan;
  await postponeReminder();
});

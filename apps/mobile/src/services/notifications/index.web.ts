import { attempt } from '@/lib/log';
import { siren } from '@/services/sounds.web';

import { type Notice, type Notifications } from './types';

const ACCESS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

const banners = new Map<string, Notification>();
const ringing = new Set<string>();

function permission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

/** Only an extra for a tab in the background. Browsers on phones refuse it without a service worker. */
async function showBanner({ id, title, body }: Notice): Promise<void> {
  if (permission() !== 'granted' || !document.hidden) return;
  await attempt('show a notification', async () => {
    const banner = new Notification(title, { body, tag: id, requireInteraction: true });
    banner.onclick = () => window.focus();
    banners.set(id, banner);
  });
}

export const notifications: Notifications = {
  /** An open tab shows and sounds an alarm by itself. A closed one acknowledges nothing, so an SMS follows. */
  readAccess: async () => ({
    notifications: ACCESS[permission()],
    canAlert: true,
    criticalAlerts: null,
    batteryRestricted: null,
  }),
  async requestAccess() {
    if (permission() === 'default') await Notification.requestPermission();
  },
  async ring(notice) {
    ringing.add(notice.id);
    // Browsers refuse sound until the page has been touched.
    if (navigator.userActivation.hasBeenActive) await attempt('sound the alarm', () => siren.play());
    await showBanner(notice);
  },
  announce: showBanner,
  async remove(id) {
    banners.get(id)?.close();
    banners.delete(id);
    ringing.delete(id);
    if (ringing.size === 0) siren.stop();
  },
  // A page cannot schedule a notification for after it has closed, nor put buttons on one.
  setReminder: async () => undefined,
  onAction: () => undefined,
};

/** A browser has no such settings; `batteryRestricted` is null there, so nothing offers this. */
export async function openBatterySettings(): Promise<void> {}

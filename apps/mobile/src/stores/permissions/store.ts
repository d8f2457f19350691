import { create } from 'zustand';

import { coalesced } from '@/lib/async';
import { attempt } from '@/lib/log';
import { isInForeground } from '@/services/app-state';
import { givesPrecisePosition, type LocationAccess } from '@/services/location/access';
import { locator } from '@/services/location/locator';
import { notifications } from '@/services/notifications';
import { type NotificationAccess } from '@/services/notifications/types';

export interface Permissions extends NotificationAccess {
  location: LocationAccess;
  /** False until the device has answered. */
  isKnown: boolean;
  /** No alarm can come by push. */
  smsOnly: boolean;
}

interface PermissionsState extends Permissions {
  /** Either can change in the system's settings at any time, and nothing tells the app. */
  refresh: () => Promise<void>;
  requestLocation: () => Promise<void>;
  requestNotifications: () => Promise<void>;
}

export const usePermissionsStore = create<PermissionsState>((set, get) => ({
  location: 'undetermined',
  notifications: 'undetermined',
  canAlert: false,
  criticalAlerts: null,
  batteryRestricted: null,
  isKnown: false,
  smsOnly: false,

  refresh: coalesced(async () => {
    const [locationRead, access] = await Promise.all([
      attempt('read the location permission', () => locator.readAccess()),
      attempt('read the notification permission', () => notifications.readAccess()),
    ]);
    const { canAlert } = access ?? get();
    const location = locationRead ?? get().location;
    // Only where the volunteer can see it and mend it does a failed first read count as no permission.
    const isKnown = get().isKnown || locationRead !== undefined || isInForeground();
    set({ ...access, location, isKnown, smsOnly: !givesPrecisePosition(location) || !canAlert });
  }),
  async requestLocation() {
    await attempt('ask for location', () => locator.requestAccess());
    await get().refresh();
  },
  async requestNotifications() {
    await attempt('ask for notifications', () => notifications.requestAccess());
    await get().refresh();
  },
}));

export async function knownPermissions(): Promise<Permissions> {
  if (!usePermissionsStore.getState().isKnown) await usePermissionsStore.getState().refresh();
  return usePermissionsStore.getState();
}

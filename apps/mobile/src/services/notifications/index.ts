// The only file that knows notifee.
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  IOSNotificationSetting,
  type NotificationIOS,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import { i18n } from '@/lib/i18n';
import { attempt } from '@/lib/log';
import { installStorage } from '@/lib/storage';

import { type NotificationAccess, type Notifications } from './types';

// Android fixes a channel's sound and importance when it is created, so a change needs a new id.
const ALARM_CHANNEL = 'alarm-v1';
const UPDATE_CHANNEL = 'update-v1';
const ALARM_CATEGORY = 'alarm';
const REMINDER_ID = 'location-reminder';

const OPEN_APP = { id: 'default' };
const UPDATE_STYLE = {
  android: { channelId: UPDATE_CHANNEL, pressAction: OPEN_APP },
  ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
} as const;

/** Android reports "denied" also before it has asked. */
const hasAsked = installStorage.slot('asked-for-notifications', z.literal(true));

let isPrepared = false;

async function prepare(): Promise<void> {
  if (isPrepared) return;
  const urgent = { importance: AndroidImportance.HIGH, visibility: AndroidVisibility.PUBLIC };
  await notifee.createChannels([
    { ...urgent, id: ALARM_CHANNEL, name: i18n.t('device:channels.alarm'), sound: 'alarm', bypassDnd: true },
    { ...urgent, id: UPDATE_CHANNEL, name: i18n.t('device:channels.update'), sound: 'default' },
  ]);
  await notifee.setNotificationCategories([
    {
      id: ALARM_CATEGORY,
      actions: [
        { id: 'accept', title: i18n.t('device:alarm.accept'), foreground: true },
        { id: 'decline', title: i18n.t('device:alarm.decline') },
      ],
    },
  ]);
  isPrepared = true;
}

async function readAccess(): Promise<NotificationAccess> {
  await prepare();
  const { authorizationStatus, ios } = await notifee.getNotificationSettings();
  const isAndroid = Platform.OS === 'android';
  const isAllowed = authorizationStatus === AuthorizationStatus.AUTHORIZED;
  const canAlert = isAllowed && !(isAndroid && (await notifee.isChannelBlocked(ALARM_CHANNEL)));
  const isUnasked = isAndroid
    ? !isAllowed && !hasAsked.read()
    : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  const offersCritical = !isAndroid && ios.criticalAlert !== IOSNotificationSetting.NOT_SUPPORTED;
  const refusal = isUnasked ? 'undetermined' : 'denied';
  return {
    notifications: canAlert ? 'granted' : refusal,
    canAlert,
    criticalAlerts: offersCritical ? ios.criticalAlert === IOSNotificationSetting.ENABLED : null,
    batteryRestricted: isAndroid ? await notifee.isBatteryOptimizationEnabled() : null,
  };
}

export const notifications: Notifications = {
  readAccess,

  async requestAccess() {
    await prepare();
    await notifee.requestPermission({ criticalAlert: true, badge: false });
    hasAsked.write(true);
  },

  async ring(notice, durationMs) {
    const urgency: NotificationIOS = (await readAccess()).criticalAlerts
      ? { critical: true, criticalVolume: 1, interruptionLevel: 'critical' }
      : { interruptionLevel: 'timeSensitive' };
    await notifee.displayNotification({
      ...notice,
      ios: { ...urgency, sound: 'alarm.wav', categoryId: ALARM_CATEGORY },
      android: {
        channelId: ALARM_CHANNEL,
        category: AndroidCategory.ALARM,
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.PUBLIC,
        sound: 'alarm',
        loopSound: true,
        ongoing: true,
        timeoutAfter: Math.max(1, durationMs),
        pressAction: OPEN_APP,
        fullScreenAction: OPEN_APP,
        actions: [
          { title: i18n.t('device:alarm.accept'), pressAction: { id: 'accept', launchActivity: 'default' } },
          { title: i18n.t('device:alarm.decline'), pressAction: { id: 'decline' } },
        ],
      },
    });
  },

  async announce(notice) {
    await prepare();
    await notifee.displayNotification({ ...notice, ...UPDATE_STYLE });
  },

  remove: (id) => notifee.cancelNotification(id),

  async setReminder(at) {
    await notifee.cancelNotification(REMINDER_ID);
    if (at === null) return;
    await prepare();
    await notifee.createTriggerNotification(
      {
        ...UPDATE_STYLE,
        id: REMINDER_ID,
        title: i18n.t('device:reminder.title'),
        body: i18n.t('device:reminder.body'),
      },
      { type: TriggerType.TIMESTAMP, timestamp: at }
    );
  },

  // The launch notification is never read: it is missing after a full-screen launch, and can be days old.
  onAction(handler) {
    const handle = async ({ type, detail }: Event): Promise<void> => {
      const id = detail.notification?.id;
      const action = detail.pressAction?.id;
      if (type !== EventType.ACTION_PRESS || !id) return;
      if (action === 'accept' || action === 'decline') await handler(id, action);
    };
    notifee.onBackgroundEvent(handle);
    notifee.onForegroundEvent((event) => void handle(event));
  },
};

/** Android only. */
export async function openBatterySettings(): Promise<void> {
  await attempt('open the battery settings', () => notifee.openBatteryOptimizationSettings());
}

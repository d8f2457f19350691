import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { device } from './state';

const EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const ACTION_PRESS = 2;

function settings() {
  const unasked = Platform.OS === 'ios' ? -1 : 0;
  const authorizationStatus = { granted: 1, denied: 0, undetermined: unasked }[device.notificationGrant];
  return { authorizationStatus, ios: { criticalAlert: Number(device.criticalAlertsAllowed) } };
}

function cancel(id) {
  device.tray.delete(id);
  device.scheduled.delete(id);
}

const nativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: async () => settings(),
  async requestPermission() {
    if (device.notificationGrant === 'undetermined') device.notificationGrant = device.willAllow ? 'granted' : 'denied';
    return settings();
  },
  createChannels: async (channels) => channels.forEach((channel) => device.channels.set(channel.id, channel)),
  setNotificationCategories: async () => undefined,
  isChannelBlocked: async (id) => device.blockedChannels.has(id),
  isBatteryOptimizationEnabled: async () => false,
  openBatteryOptimizationSettings: async () => void device.openedUrls.push('battery-settings:'),
  /** As on a phone, it succeeds also when nothing can be shown. */
  async displayNotification(notification) {
    const channelId = notification.android?.channelId;
    if (device.notificationGrant !== 'granted') return;
    if (Platform.OS === 'android' && (!device.channels.has(channelId) || device.blockedChannels.has(channelId))) return;
    device.tray.set(notification.id, notification);
    device.shown.push(notification);
  },
  async createTriggerNotification(notification, { timestamp }) {
    device.scheduled.set(notification.id, { at: timestamp, notification });
  },
  cancelNotification: async (id) => cancel(id),
  cancelAllNotificationsWithIds: async (ids) => ids.forEach(cancel),
};

/** Only the native side is fake, so notifee's own checks judge every option that the app passes. */
export function loadNotifee() {
  NativeModules.NotifeeApiModule = nativeModule;
  const process = device.process;
  process.notificationHandler = async (event) => DeviceEventEmitter.emit(BACKGROUND_EVENT, event);
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provideTask) => {
    if (name === EVENT) process.notificationHandler = provideTask();
  });
  return jest.requireActual('@notifee/react-native');
}

export async function pressNotificationButton(id: string, action: 'accept' | 'decline'): Promise<void> {
  const detail = { notification: { id }, pressAction: { id: action } };
  await device.process.notificationHandler!({ type: ACTION_PRESS, detail });
}

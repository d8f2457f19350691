import { type Position } from '@cpr-alert/core';
import { Platform } from 'react-native';

import { device } from './state';

export function systemFix({ lat, lng, accuracyM = 20 }: Position & { accuracyM?: number }, timestamp = Date.now()) {
  return { coords: { latitude: lat, longitude: lng, accuracy: accuracyM }, timestamp };
}

function isGranted() {
  return device.locationGrant !== 'denied' && device.locationGrant !== 'undetermined';
}

function foregroundPermission() {
  if (device.readingPermissionThrows) throw new Error('Permissions module not found');
  const isApproximate = device.locationGrant === 'approximate';
  return {
    granted: isGranted(),
    status: isGranted() ? 'granted' : device.locationGrant,
    ...(Platform.OS === 'android'
      ? { android: { accuracy: isApproximate ? 'coarse' : 'fine' } }
      : { ios: { accuracy: isApproximate ? 'reduced' : 'full' } }),
  };
}

function currentFix(isBySatellite = false) {
  if (!device.position || !isGranted() || !device.locationServicesOn) return null;
  const isRough = device.locationGrant === 'approximate' || !(device.isNearWifi || isBySatellite);
  return systemFix(isRough ? { ...device.position, accuracyM: 3000 } : device.position);
}

/** Runs the location task as the system does. One that the app has not defined is unregistered. */
export async function deliverFixes(locations = [currentFix()].filter((fix) => fix !== null)): Promise<void> {
  if (!device.locationTask || locations.length === 0) return;
  const task = device.process.tasks.get(device.locationTask.name);
  if (task) await task({ data: { locations }, error: null });
  else device.locationTask = null;
}

export const expoTaskManager = {
  defineTask: (name, task) => void device.process.tasks.set(name, task),
};

const { LocationAccuracy, LocationActivityType } = jest.requireActual('expo-location/src/Location.types');

export const expoLocation = {
  Accuracy: LocationAccuracy,
  ActivityType: LocationActivityType,
  PermissionStatus: { UNDETERMINED: 'undetermined' },

  hasServicesEnabledAsync: async () => device.locationServicesOn,
  getForegroundPermissionsAsync: async () => foregroundPermission(),
  getBackgroundPermissionsAsync: async () => ({ granted: device.locationGrant === 'always' }),
  async requestForegroundPermissionsAsync() {
    if (device.locationGrant === 'undetermined') device.locationGrant = device.willAllow ? 'while_using' : 'denied';
    return foregroundPermission();
  },
  async requestBackgroundPermissionsAsync() {
    if (device.locationGrant === 'while_using' && device.willAllow) device.locationGrant = 'always';
  },

  getLastKnownPositionAsync: async () => null,
  async getCurrentPositionAsync({ accuracy }) {
    const isBySatellite = accuracy >= LocationAccuracy.High;
    if (isBySatellite) device.satelliteRequests.push(Date.now());
    // In the background a one-shot request is sure to work only beside Android's foreground service.
    const fix = device.appState === 'active' || device.hasForegroundService ? currentFix(isBySatellite) : null;
    if (!fix) throw new Error('Current location is unavailable');
    return fix;
  },

  hasStartedLocationUpdatesAsync: async (name) => device.locationTask?.name === name,
  async startLocationUpdatesAsync(name, options) {
    if (!isGranted()) throw new Error('Not authorized to use location services');
    if (device.appState !== 'active') throw new Error('Cannot be started in the background');
    device.locationTask = { name, options };
    device.hasForegroundService = 'foregroundService' in options;
  },
  async stopLocationUpdatesAsync() {
    if (device.stoppingThrows || !device.locationTask) throw new Error('java.lang.NullPointerException');
    device.locationTask = null;
    device.hasForegroundService = false;
  },
};

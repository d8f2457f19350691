import { MINUTE_MS, type ReportedFix, SECOND_MS, WORST_ACCURACY_M } from '@cpr-alert/core';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { within } from '@/lib/async';
import { i18n } from '@/lib/i18n';

import { type Locator, POSITION_WAIT_MS, toFix } from './types';

/** Never rename it: the system keeps it across updates, and drops a task that the app does not define. */
const TASK = 'report-location';

const { Balanced, High } = Location.Accuracy;

/** Android ends a location job after 15 s, and the report has to fit in too. */
const SATELLITE_WAIT_MS = 8 * SECOND_MS;

/**
 * No option means "5 minutes or 200 m", and any distance filter silences a phone that lies still.
 * So the system samples by time, and the gate decides what is sent.
 */
function samplingOptions(): Location.LocationTaskOptions {
  if (Platform.OS === 'android') {
    return {
      accuracy: Balanced,
      timeInterval: MINUTE_MS,
      distanceInterval: 0,
      foregroundService: {
        notificationTitle: i18n.t('device:tracking.title'),
        notificationBody: i18n.t('device:tracking.body'),
        killServiceOnDestroy: false,
      },
    };
  }
  return {
    accuracy: Balanced,
    activityType: Location.ActivityType.Other,
    // Natively this defaults to true, and a paused session never resumes.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    deferredUpdatesInterval: 30 * SECOND_MS,
  };
}

function measure(accuracy: Location.Accuracy): Promise<Location.LocationObject> {
  return Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false });
}

async function askForPosition(): Promise<Location.LocationObject> {
  const recent = await Location.getLastKnownPositionAsync({
    maxAge: 30 * SECOND_MS,
    requiredAccuracy: WORST_ACCURACY_M,
  });
  return recent ?? measure(Balanced);
}

async function fixWithin(limitMs: number, request: Promise<Location.LocationObject>): Promise<ReportedFix | null> {
  const position = await within(limitMs, request).catch(() => null);
  return position ? toFix(position) : null;
}

export const locator: Locator = {
  async readAccess() {
    const { granted, status, android, ios } = await Location.getForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
    // With the phone's own switch off, iOS reports every app as denied.
    if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
    if (!granted) return 'denied';
    if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'while_using';
  },

  async requestAccess() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
  },

  onFixes(handler) {
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
      handler(data?.locations?.map(toFix) ?? [])
    );
  },

  start: () => Location.startLocationUpdatesAsync(TASK, samplingOptions()),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },

  currentFix: () => fixWithin(POSITION_WAIT_MS, askForPosition()),
  preciseFix: () => fixWithin(SATELLITE_WAIT_MS, measure(High)),
};

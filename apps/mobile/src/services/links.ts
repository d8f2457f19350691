import { type Call, walkingRouteUrl } from '@cpr-alert/core';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { buildSettings } from '@/lib/env';
import { attempt } from '@/lib/log';

export const EMERGENCY_NUMBER = buildSettings.emergencyNumber;

export async function openWalkingRoute({ victimLat, victimLng, aed }: Call): Promise<void> {
  if (victimLat === undefined || victimLng === undefined) return;
  const url = walkingRouteUrl({ lat: victimLat, lng: victimLng }, aed);
  // In a browser expo-linking would leave the page, and the alarm with it.
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener,noreferrer');
  else await attempt('open the walking route', () => Linking.openURL(url));
}

export async function callEmergencyNumber(): Promise<void> {
  await attempt('open the dialler', () => Linking.openURL(`tel:${EMERGENCY_NUMBER}`));
}

/** Phones only: a page cannot open a browser's settings. */
export async function openSystemSettings(): Promise<void> {
  await attempt('open the system settings', () => Linking.openSettings());
}

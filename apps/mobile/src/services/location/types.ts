import { type ReportedFix, SECOND_MS } from '@cpr-alert/core';

import { toServerTime } from '@/lib/clock';

import { type LocationAccess } from './access';

/** Indoors a request for one position may never be answered. */
export const POSITION_WAIT_MS = 10 * SECOND_MS;

/** The device's positioning. The `at` of each fix is on the server's clock. */
export interface Locator {
  readAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<void>;
  /** Call it once, from the entry file. The system keeps the app running until `handler` settles. */
  onFixes(handler: (fixes: ReportedFix[]) => Promise<void>): void;
  /** Works only in the foreground. Calling it again renews the request. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Never rejects or hangs. */
  currentFix(): Promise<ReportedFix | null>;
  /** As `currentFix`, by satellite, which costs battery. */
  preciseFix(): Promise<ReportedFix | null>;
}

interface DevicePosition {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export function toFix({ coords, timestamp }: DevicePosition): ReportedFix {
  // iOS marks an invalid position with a negative accuracy.
  const accuracyM = coords.accuracy === null || coords.accuracy < 0 ? Infinity : coords.accuracy;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM, at: toServerTime(timestamp) };
}

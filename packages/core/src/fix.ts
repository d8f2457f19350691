import { type Position } from './distance';
import { isAvailable, type Standing } from './eligibility';
import { type Instant, MINUTE_MS, type Moment } from './time';

export const FIX_FRESH_MS = 10 * MINUTE_MS;
export const WORST_ACCURACY_M = 500;

export const FIX_REFUSALS = ['inaccurate', 'unavailable', 'location_off', 'superseded'] as const;
export type FixRefusal = (typeof FIX_REFUSALS)[number];

export interface Fix extends Position {
  readonly at: Instant;
}

export interface ReportedFix extends Fix {
  readonly accuracyM: number;
}

export interface FixHolder extends Standing {
  /** False once the phone has said that location permission is gone. */
  readonly sharesLocation: boolean;
}

export function isFresh(fix: Pick<Fix, 'at'>, now: Instant): boolean {
  return now - fix.at < FIX_FRESH_MS;
}

/** The fix to keep for this report, or the reason to drop it. */
export function admitFix(
  reported: ReportedFix,
  stored: Fix | null,
  holder: FixHolder,
  moment: Moment
): Fix | FixRefusal {
  if (reported.accuracyM > WORST_ACCURACY_M) return 'inaccurate';
  if (!isAvailable(holder, moment)) return 'unavailable';
  if (!holder.sharesLocation) return 'location_off';

  // A phone whose clock runs ahead must neither stay fresh for longer nor shut out its next fix.
  const at = Math.min(reported.at, moment.now);
  if (stored && at < Math.min(stored.at, moment.now)) return 'superseded';
  return { lat: reported.lat, lng: reported.lng, at };
}

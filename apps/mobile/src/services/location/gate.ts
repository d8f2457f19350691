import {
  distanceM,
  type Fix,
  type Instant,
  isFresh,
  MINUTE_MS,
  type ReportedFix,
  WORST_ACCURACY_M,
} from '@cpr-alert/core';

const REPORT_INTERVAL_MS = 5 * MINUTE_MS;
const REPORT_DISTANCE_M = 200;

/** The system's batches come late, twice and out of order. A fix keeps its own time, unless that is in the future. */
export function newestUsable(fixes: readonly ReportedFix[], now: Instant): ReportedFix | null {
  const [newest] = fixes
    .filter((fix) => fix.accuracyM <= WORST_ACCURACY_M && isFresh(fix, now))
    .sort((a, b) => b.at - a.at);
  return newest ? { ...newest, at: Math.min(newest.at, now) } : null;
}

/** Whether time alone calls for a report. `reported` is the last fix that the server kept. */
export function isReportDue(reported: Fix | null, time: Instant): boolean {
  // The distance in time counts both ways, so a clock that was set back cannot silence the phone.
  return !reported || Math.abs(time - reported.at) >= REPORT_INTERVAL_MS;
}

/** Due for so long that the system's next sample should have brought a fix. */
export function isReportOverdue(reported: Fix | null, time: Instant): boolean {
  return isReportDue(reported, time) && isReportDue(reported, time - MINUTE_MS);
}

/** The interval runs between the fixes' own times, as that is what the server's freshness goes by. */
export function isWorthReporting(fix: Fix, reported: Fix | null, now: Instant): boolean {
  if (!reported || !isFresh(reported, now) || reported.at - now >= REPORT_INTERVAL_MS) return true;
  if (fix.at <= reported.at) return false;
  return fix.at - reported.at >= REPORT_INTERVAL_MS || distanceM(fix, reported) >= REPORT_DISTANCE_M;
}

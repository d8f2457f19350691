import {
  DAY_MS,
  type Instant,
  MINUTE_MS,
  MINUTES_PER_DAY,
  momentAt,
  type Standing,
  whyIneligible,
} from '@cpr-alert/core';

const WEEK_MINUTES = 7 * MINUTES_PER_DAY;

/** A gap of more than this is a long pause: every weekly block comes round sooner. */
const LONGEST_IDLE_MS = 8 * DAY_MS;

/** Four reports in a row are missing by then. */
const SILENCE_MS = 20 * MINUTE_MS;

export interface Duty {
  readonly standing: Standing;
  readonly timeZone: string;
}

/** `from` itself if the volunteer is available then, null if they never will be. A clock change may add an hour. */
export function nextAvailableAt(duty: Duty, from: Instant): Instant | null {
  const { pausedUntil, schedule } = duty.standing;
  const moment = momentAt(from, duty.timeZone);
  const reason = whyIneligible(duty.standing, moment);

  if (reason === 'paused' && pausedUntil !== null) {
    const sinceMidnightMs = (moment.weekMinute % MINUTES_PER_DAY) * MINUTE_MS;
    return nextAvailableAt(duty, from + Date.parse(pausedUntil) - Date.parse(moment.date) - sinceMidnightMs);
  }
  if (reason === 'off_duty' && schedule[0] !== undefined) {
    const start = schedule.find((minute) => minute > moment.weekMinute) ?? schedule[0] + WEEK_MINUTES;
    return nextAvailableAt(duty, from + (start - moment.weekMinute) * MINUTE_MS);
  }
  return reason === null ? from : null;
}

/** Neither system lets an app start location from the background, so it stays on between blocks. */
export function needsTracking(duty: Duty, now: Instant): boolean {
  const next = nextAvailableAt(duty, now);
  return next !== null && next - now <= LONGEST_IDLE_MS;
}

/** When to tell the volunteer that tracking has died, if no report follows the one made `now`. */
export function reminderTime(duty: Duty, now: Instant): Instant | null {
  const start = nextAvailableAt(duty, now);
  if (start === null) return null;
  const silentUntil = start + SILENCE_MS;
  const next = nextAvailableAt(duty, silentUntil);
  // Silence after the end of a block is as it should be.
  return next === null || next === silentUntil ? next : next + SILENCE_MS;
}

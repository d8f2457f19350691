/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** `YYYY-MM-DD`. Such dates sort as text, so the rules compare them directly. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;

/** An instant together with what the deployment's wall clock shows at it. */
export interface Moment {
  readonly now: Instant;
  readonly date: CalendarDate;
  /** Wall-clock minutes since Monday 00:00. */
  readonly weekMinute: number;
}

const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockOf(timeZone: string): Intl.DateTimeFormat {
  const wallClock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  wallClocks.set(timeZone, wallClock);
  return wallClock;
}

function readWallClock(now: Instant, timeZone: string): Omit<Moment, 'now'> {
  const shown: Partial<Record<Intl.DateTimeFormatPartTypes, string>> = {};
  for (const part of wallClockOf(timeZone).formatToParts(now)) shown[part.type] = part.value;
  const date = [shown.year, shown.month, shown.day].join('-');
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return {
    date,
    weekMinute: daysSinceMonday * MINUTES_PER_DAY + (Number(shown.hour) % 24) * 60 + Number(shown.minute),
  };
}

/** Reading the wall clock takes as long as a small selection, and gives the same for a minute. */
let lastRead = { minute: NaN, timeZone: '', date: '', weekMinute: 0 };

export function momentAt(now: Instant, timeZone: string): Moment {
  const minute = Math.floor(now / MINUTE_MS);
  if (minute !== lastRead.minute || timeZone !== lastRead.timeZone) {
    lastRead = { minute, timeZone, ...readWallClock(now, timeZone) };
  }
  return { now, date: lastRead.date, weekMinute: lastRead.weekMinute };
}

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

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

export function momentAt(now: Instant, timeZone: string): Moment {
  const shown: Partial<Record<Intl.DateTimeFormatPartTypes, string>> = {};
  for (const part of wallClockOf(timeZone).formatToParts(now)) shown[part.type] = part.value;
  const date = `${shown.year}-${shown.month}-${shown.day}`;
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return { now, date, weekMinute: daysSinceMonday * MINUTES_PER_DAY + Number(shown.hour) * 60 + Number(shown.minute) };
}

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

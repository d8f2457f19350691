import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, type Moment } from '@cpr-alert/core';
import type OpeningHours from 'opening_hours';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
/** OpenStreetMap's own limit on a tag. */
const LONGEST_HOURS = 255;
const ROUND_THE_CLOCK = /^24\s*(\/\s*7|x\s*7|h|hours|uur)$/i;
/** Read in the process's time zone by the library, or not at all, so the answer could be wrong. */
const BY_THE_SUN = /sunrise|sunset|dawn|dusk/i;
const BARE_HOURS = /(?<![\d:.])(\d{1,2})\s*[-–]\s*(\d{1,2})(?![\d:.])/g;
/** The library's guesses that could open a closed AED, such as all day for a bare "Mo-Fr". */
const UNSAFE_GUESSES = ['vague', 'ambiguous_word', 'interpreted_as_year'];

/**
 * When a volunteer may be sent to an AED, worked out at import because parsing is slow: as JSON, the open spans
 * `[from, to)` in wall-clock minutes since Monday 00:00, or `BY_CALENDAR` if holidays or seasons play a part.
 */
export type Schedule = string;
export const NEVER: Schedule = '[]';
export const ALWAYS: Schedule = `[[0,${MINUTES_PER_WEEK}]]`;
export const BY_CALENDAR: Schedule = 'calendar';

export type IsOpen = (moment: Moment) => boolean;
type Span = [from: number, to: number];

/** Undefined for free text, and for holidays that the library does not know in this country. */
async function parse(hours: string, country: string): Promise<OpeningHours | undefined> {
  const { default: Parser } = await import('opening_hours');
  // Without a position. The library only needs one for the sun.
  const where = { address: { country_code: country.toLowerCase(), state: '' } };
  // It reports unknown holidays on the console as well as by throwing, with the file's text unescaped.
  const { error } = console;
  console.error = () => undefined;
  try {
    return new Parser(hours, where as ConstructorParameters<typeof Parser>[1]);
  } catch {
    return undefined;
  } finally {
    console.error = error;
  }
}

function isGuesswork(hours: string, parsed: OpeningHours): boolean {
  const warnings: string[] = parsed.getStructuredWarnings().map(({ type }) => type);
  const nineToFive = [...hours.matchAll(BARE_HOURS)].some(([, from, to]) => Number(to) <= Number(from));
  return warnings.some((type) => UNSAFE_GUESSES.includes(type) || (type === 'without_minutes' && nineToFive));
}

export async function scheduleOf(hours: string, country: string): Promise<Schedule> {
  if (ROUND_THE_CLOCK.test(hours)) return ALWAYS;
  if (!hours || hours.length > LONGEST_HOURS || BY_THE_SUN.test(hours)) return NEVER;
  const parsed = await parse(hours, country);
  if (!parsed) return NEVER;

  // A week in which no clock changed anywhere.
  const monday = new Date(2024, 0, 8);
  const minuteOf = (date: Date): number => (date.getTime() - monday.getTime()) / MINUTE_MS;
  try {
    if (isGuesswork(hours, parsed)) return NEVER;
    if (!parsed.isWeekStable()) return BY_CALENDAR;
    const spans = parsed
      .getOpenIntervals(monday, new Date(monday.getTime() + 7 * DAY_MS))
      .filter(([, , isUnsure]) => !isUnsure)
      .map(([from, to]): Span => [minuteOf(from), minuteOf(to)]);
    return JSON.stringify(spans);
  } catch {
    return NEVER;
  }
}

/** The result is quick and never throws. */
export async function compile(schedule: Schedule, hours: string, country: string): Promise<IsOpen> {
  if (schedule !== BY_CALENDAR) {
    const spans = JSON.parse(schedule) as Span[];
    return ({ weekMinute }) => spans.some(([from, to]) => from <= weekMinute && weekMinute < to);
  }

  const parsed = await parse(hours, country);
  return ({ date, weekMinute }) => {
    // The library reads a date in the process's time zone, so it gets one that shows the deployment's wall clock there.
    const wallClock = new Date(`${date}T00:00`);
    wallClock.setHours(0, weekMinute % MINUTES_PER_DAY);
    try {
      return parsed?.getState(wallClock) ?? false;
    } catch {
      return false;
    }
  };
}

import { type CalendarDate, type Instant, MINUTE_MS, SECOND_MS } from '@cpr-alert/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from './i18n';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** To the nearest 10 m, as a phone's position is no better. */
export function formatMetres(metres: number): string {
  const rounded = Math.max(10, Math.round(metres / 10) * 10);
  if (rounded < 1000) return i18n.t('units.metres', { value: rounded });
  return i18n.t('units.kilometres', { value: (metres / 1000).toFixed(metres < 100_000 ? 1 : 0) });
}

/** The month is a word, so that nobody can read the date in the wrong order. */
export function formatCalendarDate(date: CalendarDate): string {
  return format(parseISO(date), 'd MMMM yyyy');
}

export function formatMonth(month: string, pattern: 'MMMMM' | 'MMM yyyy' | 'MMMM yyyy'): string {
  return format(parseISO(month), pattern);
}

export function formatInstant(instant: Instant | string): string {
  return format(new Date(instant), 'd MMM yyyy, HH:mm');
}

export function formatMinuteOfDay(minute: number): string {
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / MINUTE_MS);
  return minutes < 1 ? i18n.t('units.justNow') : i18n.t('units.minutesAgo', { value: minutes });
}

/** Monday is 1. */
export function formatWeekday(weekday: number, pattern: 'EEE' | 'EEEE'): string {
  // 1 January 2024 was a Monday.
  return format(new Date(2024, 0, weekday), pattern);
}

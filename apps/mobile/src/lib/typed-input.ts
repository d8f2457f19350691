import { type CalendarDate, dateSchema, MINUTES_PER_DAY } from '@cpr-alert/core';
import { type Mask } from 'react-native-mask-input';

export type TypedProblem =
  | 'empty'
  | 'dateUnreadable'
  | 'dateShortYear'
  | 'dateMonthFirst'
  | 'dateImpossible'
  | 'timeUnreadable'
  | 'phoneLetters'
  | 'phoneShort';

export type Reading<Value> = { readonly value: Value } | { readonly problem: TypedProblem };

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const FEWEST_PHONE_DIGITS = 6;
/** `05031990`. No date written year first looks like this, as it would have month 19 or 20. */
const BARE_DAY_FIRST = /^(\d\d)(\d\d)((?:19|20)\d\d)$/;
const BARE_YEAR_FIRST = /^(\d{4})(\d\d)(\d\d)$/;
const DIGIT = /\d/;
/** Text copied from a contact card or a web page often carries invisible direction marks. */
const VISIBLE = /[^\p{Cc}\p{Cf}]/u;

/** Lets every visible character through: a fixed pattern would mangle foreign phone numbers and postcodes. */
export const openMask = (text = ''): RegExp[] => Array.from({ length: text.length }, () => VISIBLE);

/** Adds the dashes once eight digits are there. Any earlier, it would garble a date that is typed another way. */
export const dateMask: Mask = (text = '') =>
  BARE_DAY_FIRST.test(text) ? [DIGIT, DIGIT, '-', DIGIT, DIGIT, '-', DIGIT, DIGIT, DIGIT, DIGIT] : openMask(text);

function partsOfDate(text: string): string[] {
  const bare = BARE_DAY_FIRST.exec(text) ?? BARE_YEAR_FIRST.exec(text);
  return bare?.slice(1) ?? text.replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, '$1').match(/\d+|\p{L}+/gu) ?? [];
}

function monthNumber(part: string): number {
  if (DIGIT.test(part)) return Number(part);
  const index = MONTHS.findIndex((name) => part.length >= 3 && name.startsWith(part));
  return index < 0 ? NaN : index + 1;
}

/** Day first, unless a leading four-digit year or a month in words settles the order. */
export function readDate(typed: string): Reading<CalendarDate> {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (text === '') return { problem: 'empty' };
  if (/^\d{6}$/.test(text)) return { problem: 'dateShortYear' };
  const [first, second, third, ...rest] = partsOfDate(text);
  if (!first || !second || !third || rest.length > 0) return { problem: 'dateUnreadable' };

  const isYearFirst = /^\d{4}$/.test(first);
  const [dayPart, monthPart] = isYearFirst ? [third, second] : DIGIT.test(first) ? [first, second] : [second, first];
  const yearPart = isYearFirst ? first : third;
  const [day, month] = [Number(dayPart), monthNumber(monthPart)];
  if (Number.isNaN(day + month + Number(yearPart))) return { problem: 'dateUnreadable' };
  if (yearPart.length < 4) return { problem: 'dateShortYear' };
  if (!isYearFirst && month > 12 && month <= 31 && day <= 12) return { problem: 'dateMonthFirst' };

  const value = [yearPart, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return dateSchema.safeParse(value).success ? { value } : { problem: 'dateImpossible' };
}

/** A stored date as it is typed. */
export function toTypedDate(date: CalendarDate | null | undefined): string {
  return date?.split('-').reverse().join('-') ?? '';
}

/** Minutes since midnight; `24:00` is the end of the day. */
export function readTime(typed: string): Reading<number> {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (text === '') return { problem: 'empty' };
  const match = /^(\d\d?)[:.,h ]?([0-5]\d)? ?(?:([ap])\.?m\.?)?$/.exec(text);
  if (!match) return { problem: 'timeUnreadable' };

  const [, hourPart, minutePart = '0', half] = match;
  const shownHour = Number(hourPart);
  if (half && (shownHour < 1 || shownHour > 12)) return { problem: 'timeUnreadable' };
  const hour = half ? (shownHour % 12) + (half === 'p' ? 12 : 0) : shownHour;
  const value = hour * 60 + Number(minutePart);
  return value <= MINUTES_PER_DAY ? { value } : { problem: 'timeUnreadable' };
}

/** Catches only what is wrong in every country. The server knows the numbering plans, and its own country. */
export function readPhone(typed: string): Reading<string> {
  const value = typed
    .normalize('NFKC')
    .replace(/^\s*tel:/i, '')
    .trim();
  if (value === '') return { problem: 'empty' };
  if (/\p{L}/u.test(value)) return { problem: 'phoneLetters' };
  return (value.match(/\p{Nd}/gu)?.length ?? 0) < FEWEST_PHONE_DIGITS ? { problem: 'phoneShort' } : { value };
}

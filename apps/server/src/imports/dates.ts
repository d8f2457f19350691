import { type CalendarDate, dateSchema } from '@cpr-alert/core';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

const SPELLINGS = ['y-M-d', 'y/M/d', 'd-M-y', 'M-d-y', 'd.M.y', 'd/M/y', 'M/d/y', 'd MMMM y', 'd-MMMM-y', 'MMMM d, y'];
const TIME_OF_DAY = /[ T]\d{1,2}:\d\d.*$/;

/** The one day that the text can mean. Undefined if it is none, or if it would be a guess, as with 01/02/2024. */
export function dateIn(text: string): CalendarDate | undefined {
  const day = text.replace(TIME_OF_DAY, '');
  if (!day) return undefined;
  if (dateSchema.safeParse(day).success) return day;
  const readings = SPELLINGS.map((spelling) => parse(day, spelling, 0))
    .filter((date) => !Number.isNaN(date.getTime()))
    .map((date) => lightFormat(date, 'yyyy-MM-dd'))
    .filter((date) => dateSchema.safeParse(date).success);
  return new Set(readings).size === 1 ? readings[0] : undefined;
}

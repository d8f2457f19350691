import { addYears } from 'date-fns/addYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate } from './time';

export const MINIMUM_AGE = 16;
export const CERTIFICATE_YEARS = 2;

function anniversary(date: CalendarDate, years: number): CalendarDate {
  return lightFormat(addYears(parseISO(date), years), 'yyyy-MM-dd');
}

/** The last day on which a certificate of this date counts. */
export function certificateValidThrough(cprCertDate: CalendarDate): CalendarDate {
  return anniversary(cprCertDate, CERTIFICATE_YEARS);
}

export interface RegistrationProblem {
  readonly field: 'birthDate' | 'cprCertDate';
  readonly code: 'too_young' | 'certificate_in_future' | 'certificate_expired';
}

export function registrationProblems(
  { birthDate, cprCertDate }: { birthDate: CalendarDate; cprCertDate: CalendarDate },
  today: CalendarDate
): RegistrationProblem[] {
  const problems: RegistrationProblem[] = [];
  if (birthDate > today || anniversary(birthDate, MINIMUM_AGE) > today) {
    problems.push({ field: 'birthDate', code: 'too_young' });
  }
  if (cprCertDate > today) {
    problems.push({ field: 'cprCertDate', code: 'certificate_in_future' });
  } else if (certificateValidThrough(cprCertDate) < today) {
    problems.push({ field: 'cprCertDate', code: 'certificate_expired' });
  }
  return problems;
}

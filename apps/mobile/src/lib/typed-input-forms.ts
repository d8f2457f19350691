import {
  addressInputSchema,
  availabilityInputSchema,
  type CalendarDate,
  profileInputSchema,
  type RegistrationProblem,
  registrationProblems,
  SIGN_IN_CODE_LENGTH,
} from '@cpr-alert/core';
import { z } from 'zod';

import { i18n } from './i18n';
import { readDate, type Reading, readPhone, readTime } from './typed-input';

/** A text field whose value is what `read` makes of it. */
function typed<Value>(read: (text: string) => Reading<Value>): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const reading = read(text);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: i18n.t(`input.${reading.problem}`) });
    return z.NEVER;
  });
}

/** The server's own rule for a line of text, in the app's words. */
function line(rule: z.ZodString): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => text.replace(/\s+/g, ' ').trim())
    .refine((text) => text !== '', i18n.t('input.empty'))
    .refine((text) => text.length <= (rule.maxLength ?? Infinity), i18n.t('input.tooLong', { limit: rule.maxLength }))
    .pipe(rule);
}

/** Each date is judged by itself, so that a mistake in one does not hide the other's. */
function registrationDate(field: RegistrationProblem['field'], today: () => CalendarDate): z.ZodType<string, string> {
  return typed(readDate).superRefine((date, context) => {
    for (const problem of registrationProblems({ birthDate: date, cprCertDate: date }, today())) {
      if (problem.field === field)
        context.addIssue({ code: 'custom', message: i18n.t(`profile.problems.${problem.code}`) });
    }
  });
}

type FormOf<Output, Typed extends keyof Output> = z.ZodType<Output, Omit<Output, Typed> & Record<Typed, string>>;

export const phoneForm = z.object({ phone: typed(readPhone) });

export const codeForm = z.object({
  code: z.string().length(SIGN_IN_CODE_LENGTH, i18n.t('signIn.codeLength', { digits: SIGN_IN_CODE_LENGTH })),
});

type ProfileValues = Omit<z.infer<typeof profileInputSchema>, 'consent'> & { consent: boolean };

export function profileForm(today: () => CalendarDate): FormOf<ProfileValues, 'birthDate' | 'cprCertDate'> {
  return z.object({
    firstName: line(profileInputSchema.shape.firstName),
    lastName: line(profileInputSchema.shape.lastName),
    birthDate: registrationDate('birthDate', today),
    cprCertDate: registrationDate('cprCertDate', today),
    consent: z.boolean().refine(Boolean, i18n.t('profile.consentRequired')),
  });
}

const { label, street, postcode, city } = addressInputSchema.shape;
export const addressForm = z.object({
  label: line(label),
  street: line(street),
  postcode: line(postcode),
  city: line(city),
});

export function availabilityForm(
  today: () => CalendarDate
): FormOf<z.infer<typeof availabilityInputSchema>, 'pausedUntil'> {
  return availabilityInputSchema.extend({
    pausedUntil: typed<CalendarDate | null>((text) => (text.trim() === '' ? { value: null } : readDate(text))).refine(
      (date) => date === null || date > today(),
      i18n.t('availability.pausePast')
    ),
  });
}

export const hoursForm = z
  .object({
    weekdays: z.array(z.int()).min(1, i18n.t('availability.exact.noDay')),
    from: typed(readTime),
    until: typed(readTime),
  })
  .refine(({ from, until }) => from !== until, { path: ['until'], error: i18n.t('availability.exact.sameTime') });

import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';

import { HttpError } from '@/http/errors';

/** Judges by length alone: a number from a range that is newer than our library must still be able to sign up. */
export function toE164(typed: string, country: CountryCode): string {
  const number = parsePhoneNumberFromString(typed, country);
  if (number?.isPossible()) return number.number;
  throw new HttpError(422, 'invalid_phone', 'That is not a complete phone number. Check the digits and country code.');
}

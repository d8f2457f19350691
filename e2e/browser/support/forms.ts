import { type AddressInput } from '@cpr-alert/core';

import { type Screen } from './screen';

export async function signIn(app: Screen, number: string, readCode: () => Promise<string>): Promise<void> {
  await app.fill({ 'Phone number': number });
  await app.press('Send code');
  await app.sees(/^Enter the code that we sent to/);
  await app.fill({ Code: await readCode() });
  await app.press('Sign in');
}

/** As a made-up person. The date is typed day first. */
export async function register(app: Screen, certificateDate: string): Promise<void> {
  await app.fill({
    'First name': 'Robin',
    'Last name': 'Example',
    'Date of birth': '17-05-1990',
    'CPR certificate date': certificateDate,
  });
  await app.press('I agree to this use of my location and data', 'checkbox');
  await app.press('Continue');
}

export async function addAddress(app: Screen, { label, street, postcode, city }: AddressInput): Promise<void> {
  await app.press('Add address');
  await app.fill({ Label: label, 'Street and number': street, Postcode: postcode, City: city });
  await app.press('Save');
}

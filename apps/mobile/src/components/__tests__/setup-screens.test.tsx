import { addressAt, newPhone } from '@cpr-alert/testing';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import { screen } from 'expo-router/testing-library';

import { device } from '../../../test/device/state';
import { app, enrol, setUpWorld, signIn, world } from '../../../test/world';
import { fill, happen, openApp, press, see } from './user';

setUpWorld();

const monthsAgo = (months: number) => format(subMonths(new Date(), months), 'd/M/yyyy');

async function register(certified: string) {
  await fill({
    'First name': ' Robin ',
    'Last name': 'Example',
    'Date of birth': '17051990',
    'CPR certificate date': certified,
  });
  await press(/^I agree/, 'checkbox');
  await press('Continue');
}

it('leads a newcomer from sign-in to the Timeline', async () => {
  const phone = newPhone();
  await openApp();
  await fill({ 'Phone number': phone.replace('+316', '06 - ') });
  await press('Send code');
  await fill({ Code: await world.server.lastCode(phone) });
  await press('Sign in');

  await register(monthsAgo(36));
  await see(/certificate is older than 2 years/);
  await see('17 May 1990');
  await fill({ 'CPR certificate date': monthsAgo(3) });
  await press('Continue');

  await press('Add address');
  const { street, postcode, city } = addressAt(800);
  await fill({ Label: 'Home', 'Street and number': street, Postcode: '0000 XX', City: city });
  await press('Save');
  await see(/0000 XX was not found/);
  await fill({ Postcode: postcode.toLowerCase() });
  await press('Save');
  await see(/^Found at/);
  await press('Continue');

  await see(/You get no alarms until/);
  await press('Add exact hours');
  await press('Sunday', 'checkbox');
  await fill({ From: '10pm', Until: '7.30' });
  await press('Add hours');
  await press('Continue');
  await press('Finish');

  await see('No calls yet.');
  expect(app.profile.data).toMatchObject({ firstName: 'Robin', birthDate: '1990-05-17', status: 'active' });
  expect(app.availability.data.blocks).toEqual([
    { weekday: 1, startMinute: 0, endMinute: 450 },
    { weekday: 7, startMinute: 1320, endMinute: 1440 },
  ]);
});

it('makes someone wait after three wrong codes', async () => {
  const phone = newPhone();
  await openApp();
  await fill({ 'Phone number': phone });
  await press('Send code');
  await fill({ Code: (await world.server.lastCode(phone)) === '000000' ? '000001' : '000000' });
  for (let tries = 0; tries < 4 && !screen.queryByText(/Too many wrong codes/); tries++) await press('Sign in');

  expect(screen.getByRole('button', { name: /^Wait \d+ s$/ })).toBeDisabled();
});

it('lets every step after registration be skipped, and says what that means', async () => {
  device.locationGrant = 'denied';
  await openApp();
  await happen(() => signIn(newPhone()));
  await register(monthsAgo(3));
  await press('Skip for now');
  await press('Continue');
  await see('Alerts by SMS/phone only');
  await press('Open system settings');
  await press('Finish');

  await see('No alarms: you are not available now');
  expect(device.openedUrls).toHaveLength(1);
});

it('asks before unsaved changes are lost, but not after a save', async () => {
  await openApp();
  await happen(() => enrol({ availability: { availableNow: false } }));
  await press('Change availability');
  await press('Select all');
  await press('Back');
  await press('Keep editing');
  await press('Save');

  await see(/^Reachable by your location/);
  expect(screen).toHavePathname('/home');
});

it('points an off-duty volunteer to the permissions, and warns there only once one is refused', async () => {
  Object.assign(device, { locationGrant: 'undetermined', notificationGrant: 'undetermined' });
  await openApp();
  await happen(() => enrol({ availability: { availableNow: false } }));
  await see('No alarms: you are not available now');
  await see('Alerts by SMS/phone only');

  await press('Check permissions');
  await see(/^Allow the following/);
  await press('Allow location');
  expect(screen.queryByText(/If you refused/)).toBeNull();
  device.willAllow = false;
  await press('Allow notifications');
  await see(/If you refused/);
});

import { addressAt, away, SCENE_ADDRESS } from '@cpr-alert/testing';
import { expect } from 'vitest';

import { test } from './support/fixtures';
import { addAddress, register } from './support/forms';
import { MY_NUMBER, SECONDS_BETWEEN_CODES } from './support/world';

test('check 1: a CPR certificate of 3 years ago is rejected', async ({ world }) => {
  const app = await world.openApp();
  await world.signIn(app);

  await register(app, '11-03-2023');
  await app.sees('Your CPR certificate is older than 2 years. Renew it, then enter the new date.');

  await app.page.reload();
  await app.sees('Registration');
  await register(app, '11-03-2024');
  await app.sees('No addresses yet');
});

test('check 2: an address that cannot be geocoded shows an error and is not saved', async ({ world, server }) => {
  const app = await world.signedIn();
  await app.press('More', 'tab');
  await app.press('Addresses');

  await addAddress(app, { label: 'Home', street: 'Nowhere Lane 1', postcode: '1234 XX', city: 'Teststad' });
  await app.sees(app.page.getByRole('alert').filter({ hasText: /postcode/i }));
  expect(await app.page.getByRole('textbox', { name: 'Street and number' }).inputValue()).toBe('Nowhere Lane 1');

  await app.press('Back');
  await app.press('Discard changes');
  await app.sees('No addresses yet');
  await world.pass(SECONDS_BETWEEN_CODES);
  const elsewhere = await server.signIn(MY_NUMBER);
  expect(await elsewhere.call('GET', '/addresses')).toEqual([]);
});

test('check 3: a volunteer 1500 m away gets a full-screen alarm that says 1.5 km', async ({ world, server }) => {
  const app = await world.onDutyAt(1500);

  const alarm = await server.raise();

  await app.sees('Cardiac arrest nearby', 'Give CPR', '1.5 km away', SCENE_ADDRESS);
  await app.sees(app.button('Accept'), app.button('Decline'), app.page.getByRole('link', { name: 'Walking route' }));
  await app.sees(app.page.getByRole('timer').filter({ hasText: /2:00|1:\d\d/ }));
  await app.doesNotSee(app.page.getByRole('tab'));
  expect(await world.myRow(alarm)).toMatchObject({ channel: 'push', distanceM: 1500 });
});

test('check 4: a volunteer 2500 m away gets no alarm, even with a home nearby', async ({ world, server }) => {
  const app = await world.onDutyAt(2500, { addresses: [addressAt(800)] });

  const alarm = await server.raise();
  await world.pass(90);

  expect(alarm.recipients).toEqual([]);
  expect(await world.sentTo()).toEqual([]);
  await app.sees('No calls yet.');

  // The phone was listening: an alarm within range rings, and is its only call.
  const { lat, lng } = away(3000);
  await server.raise({ victimLat: lat, victimLng: lng });
  await app.sees('500 m away');
  await app.press('Decline');
  await app.sees('Declined');
  expect(await app.text(/^Give CPR/).allInnerTexts()).toEqual(['Give CPR · 500 m']);
});

test('check 5: without location, a home 800 m away gets an SMS, and a call after 60 s', async ({ world, server }) => {
  const app = await world.signedIn({ addresses: [addressAt(800)] });
  await app.sees('Alerts by SMS/phone only');

  await server.raise();
  await expect.poll(() => server.command.stdout).toContain(`SMS to ${MY_NUMBER}: CPR ALARM: cardiac arrest 800 m`);

  await world.pass(59);
  expect(await world.sentTo()).toEqual(['sms alarm']);
  await app.sees('Cardiac arrest nearby', '800 m away');

  await world.pass(1);
  expect(await world.sentTo()).toEqual(['sms alarm', 'voice alarm']);
  await expect.poll(() => server.command.stdout).toContain(`Voice call to ${MY_NUMBER}:`);
});

test('check 6: when 3 of 5 accept, the other 2 are cancelled by the system', async ({ world, server }) => {
  const [fourth, ...nearest] = await world.othersAt(1200, 200, 400, 600);
  const app = await world.onDutyAt(1500);
  const alarm = await server.raise({ requiredCpr: 3 });
  expect(alarm.counts.alerted).toBe(5);
  await app.sees('Cardiac arrest nearby');

  for (const volunteer of nearest) await volunteer.answer(alarm, 'accept');

  await app.sees('Alarm cancelled', 'Enough volunteers are on their way, so you need not go. Thank you.');
  await app.doesNotSee(SCENE_ADDRESS);
  await app.press('Back to Timeline');
  await app.sees('cancelled by system');
  expect(await world.sentTo()).toEqual(['push alarm', 'push cancel']);
  expect(await world.sentTo(fourth!.phone)).toEqual(['push alarm', 'push cancel']);
  expect(await fourth!.timeline()).toMatchObject([{ response: 'cancelled_by_system' }]);
});

test('check 7: an alarm left alone for 120 s expires and shows as "Missed"', async ({ world, server }) => {
  const app = await world.onDutyAt(1500);
  const alarm = await server.raise();
  await app.sees('Cardiac arrest nearby');

  await world.pass(119);
  expect(await world.myRow(alarm)).toMatchObject({ response: 'none' });
  await world.pass(1);

  await app.sees('Missed', 'Give CPR · 1.5 km');
  await app.doesNotSee(app.button('Accept'));
  expect(await world.myRow(alarm)).toMatchObject({ response: 'expired' });
});

test('check 8: "Cancel my response" alerts the next eligible volunteer', async ({ world, server }) => {
  const app = await world.onDutyAt(300);
  const alarm = await server.raise({ requiredCpr: 1 });
  await app.press('Accept');
  await app.sees('You are on your way', 'The control room knows');
  const [next] = await world.othersAt(900);
  expect(await world.sentTo(next!.phone)).toEqual([]);

  await app.press('Cancel my response');

  await app.sees('Withdrawn');
  expect(await world.sentTo(next!.phone)).toEqual(['push alarm']);
  expect(await server.report(alarm)).toMatchObject({
    state: 'open',
    recipients: [{ response: 'withdrawn' }, { volunteerId: next!.id, response: 'none' }],
  });
});

test('check 9: in airplane mode the passport and the dated AED list still open', async ({ world, server, phone }) => {
  const { lat, lng } = away(700);
  await server.importText('aeds', 'aeds.csv', `lat,lng,locationDescription,openingHours\n${lat},${lng},Library,24/7`);
  const app = await world.onDutyAt(500, { profile: { firstName: 'Robin', lastName: 'Example' } });
  await app.press('AEDs', 'tab');
  await app.sees('Library');
  await app.press('Timeline', 'tab');

  await phone.setAirplaneMode(true);
  await world.pass(3 * 3600);

  await app.press('Passport', 'tab');
  await app.sees('No network connection', 'Robin Example', 'Valid', world.me.volunteerCode);
  await app.sees('Show this code. The QR code needs a connection.');
  await app.press('AEDs', 'tab');
  await app.sees('Library', '200 m', /^Last updated 11 Mar 2026, 10:0\d$/);
});

test('check 10: outside every block, with "Available now" off, no alarm comes', async ({ world, server }) => {
  const app = await world.onDutyAt(500, { addresses: [addressAt(800)] });
  await app.press('More', 'tab');
  await app.press('Availability');
  await app.press('Available now', 'switch');
  await app.press(/^Wednesday afternoon/, 'checkbox');
  await app.press('Save');
  await app.press('Timeline', 'tab');
  await app.sees('No alarms: you are not available now');

  const inTheMorning = await server.raise();
  await world.pass(90);

  expect(inTheMorning.recipients).toEqual([]);
  expect(inTheMorning.leftOut).toMatchObject({ off_duty: 1 });
  expect(await world.sentTo()).toEqual([]);
  await app.sees('No calls yet.');

  // Inside the block the same alarm rings, and is the phone's only call.
  await world.pass(3 * 3600);
  await app.sees(/^Reachable by your location/);
  await server.raise();
  await app.press('Decline');
  await app.sees('Declined');
  expect(await app.text(/^Give CPR/).allInnerTexts()).toEqual(['Give CPR · 500 m']);
});

test('check 11: the Timeline of an empty account says "No calls yet."', async ({ world }) => {
  const app = await world.openApp();
  await world.signIn(app);
  await register(app, '01-02-2026');
  await app.press('Skip for now');
  await app.press('Continue');
  await app.press('Finish');

  await app.sees(app.page.getByRole('tab', { name: 'Timeline', selected: true }), 'No calls yet.');
});

test('check 12: after deleting the account, the same number registers afresh', async ({ world, server }) => {
  const app = await world.onDutyAt(500, { addresses: [addressAt(800)] });
  await app.press('More', 'tab');

  await app.press('Delete account');
  await app.press('Delete for good');

  await app.sees(app.button('Send code'));
  expect((await server.raise()).recipients).toEqual([]);
  await world.signIn(app);
  await app.sees('Registration');
  expect(await app.page.getByRole('textbox', { name: 'First name' }).inputValue()).toBe('');
  await register(app, '01-02-2026');
  await app.sees('No addresses yet');
});

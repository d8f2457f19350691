import { addressAt, away } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { newStore } from '@/__tests__/harness/store';
import { startStory } from '@/__tests__/harness/story';

test('a lone volunteer at 1,990 m is alerted, and never one at 2,010 m', async () => {
  const story = await startStory();
  const [inside] = await story.volunteersAt(1990, 2010, 2000.4);
  await story.raise();
  await story.expectSent({ 'push alarm': [inside] });
});

test('each is reached by where we know them to be, nearest first', async () => {
  const story = await startStory();
  const atWork = await story.volunteer({ addresses: [addressAt(3000), addressAt(700), addressAt(900)] });
  const silenced = await story.volunteer({ fix: away(600), device: { notificationsAllowed: false } });
  const deviceless = await story.volunteer({ fix: away(500), device: null });
  const outWalking = await story.volunteer({ fix: away(400), addresses: [addressAt(100)] });
  await story.volunteer({ fix: away(30_000), addresses: [addressAt(50)] });
  await story.volunteer({ addresses: [addressAt(2010)] });

  const { recipients } = await story.raise();

  expect(recipients).toMatchObject([
    { volunteerId: outWalking.id, channel: 'push', locatedBy: 'fix', distanceM: 400 },
    { volunteerId: deviceless.id, channel: 'sms', locatedBy: 'fix', distanceM: 500 },
    { volunteerId: silenced.id, channel: 'sms', locatedBy: 'fix', distanceM: 600 },
    { volunteerId: atWork.id, channel: 'sms', locatedBy: 'address', distanceM: 700 },
  ]);
  const sent = await story.expectSent({ 'push alarm': [outWalking], 'sms alarm': [deviceless, silenced, atWork] });
  expect(sent.map(({ phone }) => phone)).toEqual([outWalking, deviceless, silenced, atWork].map(({ phone }) => phone));
});

test('a fix stops counting at exactly ten minutes, and the address takes over', async () => {
  const story = await startStory();
  const traveller = await story.volunteer({ fix: away(30_000), addresses: [addressAt(300)] });

  await story.advance(599.999);
  expect((await story.raise()).recipients).toEqual([]);
  await story.advance(0.001);
  await story.raise();
  await story.expectSent({ 'sms alarm': [traveller] });
});

test('the report counts those in range who were left out, by reason', async () => {
  const story = await startStory();
  const addresses = [addressAt(200)];
  const busy = await story.volunteer({ addresses });
  const earlier = await story.raise();
  await story.expectSent({ 'sms alarm': [busy] });
  await (await story.signIn()).call('POST', '/addresses', addressAt(200));
  await story.volunteer({ addresses, availability: { pausedUntil: '2027-02-01' } });
  await story.volunteer({ addresses, availability: { availableNow: false } });
  await story.volunteer({ addresses: [addressAt(2500)], availability: { availableNow: false } });
  await busy.answer(earlier, 'accept');

  expect((await story.raise()).leftOut).toEqual({ not_registered: 1, paused: 1, off_duty: 1, busy: 1 });
});

test('an expired certificate stops alarms, and a new date restores them at once', async () => {
  const story = await startStory();
  const volunteer = await story.volunteer({ profile: { cprCertDate: '2025-01-06' }, addresses: [addressAt(200)] });
  await story.setClock('2027-01-06T23:00:00Z');

  expect(await volunteer.call('GET', '/profile')).toMatchObject({ status: 'expired' });
  expect((await story.raise()).leftOut).toEqual({ certificate_expired: 1 });

  await volunteer.call('PUT', '/profile', story.profile({ cprCertDate: '2027-01-07' }));
  await story.raise();
  await story.expectSent({ 'sms alarm': [volunteer] });
});

test.each([
  ['spring', '2027-03-28', 2],
  ['autumn', '2027-10-31', 1],
])('an 08:30-17:30 block holds on the day of the %s clock change', async (_, day, utcOffset) => {
  const story = await startStory({ now: `${day}T00:00:00Z` });
  const blocks = [{ weekday: 7, startMinute: 510, endMinute: 1050 }];
  await story.volunteer({ availability: { availableNow: false, blocks }, addresses: [addressAt(200)] });

  const alerted = [];
  for (const wallClock of ['08:29:59', '08:30:00', '17:29:59', '17:30:00']) {
    await story.setClock(`${day}T${wallClock}+0${utcOffset}:00`);
    alerted.push((await story.raise()).counts.alerted);
  }

  expect(alerted).toEqual([0, 1, 1, 0]);
  await story.takeMessages();
});

test('a paused volunteer gets nothing on any channel, also after a restart', async () => {
  const { settings } = await newStore();
  const story = await startStory({ settings });
  const volunteer = await story.volunteer({ fix: away(100), addresses: [addressAt(100)] });
  const running = await story.raise();
  await story.expectSent({ 'push alarm': [volunteer] });

  await volunteer.setAvailability({ pausedUntil: '2027-01-07' });
  await story.advance(100);
  await story.end(running);
  await story.finish();

  const restarted = await startStory({ settings, now: '2027-01-06T11:02:00Z' });
  expect(await restarted.raise()).toMatchObject({ recipients: [], leftOut: { paused: 1 } });
  await restarted.setClock('2027-01-06T23:00:00Z');
  await restarted.raise();
  await restarted.expectSent({ 'sms alarm': [volunteer] });
});

test('a closed AED is never assigned, however well it lies', async () => {
  const story = await startStory();
  await story.placeAeds(
    { ...away(900), locationDescription: 'Shop', openingHours: 'Mo-Fr 13:00-18:00' },
    { ...away(1100), locationDescription: 'Station' }
  );
  const [nearest, fetcher] = await story.volunteersAt(100, 1000);

  const alarm = await story.raise({ requiredCpr: 1 });

  await story.expectSent({ 'push alarm': [nearest, fetcher] });
  const call = await fetcher.open(alarm);
  expect(call).toMatchObject({ task: 'aed', aed: { locationDescription: 'Station', id: alarm.recipients[1].aedId } });
  expect(call.route).toEqual([away(1000), away(1100), { lat: call.victimLat, lng: call.victimLng }]);
});

import { addressAt, away } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { startStory } from './harness/story';

test('1: a certificate of three years ago is rejected with a message about it', async () => {
  const story = await startStory();
  const newcomer = await story.signIn();

  const reply = await newcomer.request('PUT', '/profile', story.profile({ cprCertDate: '2024-01-06' }));

  expect(reply).toMatchObject({
    status: 422,
    data: { error: 'certificate_expired', message: expect.stringContaining('certificate') },
  });
  expect(await newcomer.call('GET', '/profile')).toMatchObject({ status: 'pending', firstName: null });
});

test('2: an address that cannot be geocoded is refused, and nothing is saved', async () => {
  const story = await startStory();
  const volunteer = await story.volunteer();

  const reply = await volunteer.request('POST', '/addresses', { ...addressAt(100), postcode: '0000 XX' });

  expect(reply).toMatchObject({ status: 422, data: { error: 'unknown_postcode' } });
  expect(await volunteer.call('GET', '/addresses')).toEqual([]);
});

test('3: a volunteer 1500 m away gets a push, and sees the distance and address', async () => {
  const story = await startStory();
  const [volunteer] = await story.volunteersAt(1500);

  const alarm = await story.raise();

  await story.expectSent({ 'push alarm': [volunteer] });
  expect(await volunteer.pushes()).toMatchObject([
    { kind: 'alarm', alarmId: alarm.id, round: 1, expiresAt: '2027-01-06T11:02:00.000Z' },
  ]);
  expect(await volunteer.open(alarm)).toMatchObject({
    distanceM: 1500,
    task: 'cpr',
    victimAddressText: 'Testplein 1, Teststad',
  });
});

test('4: a volunteer 2500 m away gets nothing', async () => {
  const story = await startStory();
  const [volunteer] = await story.volunteersAt(2500);

  expect(await story.raise()).toMatchObject({ state: 'open', counts: { alerted: 0 }, recipients: [] });

  await story.advance(45 * 60);
  expect(await volunteer.timeline()).toEqual([]);
});

test('5: without location, a home 800 m away means an SMS, and a call after 60 s', async () => {
  const story = await startStory();
  const volunteer = await story.volunteer({ device: { locationMode: 'none' }, addresses: [addressAt(800)] });

  const alarm = await story.raise();
  const [sms] = await story.expectSent({ 'sms alarm': [volunteer] });
  expect(sms.text).toContain('800 m');

  await story.advance(59);
  await story.expectSent({});
  await story.advance(1);
  await story.expectSent({ 'voice alarm': [volunteer] });
  await story.advance(600);
  expect((await story.report(alarm)).recipients).toMatchObject([{ channel: 'voice', distanceM: 800 }]);
});

test('6: when three of five accept, the other two are cancelled', async () => {
  const story = await startStory();
  const five = await story.volunteersAt(100, 200, 300, 400, 500);
  const alarm = await story.raise();
  await story.expectSent({ 'push alarm': five });

  for (const volunteer of five.slice(0, 3)) await volunteer.answer(alarm, 'accept');

  await story.expectSent({ 'push cancel': five.slice(3) });
  expect(await story.report(alarm)).toMatchObject({
    state: 'filled',
    counts: { alerted: 5, acceptedCpr: 3, acceptedAed: 0 },
  });
  expect(await five[4].pushes()).toMatchObject([{ kind: 'cancel' }]);
  expect(await five[4].timeline()).toMatchObject([{ response: 'cancelled_by_system', canAccept: false }]);
});

test('7: an offer with no answer for 120 s expires', async () => {
  const story = await startStory();
  const [volunteer] = await story.volunteersAt(500);
  const alarm = await story.raise();
  await story.expectSent({ 'push alarm': [volunteer] });
  await volunteer.showPushes();

  await story.advance(119);
  expect((await volunteer.open(alarm)).response).toBe('none');
  await story.advance(1);
  expect(await volunteer.timeline()).toMatchObject([{ response: 'expired' }]);
});

test('8: a withdrawal alerts the next eligible volunteers', async () => {
  const story = await startStory();
  const [leaver, next] = await story.volunteersAt(100, 900);
  const alarm = await story.raise({ requiredCpr: 1 });
  await story.expectSent({ 'push alarm': [leaver, next] });
  await leaver.answer(alarm, 'accept');
  await story.expectSent({ 'push cancel': [next] });
  const passerBy = await story.volunteer({ fix: away(1200) });

  await leaver.answer(alarm, 'withdraw');

  await story.expectSent({ 'push alarm': [next, passerBy] });
  expect(await next.pushes()).toMatchObject([{ kind: 'alarm', round: 2 }]);
  expect((await story.report(alarm)).state).toBe('open');
});

test('10: outside every block, with "Available now" off, there is no alarm', async () => {
  const story = await startStory();
  const volunteer = await story.volunteer({ fix: away(100), addresses: [addressAt(100)] });
  await volunteer.setAvailability({ availableNow: false, blocks: [{ weekday: 3, startMinute: 0, endMinute: 720 }] });

  expect(await story.raise()).toMatchObject({ recipients: [], leftOut: { off_duty: 1 } });
});

import { type PushReply } from '@cpr-alert/core';
import { addressAt, away } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { newStore } from '@/__tests__/harness/store';
import { startStory } from '@/__tests__/harness/story';

test('a held poll is answered by the alarm', async () => {
  const story = await startStory();
  const [volunteer] = await story.volunteersAt(100);
  const held = volunteer.pushes(50);
  expect(await volunteer.pushes()).toEqual([]);

  const alarm = await story.raise();

  expect(await held).toMatchObject([{ alarmId: alarm.id }]);
  await story.expectSent({ 'push alarm': [volunteer] });
});

test('an unacknowledged push is followed by an SMS at 20 s and a call at 80 s, within the same window', async () => {
  const story = await startStory();
  const [silent, reached] = await story.volunteersAt(100, 200);
  const alarm = await story.raise();
  await story.expectSent({ 'push alarm': [silent, reached] });
  await reached.showPushes();
  await reached.call('POST', '/push/ack', { ids: (await silent.pushes()).map(({ id }) => id) });

  await story.advance(19);
  await story.expectSent({});
  await story.advance(1);
  await story.expectSent({ 'sms alarm': [silent] });
  await story.advance(59);
  await story.expectSent({});
  await story.advance(1);
  await story.expectSent({ 'voice alarm': [silent] });
  await story.advance(40);

  expect((await story.report(alarm)).recipients).toMatchObject([
    { channel: 'voice', response: 'expired' },
    { channel: 'push', response: 'expired' },
  ]);
  expect(await silent.pushes()).toEqual([]);
});

test('a push stays listed, also across a restart, until it is acknowledged', async () => {
  const { settings } = await newStore();
  const story = await startStory({ settings });
  const [volunteer] = await story.volunteersAt(100);
  await story.raise();
  await story.expectSent({ 'push alarm': [volunteer] });
  const [push] = await volunteer.pushes();
  await story.finish();

  const phone = volunteer.at((await startStory({ settings })).url);
  expect((await phone.call<PushReply>('GET', `/push?waitS=0&after=${push.id}`)).messages).toEqual([]);
  expect(await phone.showPushes()).toEqual([push]);
  expect(await phone.pushes()).toEqual([]);
});

test('after sign-out the phone gets no push, and its next user only their own alarms', async () => {
  const story = await startStory();
  const device = { pushToken: 'one-phone' };
  const former = await story.volunteer({ device, fix: away(100), addresses: [addressAt(300)] });
  const held = former.request('GET', '/push?waitS=50');
  await former.call('POST', '/auth/sign-out');
  const next = await story.volunteer({ device, fix: away(9000) });

  await story.raise();

  await story.expectSent({ 'sms alarm': [former] });
  expect([await next.pushes(), await next.timeline()]).toEqual([[], []]);
  story.server.services.longPolls.endAll();
  expect((await held).status).toBe(401);
});

test('a poll held by a phone that was replaced does not get the alarm', async () => {
  const story = await startStory();
  const oldPhone = await story.volunteer();
  const held = oldPhone.request('GET', '/push?waitS=50');
  await story.advance(30);
  const newPhone = await story.volunteer({ phone: oldPhone.phone, fix: away(100) });

  await story.raise();

  await story.expectSent({ 'push alarm': [newPhone] });
  expect(await held).toMatchObject({ status: 401, data: { error: 'signed_in_elsewhere' } });
});

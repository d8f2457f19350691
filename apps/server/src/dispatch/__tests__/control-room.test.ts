import { addressAt } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';

test('repeating an incident alerts nobody twice, and changing it is refused', async () => {
  const story = await startStory();
  const [volunteer] = await story.volunteersAt(100);
  const incident = story.incident();
  const post = (changes = {}) =>
    story.controlRoom.request<{ id: string }>('POST', '/dispatch/alarms', { ...incident, ...changes });

  const [first, second] = await Promise.all([post(), post({ requiredCpr: 3 })]);

  expect([first.status, second.status].sort()).toEqual([200, 201]);
  expect(second.data.id).toBe(first.data.id);
  expect(await post({ victimLat: 52.2 })).toMatchObject({
    status: 409,
    data: { error: 'incident_differs', id: first.data.id, message: expect.stringContaining('victimLat') },
  });
  await story.expectSent({ 'push alarm': [volunteer] });
});

test('ending tells everyone, on their own channels and with the reason', async () => {
  const story = await startStory();
  const [byPush, signedOut, byBoth, pending] = await story.volunteersAt(100, 150, 200, 300);
  const bySms = await story.volunteer({ addresses: [addressAt(400)] });
  const alarm = await story.raise({ requiredCpr: 9 });
  await story.expectSent({ 'push alarm': [byPush, signedOut, byBoth, pending], 'sms alarm': [bySms] });
  for (const volunteer of [byPush, signedOut, bySms]) await volunteer.answer(alarm, 'accept');
  await pending.showPushes();
  await story.advance(20);
  await story.expectSent({ 'sms alarm': [byBoth] });
  await byBoth.answer(alarm, 'accept');
  await signedOut.call('POST', '/auth/sign-out');

  await story.end(alarm, 'unsafe_scene');

  const sent = await story.expectSent({
    'push close': [byPush, byBoth],
    'sms close': [signedOut, byBoth, bySms],
    'push cancel': [pending],
  });
  expect(sent.filter(({ text }) => !text.includes('The scene is unsafe'))).toEqual([]);
  expect(await byPush.open(alarm)).toMatchObject({ state: 'closed', closeReason: 'unsafe_scene' });
  await story.advance(3600);
});

test('correcting a location frees the volunteers for the new alarm', async () => {
  const story = await startStory();
  const [volunteer] = await story.volunteersAt(100);
  const wrong = await story.raise();
  await story.expectSent({ 'push alarm': [volunteer] });
  await volunteer.answer(wrong, 'accept');

  await story.end(wrong, 'location_corrected');
  await story.raise({ victimLng: 5.11 });

  await story.expectSent({ 'push close': [volunteer], 'push alarm': [volunteer] });
});

test('the address text reaches the volunteer unchanged', async () => {
  const story = await startStory();
  const [volunteer] = await story.volunteersAt(100);
  const victimAddressText = ` Café "De Hoek" <2e etage>\n'); drop table alarms; -- 🫀 `;

  const alarm = await story.raise({ victimAddressText });

  await story.expectSent({ 'push alarm': [volunteer] });
  expect((await volunteer.open(alarm)).victimAddressText).toBe(victimAddressText);
});

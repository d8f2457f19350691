import { type Address } from '@cpr-alert/core';
import { addressAt, away } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';

test('registration needs consent and the age of 16, and leaves the volunteer without availability', async () => {
  const story = await startStory();
  const newcomer = await story.signIn();
  const register = (changes: object) => newcomer.request('PUT', '/profile', { ...story.profile(), ...changes });

  expect(await register({ consent: false })).toMatchObject({
    status: 400,
    data: { message: expect.stringContaining('Consent') },
  });
  expect(await register({ birthDate: '2011-01-07' })).toMatchObject({ status: 422, data: { error: 'too_young' } });
  expect(await register({ firstName: ' Zoë ' })).toMatchObject({
    status: 200,
    data: { firstName: 'Zoë', status: 'active' },
  });
  expect(await newcomer.call('GET', '/availability')).toEqual({
    blocks: [],
    availableNow: false,
    pausedUntil: null,
    timeZone: 'Europe/Amsterdam',
  });
});

test('a block that does not start before it ends is refused, with the way out', async () => {
  const volunteer = await (await startStory()).volunteer();
  const night = { availableNow: false, pausedUntil: null, blocks: [{ weekday: 1, startMinute: 1320, endMinute: 360 }] };
  expect(await volunteer.request('PUT', '/availability', night)).toMatchObject({
    status: 400,
    data: { message: expect.stringContaining('a night is two blocks') },
  });
});

test('there is room for three addresses, however quickly a fourth is sent', async () => {
  const volunteer = await (await startStory()).volunteer();
  const replies = await Promise.all(
    [10, 20, 30, 40].map((metres) => volunteer.request('POST', '/addresses', addressAt(metres)))
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 422]);
});

test("a changed or deleted address counts in the next alarm, and nobody can touch another's", async () => {
  const story = await startStory();
  const [owner, other] = [await story.volunteer({ addresses: [addressAt(3000)] }), await story.volunteer()];
  const [{ id }] = await owner.call<Address[]>('GET', '/addresses');

  expect((await other.request('PUT', `/addresses/${id}`, addressAt(100))).status).toBe(404);
  expect((await other.request('DELETE', `/addresses/${id}`)).status).toBe(404);
  expect(await owner.call('PUT', `/addresses/${id}`, addressAt(500))).toMatchObject({
    id,
    place: expect.stringContaining('Teststad'),
  });
  await story.raise();
  await story.expectSent({ 'sms alarm': [owner] });

  await owner.call('DELETE', `/addresses/${id}`);
  expect((await story.raise()).recipients).toEqual([]);
});

test('deleting an account withdraws first, then leaves rows that lead nowhere', async () => {
  const story = await startStory();
  const [leaver, next] = await story.volunteersAt(100, 900);
  const earlier = await story.raise();
  await story.expectSent({ 'push alarm': [leaver, next] });
  await story.end(earlier);
  await story.expectSent({ 'push cancel': [leaver, next] });
  const live = await story.raise({ requiredCpr: 1 });
  await story.expectSent({ 'push alarm': [leaver, next] });
  await leaver.answer(live, 'accept');
  await story.expectSent({ 'push cancel': [next] });

  await leaver.call('DELETE', '/account');

  await story.expectSent({ 'push alarm': [next] });
  const [first, second] = [(await story.report(earlier)).recipients[0], (await story.report(live)).recipients[0]];
  expect(second).toMatchObject({ distanceM: 250, response: 'withdrawn' });
  expect(new Set([leaver.id, first.volunteerId, second.volunteerId]).size).toBe(3);
  expect((await leaver.request('GET', '/profile')).status).toBe(401);

  const again = await story.signIn(leaver.phone);
  expect(await again.call('GET', '/profile')).toMatchObject({ status: 'pending' });
  expect(await again.timeline()).toEqual([]);
});

test('deleting an account with an offer running stops its follow-ups', async () => {
  const story = await startStory();
  const volunteer = await story.volunteer({ fix: away(100) });
  const alarm = await story.raise();
  await story.expectSent({ 'push alarm': [volunteer] });

  await volunteer.call('DELETE', '/account');
  await story.advance(3600);

  expect((await story.report(alarm)).recipients).toMatchObject([{ response: 'declined' }]);
});

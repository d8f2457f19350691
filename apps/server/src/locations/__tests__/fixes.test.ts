import { addressAt, away } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { startStory, type Story } from '@/__tests__/harness/story';

const storedFixes = (story: Story) =>
  story.server.services.db.selectFrom('roster').select('fixLat').where('fixAt', 'is not', null).execute();

async function whereIsEveryone(story: Story) {
  const { recipients } = await story.raise();
  await story.takeMessages();
  return recipients.map(({ locatedBy, distanceM }) => `${locatedBy} at ${distanceM} m`);
}

test('an older fix never replaces a newer one, even in the same group', async () => {
  const story = await startStory();
  const volunteer = await story.volunteer();
  const agedBy = (seconds: number) =>
    volunteer.moveTo(away(100 + seconds), { at: new Date(story.now() - seconds * 1000).toISOString() });

  await Promise.all([30, 20, 10, 40, 50].map(agedBy));

  expect(await agedBy(11)).toEqual({ stored: false, reason: 'superseded' });
  expect(await whereIsEveryone(story)).toEqual(['fix at 110 m']);
});

test('a fix dated in the future neither stays fresh nor blocks the next', async () => {
  const story = await startStory();
  const [wrongClock, recovers] = [await story.volunteer({ addresses: [addressAt(900)] }), await story.volunteer()];
  for (const volunteer of [wrongClock, recovers]) await volunteer.moveTo(away(100), { at: '2030-01-01T00:00:00Z' });

  await story.advance(600);
  await recovers.moveTo(away(200));

  expect(await whereIsEveryone(story)).toEqual(['fix at 200 m', 'address at 900 m']);
});

test('a fix with 3 km accuracy is dropped, and the address is used', async () => {
  const story = await startStory();
  const volunteer = await story.volunteer({ addresses: [addressAt(900)] });

  expect(await volunteer.moveTo(away(5000), { accuracyM: 3000 })).toEqual({ stored: false, reason: 'inaccurate' });
  expect(await whereIsEveryone(story)).toEqual(['address at 900 m']);
  expect(await volunteer.moveTo(away(5000), { accuracyM: 500 })).toEqual({ stored: true });
});

test.each([
  ['paused', { availability: { pausedUntil: '2027-02-01' } }, 'unavailable'],
  ['off duty', { availability: { availableNow: false } }, 'unavailable'],
  ['without location permission', { device: { locationMode: 'none' as const } }, 'location_off'],
])('nothing is stored for a volunteer who is %s', async (_, plan, reason) => {
  const story = await startStory();
  const volunteer = await story.volunteer(plan);
  expect(await volunteer.moveTo(away(100))).toEqual({ stored: false, reason });
  expect(await storedFixes(story)).toEqual([]);
});

test('a fix is erased with the permission, on sign-out, by a new phone, and within an hour of going stale', async () => {
  const story = await startStory();
  const [withdraws, signsOut, changesPhone, lapses] = await story.volunteersAt(100, 200, 300, 400);
  await lapses.setDevice({ pushToken: 'renewed' });

  await withdraws.setDevice({ locationMode: 'none' });
  await signsOut.call('POST', '/auth/sign-out');
  await story.advance(30);
  await (await story.signIn(changesPhone.phone)).setDevice();

  expect(await storedFixes(story)).toEqual([{ fixLat: away(400).lat }]);
  await story.advance(3600);
  expect(await storedFixes(story)).toEqual([]);
});

test('a post that races with sign-out leaves no fix behind', async () => {
  const story = await startStory();
  const [volunteer] = await story.volunteersAt(100);
  await Promise.allSettled([
    volunteer.moveTo(away(200)),
    volunteer.call('POST', '/auth/sign-out'),
    volunteer.moveTo(away(300)),
  ]);
  expect(await storedFixes(story)).toEqual([]);
});

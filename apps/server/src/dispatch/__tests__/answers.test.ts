import { away } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';

/** An alarm that everyone's phone has shown, so that no SMS follows. */
async function alarmFor<const Distances extends number[]>(distances: Distances, needs = {}, aedsAt: number[] = []) {
  const story = await startStory({ town: false });
  await story.placeAeds(...aedsAt.map((metres) => away(metres)));
  const volunteers = await story.volunteersAt(...distances);
  const alarm = await story.raise(needs);
  await story.expectSent({ 'push alarm': volunteers });
  for (const volunteer of volunteers) await volunteer.showPushes();
  return { story, alarm, volunteers };
}

test('a repeated answer changes nothing, and any other move gets 409 with how things stand', async () => {
  const { story, alarm, volunteers } = await alarmFor([100]);
  const [volunteer] = volunteers;

  expect(await volunteer.tryAnswer(alarm, 'arrive')).toMatchObject({
    status: 409,
    data: { error: 'answer_refused', response: 'none' },
  });
  await volunteer.answer(alarm, 'accept');
  const { respondedAt, arrivedAt } = await volunteer.answer(alarm, 'arrive');
  await story.advance(30);

  expect(await volunteer.answer(alarm, 'accept')).toMatchObject({ respondedAt, arrivedAt });
  expect(await volunteer.answer(alarm, 'arrive')).toMatchObject({ respondedAt, arrivedAt });
  expect(await volunteer.tryAnswer(alarm, 'decline')).toMatchObject({ status: 409, data: { response: 'accepted' } });
  expect((await story.report(alarm)).counts).toEqual({ alerted: 1, acceptedCpr: 1, acceptedAed: 0, arrived: 1 });
});

test('of accepts that race, exactly as many count as are needed', async () => {
  const { story, alarm, volunteers } = await alarmFor([500, 500, 500, 500, 500, 500, 500, 500]);

  const replies = await Promise.all(volunteers.map((volunteer) => volunteer.tryAnswer(alarm, 'accept')));

  expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);
  await story.expectSent({ 'push cancel': volunteers.filter((_, index) => replies[index].status === 409) });
});

test('a volunteer offered two alarms can accept only one', async () => {
  const { story, alarm, volunteers } = await alarmFor([100]);
  const [volunteer] = volunteers;
  const other = await story.raise();
  await story.expectSent({ 'push alarm': [volunteer] });

  const replies = await Promise.all([volunteer.tryAnswer(alarm, 'accept'), volunteer.tryAnswer(other, 'accept')]);

  expect(replies.map(({ status, data }) => [status, data.cancelReason]).sort()).toEqual([
    [200, null],
    [409, 'accepted_other_alarm'],
  ]);
  await story.expectSent({ 'push cancel': [volunteer] });
});

test('the database itself refuses a second accepted alarm', async () => {
  const { story, volunteers } = await alarmFor([100]);
  await story.raise();
  await story.expectSent({ 'push alarm': volunteers });

  const engageBoth = story.server.services.db.updateTable('recipients').set({ engaged: 1 }).execute();
  await expect(engageBoth).rejects.toThrow(/unique/i);
});

test('an accept that was queued offline counts for two minutes past the window', async () => {
  const { story, alarm, volunteers } = await alarmFor([100, 200]);
  const [late, tooLate] = volunteers;

  await story.advance(239);
  expect(await late.open(alarm)).not.toHaveProperty('victimAddressText');
  expect(await late.answer(alarm, 'accept')).toMatchObject({
    response: 'accepted',
    victimAddressText: 'Testplein 1, Teststad',
  });
  await story.advance(1);
  expect(await tooLate.tryAnswer(alarm, 'accept')).toMatchObject({ status: 409, data: { response: 'expired' } });
});

test('a late accept is refused to someone who has taken another alarm', async () => {
  const { story, alarm, volunteers } = await alarmFor([100]);
  await story.advance(130);
  const other = await story.raise();
  await story.expectSent({ 'push alarm': volunteers });
  await volunteers[0].answer(other, 'accept');

  expect(await volunteers[0].tryAnswer(alarm, 'accept')).toMatchObject({ status: 409, data: { canAccept: false } });
});

test('three quick accepts from far away do not shut out the neighbour', async () => {
  const { story, alarm, volunteers } = await alarmFor([50, 1900, 1910, 1920, 1930]);
  const [neighbour, a, b, c, farthest] = volunteers;
  for (const volunteer of [a, b, c]) await volunteer.answer(alarm, 'accept');

  const [toNeighbour, toFarthest] = await story.expectSent({ 'push cancel': [neighbour, farthest] });
  expect(toNeighbour.text).toContain('you are nearer and may still go');
  expect(toFarthest.text).toContain('no longer needed');

  expect(await neighbour.answer(alarm, 'accept')).toMatchObject({ task: 'cpr', state: 'filled', victimLat: 52.1 });
  expect((await farthest.tryAnswer(alarm, 'accept')).status).toBe(409);

  // With four on their way, one can leave without a new round.
  expect((await a.answer(alarm, 'withdraw')).state).toBe('filled');
});

test('the alarm waits for an AED while someone may still fetch one', async () => {
  const { story, alarm, volunteers } = await alarmFor([100, 1000, 1800], { requiredCpr: 1 }, [900]);
  const [nearest, fetcher, other] = volunteers;

  expect((await nearest.answer(alarm, 'accept')).state).toBe('open');
  expect((await fetcher.answer(alarm, 'decline')).state).toBe('filled');
  await story.expectSent({ 'push cancel': [other] });
});

test('the second to accept an AED offer gives CPR, and a fetcher who leaves is replaced', async () => {
  const { story, alarm, volunteers } = await alarmFor([100, 200, 1000, 1100, 1200], { requiredCpr: 2 }, [900]);
  const [nearest, second, fetcher, spare, third] = volunteers;

  expect((await fetcher.answer(alarm, 'accept')).task).toBe('aed');
  expect(await spare.answer(alarm, 'accept')).toMatchObject({ task: 'cpr', aed: null });
  await nearest.answer(alarm, 'accept');
  await story.expectSent({ 'push cancel': [second, third] });

  await fetcher.answer(alarm, 'withdraw');
  await story.expectSent({ 'push alarm': [second, third] });
  expect(await third.open(alarm)).toMatchObject({ task: 'aed', round: 2 });
});

test('an import during the alarm does not take away the AED that someone is running for', async () => {
  const { story, alarm, volunteers } = await alarmFor([100, 1000], { requiredCpr: 1 }, [900]);
  await story.placeAeds(away(30_000));
  expect((await volunteers[1].answer(alarm, 'accept')).aed).toMatchObject(away(900));
});

test("a new round has a window of its own, untouched by the old round's deadlines", async () => {
  const { story, alarm, volunteers } = await alarmFor([100, 900, 1000], { requiredCpr: 1 });
  const [leaver, next, decliner] = volunteers;
  await decliner.answer(alarm, 'decline');
  await leaver.answer(alarm, 'accept');
  await story.expectSent({ 'push cancel': [next] });
  await story.advance(100);
  await leaver.answer(alarm, 'withdraw');
  await story.expectSent({ 'push alarm': [next] });
  await next.showPushes();

  await story.advance(119);
  expect((await next.open(alarm)).response).toBe('none');
  await story.advance(1);
  expect((await next.open(alarm)).response).toBe('expired');
});

test('at 45 minutes the alarm closes for good, and frees whoever went', async () => {
  const { story, alarm, volunteers } = await alarmFor([100]);
  const [volunteer] = volunteers;
  await volunteer.answer(alarm, 'accept');
  await story.advance(45 * 60 - 1);
  await story.expectSent({});

  await story.advance(1);
  await story.expectSent({ 'push close': [volunteer] });
  expect(await story.end(alarm, 'false_alarm')).toMatchObject({ state: 'closed', closeReason: 'timed_out' });
  expect((await volunteer.tryAnswer(alarm, 'withdraw')).status).toBe(409);

  await volunteer.moveTo(away(100));
  const next = await story.raise();
  await story.expectSent({ 'push alarm': [volunteer] });
  await volunteer.answer(alarm, 'accept');
  expect(await volunteer.timeline()).toMatchObject([{ id: next.id, response: 'none' }, { id: alarm.id }]);
});

test('calls are listed newest first, also those of the same millisecond', async () => {
  const { story, alarm, volunteers } = await alarmFor([100]);
  const ids = [alarm.id];
  while (ids.length < 8) ids.unshift((await story.raise()).id);
  await story.expectSent({ 'push alarm': Array(7).fill(volunteers[0]) });
  expect((await volunteers[0].timeline()).map(({ id }) => id)).toEqual(ids);
});

test("a later round does not count the alarm's own responders as left out", async () => {
  const { story, alarm, volunteers } = await alarmFor([100, 200]);
  for (const volunteer of volunteers) await volunteer.answer(alarm, 'accept');
  await volunteers[0].answer(alarm, 'withdraw');
  expect(await story.report(alarm)).toEqual(expect.objectContaining({ round: 2, leftOut: {} }));
});

test('the recent calls are those of the last hour', async () => {
  const { story, alarm, volunteers } = await alarmFor([100]);
  const recent = () => volunteers[0].call('GET', '/alarms?scope=recent');

  await story.advance(3599);
  expect(await recent()).toMatchObject([{ id: alarm.id, state: 'closed' }]);
  await story.advance(1);
  expect(await recent()).toEqual([]);
  expect(await volunteers[0].timeline()).toHaveLength(1);
});

test("the victim's whereabouts are shown only to those who may still go, and only to recipients", async () => {
  const { story, alarm, volunteers } = await alarmFor([100, 200]);
  const [goes, declines] = volunteers;
  const stranger = await story.volunteer();
  const secret = /Testplein|victimL|52\.1|route/;

  expect(JSON.stringify(await declines.answer(alarm, 'decline'))).not.toMatch(secret);
  expect(JSON.stringify(await goes.answer(alarm, 'accept'))).toMatch(secret);
  expect((await stranger.request('GET', `/alarms/${alarm.id}`)).status).toBe(404);
  expect((await stranger.tryAnswer(alarm, 'accept')).status).toBe(404);
  expect(await stranger.timeline()).toEqual([]);

  await story.end(alarm);
  await story.expectSent({ 'push close': [goes] });
  expect(JSON.stringify([await goes.timeline(), await goes.pushes(), await story.messages()])).not.toMatch(secret);
});

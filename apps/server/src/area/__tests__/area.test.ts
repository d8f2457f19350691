import { type Area, DAY_MS } from '@cpr-alert/core';
import { addressAt, away, type TestVolunteer, TOWN_GAZETTEER } from '@cpr-alert/testing';
import { describe, expect, it } from 'vitest';

import { startStory, type Story, STORY_START } from '@/__tests__/harness/story';
import { loadGazetteer } from '@/gazetteer/load';

const VILLAGE = { postcode: '9998YY', place: 'Verdorp', municipality: 'Verweg', ...away(30_000, 90) };
const IN_VILLAGE = { label: 'Work', street: 'Brink 1', postcode: VILLAGE.postcode, city: VILLAGE.place };
const AT_VILLAGE = { victimLat: VILLAGE.lat, victimLng: VILLAGE.lng };

const areaOf = (volunteer: TestVolunteer) => volunteer.call<Area>('GET', '/area');

/** In town, but out of range of the scene. */
const onlooker = (story: Story) => story.volunteer({ addresses: [addressAt(3000)] });

async function playAlarm(story: Story, helper: TestVolunteer, at: string | number, arrivalS?: number) {
  await story.setClock(at);
  await helper.moveTo(away(100));
  const alarm = await story.raise();
  await helper.answer(alarm, 'accept');
  if (arrivalS !== undefined) {
    await story.advance(arrivalS);
    await helper.answer(alarm, 'arrive');
  }
  await story.end(alarm);
  await story.takeMessages();
}

describe('GET /area', () => {
  it('answers without a gazetteer, an address or a fix', async () => {
    const story = await startStory({ town: false });
    const nothing = { regionId: null, enoughData: false, volunteers: 0, alarmsLast30Days: 0, months: [] };
    expect(await areaOf(await story.signIn())).toMatchObject(nothing);
    expect(await areaOf(await story.volunteer({ fix: away(100) }))).toMatchObject(nothing);
    expect((await story.anonymous.request('GET', '/area')).status).toBe(401);
  });

  it('has enough data at once after the third alarm', async () => {
    const story = await startStory();
    const viewer = await onlooker(story);
    await story.raise();
    await story.raise();
    expect(await areaOf(viewer)).toEqual({
      regionId: 'Teststad',
      enoughData: false,
      volunteers: 1,
      alarmsLast30Days: 2,
      onSceneShare: null,
      medianArrivalMin: null,
      months: [],
    });

    await story.raise();
    expect(await areaOf(viewer)).toMatchObject({
      enoughData: true,
      alarmsLast30Days: 3,
      onSceneShare: 0,
      medianArrivalMin: null,
    });
  });

  it('gives the share on scene and the median arrival, over twelve local months and for each', async () => {
    const story = await startStory({ now: '2026-01-01T12:00:00Z' });
    const viewer = await onlooker(story);
    const helper = await story.volunteer();
    await playAlarm(story, helper, '2026-01-31T22:59:00Z', 1200);
    await playAlarm(story, helper, '2026-06-30T21:30:00Z', 600);
    await playAlarm(story, helper, '2026-06-30T22:00:00Z', 120);
    await onlooker(story);
    await playAlarm(story, helper, '2026-07-15T12:00:00Z', 300);
    await playAlarm(story, helper, Date.parse(STORY_START) - 31 * DAY_MS);
    await playAlarm(story, helper, Date.parse(STORY_START) - 29 * DAY_MS, 240);
    await story.setClock(STORY_START);

    const { months, ...totals } = await areaOf(viewer);
    expect(totals).toEqual({
      regionId: 'Teststad',
      enoughData: true,
      volunteers: 2,
      alarmsLast30Days: 1,
      onSceneShare: 0.8,
      medianArrivalMin: 4.5,
    });
    expect(
      months.map((one) => [one.month, one.volunteers, one.alarms, one.alarmsWithVolunteerOnScene, one.medianArrivalMin])
    ).toEqual([
      ['2026-02', 1, 0, 0, null],
      ['2026-03', 1, 0, 0, null],
      ['2026-04', 1, 0, 0, null],
      ['2026-05', 1, 0, 0, null],
      ['2026-06', 1, 1, 1, 10],
      ['2026-07', 2, 2, 2, 3.5],
      ['2026-08', 2, 0, 0, null],
      ['2026-09', 2, 0, 0, null],
      ['2026-10', 2, 0, 0, null],
      ['2026-11', 2, 0, 0, null],
      ['2026-12', 2, 2, 1, 4],
      ['2027-01', 2, 0, 0, null],
    ]);
  });

  it("takes the first address's municipality, else the fix's, and counts only what is in it", async () => {
    const story = await startStory();
    await loadGazetteer(story.server.services.db, 'village', [VILLAGE]);
    await story.raise();
    await story.raise(AT_VILLAGE);
    await story.raise(AT_VILLAGE);

    const commuter = await story.volunteer({ addresses: [IN_VILLAGE, addressAt(100)], fix: away(100) });
    const visitor = await story.volunteer({ fix: away(100) });
    const unregistered = await story.signIn();
    await unregistered.call('POST', '/addresses', IN_VILLAGE);
    expect(await areaOf(commuter)).toMatchObject({ regionId: 'Verweg', volunteers: 1, alarmsLast30Days: 2 });
    expect(await areaOf(visitor)).toMatchObject({ regionId: 'Teststad', alarmsLast30Days: 1 });
  });

  it('counts the alarms from before there was a gazetteer', async () => {
    const story = await startStory({ town: false });
    for (let count = 0; count < 45; count++) await story.raise();
    await loadGazetteer(story.server.services.db, 'town', TOWN_GAZETTEER);

    const viewer = await onlooker(story);
    const areas = await Promise.all([areaOf(viewer), areaOf(viewer)]);
    expect(areas.map(({ alarmsLast30Days }) => alarmsLast30Days)).toEqual([45, 45]);
  });
});

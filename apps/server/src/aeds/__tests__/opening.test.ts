import { away, SCENE } from '@cpr-alert/testing';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startStory } from '@/__tests__/harness/story';
import { importInto } from '@/imports/__tests__/files';

/** A Wednesday, with the deployment an hour ahead of UTC. */
const NOON = '2027-01-06T12:00+01:00';

type Tags = Record<string, string>;

async function placed(tags: Tags, settings = {}) {
  const story = await startStory({ town: false, settings });
  const { neverAssigned } = await importInto(story, 'aeds', JSON.stringify([{ ...SCENE, ...tags }]));
  const isOpenAt = (time: string) => story.server.services.aeds.openNear(SCENE, 1, Date.parse(time)).length === 1;
  return { neverAssigned, isOpenAt };
}

test.each<[Tags, boolean]>([
  [{ opening_hours: '24/7' }, true],
  [{ opening_hours: '24h' }, true],
  [{ open247: 'TRUE' }, true],
  [{ opening_hours: 'Mo-Fr 9-17' }, true],
  [{ opening_hours: 'Mo-Fr 09:00-17:00', access: 'customers' }, true],
  [{ indoor: 'no' }, true],
  [{ location: 'outdoor', access: 'permissive' }, true],
  [{}, false],
  [{ indoor: 'yes', access: 'yes' }, false],
  [{ indoor: 'no', access: 'customers' }, false],
  [{ indoor: 'no', open247: 'no' }, false],
  [{ indoor: 'no', opening_hours: 'when the shop is open' }, false],
  [{ opening_hours: '24/7', access: 'Private' }, false],
  [{ opening_hours: '24/7', access: 'no' }, false],
  [{ opening_hours: '24/7', access: 'permit' }, false],
  [{ opening_hours: 'Mo-Fr 09:00-17:00 "by appointment"' }, false],
  [{ opening_hours: 'off' }, false],
  [{ opening_hours: 'Mo-Fr' }, false],
  [{ opening_hours: 'Mo-Fr 9-5' }, false],
  [{ opening_hours: 'sunrise-sunset' }, false],
  [{ opening_hours: '24-Jul' }, false],
])('%o can be assigned: %s', async (tags, isAssignable) => {
  const { neverAssigned, isOpenAt } = await placed(tags);
  expect([isOpenAt(NOON), neverAssigned]).toEqual([isAssignable, isAssignable ? 0 : 1]);
});

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  "hours are the deployment's, in a process on %s time",
  async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());

    for (const hours of ['Mo-Su 09:00-17:00', 'Mo-Su 09:00-17:00; Dec 25 off']) {
      const { isOpenAt } = await placed({ opening_hours: hours });
      for (const [day, offset] of [
        ['2027-01-06', '+01:00'],
        ['2027-03-28', '+02:00'],
        ['2027-10-31', '+01:00'],
      ]) {
        const states = ['08:59', '09:00', '16:59', '17:00'].map((time) => isOpenAt(`${day}T${time}${offset}`));
        expect(states, `${hours} on ${day}`).toEqual([false, true, true, false]);
      }
    }
  }
);

test('a night runs on into Monday', async () => {
  const { isOpenAt } = await placed({ opening_hours: 'Su 22:00-02:00' });
  expect(['2027-01-10T23:00+01:00', '2027-01-11T01:59+01:00', '2027-01-11T02:00+01:00'].map(isOpenAt)).toEqual([
    true,
    true,
    false,
  ]);
});

test("seasons and the country's holidays count, in any year", async () => {
  const tags = { opening_hours: 'Apr-Oct 09:00-17:00; PH off' };
  const days = ['2027-04-27T12:00Z', '2027-04-28T12:00Z', '2027-11-02T12:00Z', '2035-04-27T12:00Z'];
  expect(days.map((await placed(tags)).isOpenAt)).toEqual([false, true, false, false]);
  expect(days.map((await placed(tags, { country: 'PL' })).isOpenAt)).toEqual([true, true, false, true]);
});

test('an alarm sends a volunteer past a closed AED to an open one', async () => {
  const story = await startStory({ town: false });
  const [first, second] = await story.volunteersAt(100, 800);
  await story.placeAeds(
    { ...away(700), openingHours: 'Mo-Fr 13:00-17:00' },
    { ...away(700, 10), locationDescription: 'Open now', openingHours: 'Mo-Fr 09:00-12:01' }
  );
  const [, open] = story.server.services.aeds.nearest(away(700), 2);

  const { recipients } = await story.raise({ requiredCpr: 1 });

  expect(open?.locationDescription).toBe('Open now');
  expect(recipients).toMatchObject([{ task: 'cpr' }, { task: 'aed', aedId: open?.id }]);
  await story.expectSent({ 'push alarm': [first, second] });
});

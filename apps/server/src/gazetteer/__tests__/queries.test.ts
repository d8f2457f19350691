import { distanceM, travel } from '@cpr-alert/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';

import { loadGazetteer } from '../load';
import { distanceToPlaceM, hasGazetteer, regionAt } from '../queries';

/** Points are stored to about a centimetre. */
const PRECISION_M = 0.02;

function scatter(centre: { lat: number; lng: number }, reachM: number, numRuns: number, seed: number) {
  const legs = fc.noBias(fc.tuple(fc.nat(reachM), fc.nat(35_999)));
  return fc.sample(legs, { numRuns, seed }).map(([metres, bearing]) => travel(centre, metres, bearing / 100));
}

test('an empty gazetteer has no region anywhere', async () => {
  const { db } = (await startStory({ town: false })).server.services;
  expect([await hasGazetteer(db), await regionAt(db, { lat: 52, lng: 5 })]).toEqual([false, null]);
});

test.each([
  ['in the Netherlands', { lat: 52.2, lng: 5.1 }],
  ['across the 180th meridian', { lat: -16.8, lng: 180 }],
  ['around the pole', { lat: 89.99, lng: 0 }],
])('the nearest point is the one that a brute force finds, %s', async (_, centre) => {
  const { db } = (await startStory({ town: false })).server.services;
  const rows = [...scatter(centre, 60_000, 1500, 1), ...scatter(centre, 500, 3000, 2)].map((point, index) => ({
    ...point,
    postcode: String(index),
    place: index % 3 === 0 ? `p${index % 50}` : 'large',
  }));
  await loadGazetteer(db, 'west', rows.slice(0, 700));
  await loadGazetteer(db, 'east', rows.slice(700));
  expect(await hasGazetteer(db)).toBe(true);

  for (const position of [1000, 80_000, 20_000_000].flatMap((reachM) => scatter(centre, reachM, 30, 3))) {
    const toNearest = (place?: string | null) =>
      Math.min(
        ...rows.filter((row) => place === undefined || row.place === place).map((row) => distanceM(position, row))
      );
    expect(toNearest(await regionAt(db, position)) - toNearest()).toBeLessThan(PRECISION_M);
    expect(await distanceToPlaceM(db, position, 'p7')).toBeCloseTo(toNearest('p7'), 1);
  }
});

import { type NearbyAed } from '@cpr-alert/core';
import { away, SCENE } from '@cpr-alert/testing';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { startStory } from '@/__tests__/harness/story';
import { importInto } from '@/imports/__tests__/files';

async function start() {
  const story = await startStory({ town: false });
  const volunteer = await story.volunteer();
  const listed = () => volunteer.call<NearbyAed[]>('GET', `/aeds?lat=${SCENE.lat}&lng=${SCENE.lng}`);
  return { story, volunteer, listed };
}

const TAGS = {
  emergency: 'defibrillator',
  'defibrillator:location': 'Left of the door',
  opening_hours: 'when the shop is open',
  access: 'customers',
  indoor: 'yes',
  check_date: '2026-05-04',
};
const point = (lat: number, lng: number) => ({ type: 'Point', coordinates: [lng, lat] });

test('one AED reads the same from GeoJSON, Overpass JSON and CSV, and shows once', async () => {
  const { story, listed } = await start();
  const files = [
    JSON.stringify({ features: [{ type: 'Feature', id: 'node/7', geometry: point(52.11, 5.1), properties: TAGS }] }),
    JSON.stringify({ elements: [{ type: 'node', id: 7, lat: 52.11, lon: 5.1, tags: TAGS }] }),
    `osm_id,latitude,longitude,${Object.keys(TAGS).join()}\n7,52.11,5.1,${Object.values(TAGS).join()}`,
    `@type,@id,@lat,@lon,${Object.keys(TAGS).join()}\nnode,7,52.11,5.1,${Object.values(TAGS).join()}`,
  ];
  const lists = [];
  for (const [index, file] of files.entries()) {
    await importInto(story, 'aeds', file, { source: `file ${index}` });
    lists.push(await listed());
  }

  const aed = {
    id: z.uuid().parse(lists[0]?.[0]?.id),
    lat: 52.11,
    lng: 5.1,
    locationDescription: 'Left of the door',
    accessNotes: 'Indoors. Access: customers.',
    open247: false,
    openingHours: 'when the shop is open',
    lastCheckedAt: '2026-05-04',
    distanceM: 1112,
  };
  expect(lists).toEqual(files.map(() => [aed]));
});

test('the newest file speaks for an AED that moved, or that it knows by its spot alone', async () => {
  const { story, listed } = await start();
  await importInto(story, 'aeds', 'osm_id,lat,lon,name\n1,52.11,5.1,Old\n2,52.12,5.1,Old', { source: 'old' });
  await importInto(story, 'aeds', 'osm_id,lat,lon,name\n1,52.15,5.1,Moved\n,52.120001,5.1,Same spot');
  expect((await listed()).map((aed) => aed.locationDescription)).toEqual(['Same spot', 'Moved']);
});

test("two files' own ids do not collide, and one building can have two AEDs", async () => {
  const { story, listed } = await start();
  await importInto(story, 'aeds', 'id,lat,lon\nn1,52.11,5.1', { source: 'north' });
  await importInto(story, 'aeds', 'id,lat,lon,name\nn1,52.12,5.1,\n,52.13,5.1,Floor 1\n,52.13,5.1,Floor 2');
  expect(new Set((await listed()).map(({ id }) => id)).size).toBe(4);
});

test('ids survive a re-import that edits and reorders', async () => {
  const { story, listed } = await start();
  await importInto(story, 'aeds', 'id,lat,lon,name\na,52.11,5.1,One\n,52.12,5.1,Two');
  const before = await listed();
  await importInto(story, 'aeds', 'id,lat,lon,name\n,52.12,5.1,Second\na,52.111,5.1,First');
  expect(await listed()).toMatchObject([
    { id: before[0]?.id, locationDescription: 'First' },
    { id: before[1]?.id, locationDescription: 'Second' },
  ]);
});

test('what is no AED, or the same one again, is skipped; an unclear date is not worth an AED', async () => {
  const { story } = await start();
  const items = [
    { type: 'way', id: 1, center: { lat: 52, lon: 5 }, tags: { check_date: '01/02/2026' } },
    { type: 'way', id: 1, center: { lat: 53, lon: 5 }, tags: {} },
    { type: 'node', id: 2, lat: 52, lon: 5 },
    { type: 'node', id: 3, lat: 52, lon: 5, tags: { emergency: 'fire_hydrant' } },
    { type: 'Feature', geometry: { type: 'LineString', coordinates: [[5, 52]] } },
    { type: 'Feature', geometry: null },
    null,
    { lat: 51, lng: 4 },
    { lat: 51, lng: 4 },
  ];
  expect(await importInto(story, 'aeds', JSON.stringify(items))).toMatchObject({
    loaded: 2,
    notes: [expect.stringMatching(/^Kept item 1, but its check date "01\/02\/2026" is left out/)],
    skipped: [
      'item 2: an earlier one has its id "1"',
      'item 3: it has no tags',
      'item 4: it is not an AED: its emergency tag is "fire_hydrant"',
      'item 5: its geometry is not a point',
      'item 6: its geometry is not a point',
      'item 7: it is not an object',
      'item 9: it repeats an earlier one',
    ],
  });
});

test('the list is the nearest 200, nearest first, however far', async () => {
  const { story, listed } = await start();
  expect(await listed()).toEqual([]);
  const shuffled = Array.from({ length: 1201 }, (_, index) => (index * 577) % 1201);
  await story.placeAeds(...shuffled.map((rank) => away(rank * 1000, rank * 37)));
  expect((await listed()).map((aed) => aed.distanceM)).toEqual(Array.from({ length: 200 }, (_, rank) => rank * 1000));
});

test('it takes a session and a position', async () => {
  const { story, volunteer } = await start();
  expect((await story.anonymous.request('GET', '/aeds?lat=52&lng=5')).status).toBe(401);
  for (const query of ['', 'lat=52', 'lat=&lng=', 'lat=91&lng=5', 'lat=north&lng=5', 'lat=1&lat=2&lng=5']) {
    expect([400, 422], query).toContain((await volunteer.request('GET', `/aeds?${query}`)).status);
  }
});

import { expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';
import { type Db } from '@/db/schema';
import { geocode } from '@/gazetteer/geocode';
import { loadGazetteer } from '@/gazetteer/load';

const ROWS = 2500;

function* postcodes(place: string) {
  for (let index = 0; index < ROWS; index++) yield { postcode: `${1000 + index} AA`, place, lat: 52, lng: 5 };
}

/** An import that has written its rows, and waits until it is told to end. */
async function stalled(db: Db, source: string, place: string) {
  let [written, resume] = [() => {}, () => {}];
  const hasWritten = new Promise<void>((resolve) => (written = resolve));
  async function* rows() {
    yield* postcodes(place);
    written();
    await new Promise<void>((resolve) => (resume = resolve));
  }
  const done = loadGazetteer(db, source, rows());
  await hasWritten;
  return () => (resume(), done);
}

async function start() {
  const { db } = (await startStory({ town: false })).server.services;
  return {
    db,
    place: async () => (await geocode(db, { label: '', street: '', postcode: '1000AA', city: '' })).place,
    stored: async (table: 'gazetteer' | 'gazetteerPatches' | 'gazetteerTiles' | 'imports') =>
      (await db.selectFrom(table).selectAll().execute()).length,
  };
}

test('rows stay hidden until the import ends, and then the replaced ones are deleted', async () => {
  const { db, place, stored } = await start();
  await loadGazetteer(db, 'list', postcodes('Old'));
  const patches = await stored('gazetteerPatches');

  const finish = await stalled(db, 'list', 'New');
  expect(await stored('gazetteer')).toBeGreaterThan(ROWS);
  expect(await place()).toBe('Old');

  await finish();
  expect(await place()).toBe('New');
  expect(await stored('gazetteer')).toBe(ROWS);
  expect(await stored('gazetteerPatches')).toBe(patches);
  expect([await stored('gazetteerTiles'), await stored('imports')]).toEqual([1, 1]);
});

test('an import leaves a running one alone, and the last to end wins their source', async () => {
  const { db, place, stored } = await start();
  const finish = await stalled(db, 'list', 'Slow');

  await loadGazetteer(db, 'list', postcodes('Quick'));
  expect(await place()).toBe('Quick');

  await finish();
  expect(await place()).toBe('Slow');
  expect(await stored('gazetteer')).toBe(ROWS);
});

test('the rows of an import that stopped are swept by the next, and it cannot publish the rest', async () => {
  const { db, place, stored } = await start();
  const finish = await stalled(db, 'list', 'Stopped');
  await db.updateTable('imports').set({ leaseUntil: 1 }).execute();

  await loadGazetteer(db, 'other', postcodes('Other'));
  expect(await stored('gazetteer')).toBe(ROWS);

  await expect(finish()).rejects.toThrow('given up');
  expect(await place()).toBe('Other');
  expect(await stored('gazetteer')).toBe(ROWS);
});

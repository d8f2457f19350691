import { expect, onTestFinished, test, vi } from 'vitest';

import { startStory } from '@/__tests__/harness/story';

import { isStoreFailure } from '../dialect';
import { insertRows } from '../insert-rows';
import { prepared } from '../prepared';
import { type Write } from '../store';

const startServices = async () => (await startStory({ town: false })).server.services;
const revisionOf = async ({ revision }: Write) => revision;

test('an alarm goes ahead of all other writes, also of the one that is already asking for the lock', async () => {
  const { store } = await startServices();

  const asking = store.write(revisionOf);
  await Promise.resolve();
  const [routine, alarm] = await Promise.all([asking, store.write(revisionOf, 'controlRoom')]);

  expect(alarm).toBeLessThan(routine);
});

test('after a long stall, routine writes are refused and alarms are not', async () => {
  const { store } = await startServices();
  const realNow = performance.now.bind(performance);
  onTestFinished(() => void vi.restoreAllMocks());

  const writes = await Promise.allSettled([
    store.write(async () => vi.spyOn(performance, 'now').mockImplementation(() => realNow() + 11_000), 'controlRoom'),
    store.write(revisionOf),
    store.write(revisionOf, 'dispatch'),
    store.write(revisionOf, 'controlRoom'),
  ]);

  expect(writes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled', 'fulfilled']);
});

test('a statement that fails undoes its whole write, is named as the cause, and harms no later write', async () => {
  const { store, db } = await startServices();
  const add = (names: string[]) =>
    store.write(async (write) => {
      for (const name of names) await insertRows(write.db, 'secrets', [{ name, value: 'added' }]);
    });

  const failure = await add(['first', 'twice', 'twice', 'last']).catch((error) => error);
  await add(['later']);

  expect(failure.message).toMatch(/unique/i);
  expect(isStoreFailure(failure)).toBe(true);
  expect(await db.selectFrom('secrets').select('name').where('value', '=', 'added').execute()).toEqual([
    { name: 'later' },
  ]);
});

test.each([0, 1, 32, 33, 256, 289])('%i rows are inserted and updated whole', async (count) => {
  const { store, db } = await startServices();
  const rows = (revision: number) =>
    Array.from({ length: count }, (_, index) => ({
      volunteerId: `${1000 + index}`,
      revision,
      factsRevision: revision,
    }));

  for (const revision of [-2, -1]) {
    await store.write((write) =>
      insertRows(write.db, 'roster', rows(revision), { key: ['volunteerId'], keep: ['factsRevision'] })
    );
  }

  expect(await db.selectFrom('roster').selectAll().orderBy('volunteerId').execute()).toMatchObject(
    rows(-1).map((row) => ({ ...row, factsRevision: -2 }))
  );
});

test('a read outside a write never sees what that write has not committed', async () => {
  const { store, db } = await startServices();
  const named = prepared((on, name: string) => on.selectFrom('secrets').select('name').where('name', '=', name));
  let outside;

  const undone = store.write(async (write) => {
    await insertRows(write.db, 'secrets', [{ name: 'uncommitted', value: '' }]);
    expect(await named(write.db, 'uncommitted')).toHaveLength(1);
    outside = named(db, 'uncommitted');
    throw new Error('Undone');
  });

  await expect(undone).rejects.toThrow('Undone');
  expect(await outside).toEqual([]);
});

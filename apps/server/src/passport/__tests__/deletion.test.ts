import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Address } from '@cpr-alert/core';
import { addressAt, away } from '@cpr-alert/testing';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { newStore, POSTGRES_URL } from '@/__tests__/harness/store';
import { startStory, type Story } from '@/__tests__/harness/story';
import { type Db } from '@/db/schema';

import { download, noisyPicture, upload } from './pictures';

const PHONE = '+447700900777';

async function addOthers(story: Story, count: number) {
  const plan = { addresses: [addressAt(3000)] };
  for (let added = 0; added < count; added += 25) {
    await Promise.all(Array.from({ length: 25 }, () => story.volunteer(plan)));
  }
}

async function tableBytes(db: Db) {
  const cells: Buffer[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql<object>`select * from ${sql.table(name)}`.execute(db);
    for (const cell of rows.flatMap(Object.values)) cells.push(Buffer.isBuffer(cell) ? cell : Buffer.from(`${cell}\n`));
  }
  return Buffer.concat(cells);
}

function folderBytes(folder: string) {
  return Buffer.concat(readdirSync(folder).map((name) => readFileSync(path.join(folder, name))));
}

/** A photo spans pages, so it is looked for in pieces. Its first bytes are those of any JPEG. */
function piecesOf(name: string, jpeg: Buffer) {
  const starts = Array.from({ length: Math.floor(jpeg.length / 1000) - 1 }, (_, index) => (index + 1) * 1000);
  return Object.fromEntries(starts.map((start) => [`${name} at ${start}`, jpeg.subarray(start, start + 24)]));
}

it('leaves no trace of a deleted account in any table or file of the running server', async () => {
  const { settings } = await newStore();
  const story = await startStory({ settings });
  const traces: Record<string, string | Buffer> = { phone: PHONE.slice(3) };
  const found = (bytes: Buffer) =>
    Object.entries(traces).flatMap(([name, trace]) => (bytes.includes(trace) ? name : []));

  await addOthers(story, 100);
  const leaver = await story.volunteer({ phone: PHONE, addresses: [addressAt(3000)] });
  const [home] = await leaver.call<Address[]>('GET', '/addresses');
  for (const [edit, metres] of Object.entries({ earlier: 700, latest: 800 })) {
    const name = { firstName: `Wilhelmina-${edit}`, lastName: `Vergetelheid-${edit}` };
    const address = { ...addressAt(metres), street: `${addressAt(metres).street} achter`, label: `Attic-${edit}` };
    await leaver.call('PUT', '/profile', story.profile(name));
    const { lat } = await leaver.call<Address>('PUT', `/addresses/${home?.id}`, address);
    await upload(leaver, await noisyPicture(200).png().toBuffer());
    Object.assign(traces, piecesOf(`${edit} photo`, await download(leaver)));
    for (const [field, text] of Object.entries({ ...name, street: address.street, label: address.label })) {
      traces[`${edit} ${field}`] = text;
    }
    // As the roster writes it. The gazetteer has the same number, but not after a bracket.
    traces[`${edit} position`] = `[${lat},`;
    await addOthers(story, 100);
  }

  await leaver.moveTo(away(100));
  const alarm = await story.raise();
  await story.expectSent({ 'push alarm': [leaver] });
  await leaver.answer(alarm, 'accept');

  const { db } = story.server.services;
  const current = Object.keys(traces).filter((name) => !name.startsWith('earlier'));
  expect(found(await tableBytes(db))).toEqual(current);
  if (!POSTGRES_URL) expect(found(folderBytes(settings.dataDir))).toEqual(expect.arrayContaining(['latest lastName']));

  await leaver.call('DELETE', '/account');

  expect(found(await tableBytes(db))).toEqual([]);
  expect(found(folderBytes(settings.dataDir))).toEqual([]);
  const { recipients } = await story.report(alarm);
  expect(recipients).toMatchObject([{ response: 'withdrawn', volunteerId: expect.not.stringContaining(leaver.id) }]);
});

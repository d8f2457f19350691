import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Address } from '@cpr-alert/core';
import { addressAt, away } from '@cpr-alert/testing';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { newStore, POSTGRES_URL } from '@/__tests__/harness/store';
import { startStory, type Story } from '@/__tests__/harness/story';
import { type Db } from '@/db/schema';
import { deleteAccount, findOrCreateVolunteer } from '@/volunteers/accounts';
import { addAddress } from '@/volunteers/addresses';
import { saveProfile } from '@/volunteers/profile';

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
  const stored = jpeg.toString('base64');
  const starts = Array.from({ length: Math.floor(stored.length / 1000) - 1 }, (_, index) => (index + 1) * 1000);
  return Object.fromEntries(starts.map((start) => [`${name} at ${start}`, stored.slice(start, start + 24)]));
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
    await leaver.call('PUT', `/addresses/${home?.id}`, address);
    await upload(leaver, await noisyPicture(200).png().toBuffer());
    Object.assign(traces, piecesOf(`${edit} photo`, await download(leaver)));
    for (const [field, text] of Object.entries({ ...name, street: address.street, label: address.label })) {
      traces[`${edit} ${field}`] = text;
    }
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
  const tombstone = await db.selectFrom('roster').selectAll().where('volunteerId', '=', leaver.id).executeTakeFirst();
  expect(tombstone).toMatchObject({ facts: null, fixLat: null, fixLng: null });
  const { recipients } = await story.report(alarm);
  expect(recipients).toMatchObject([{ response: 'withdrawn', volunteerId: expect.not.stringContaining(leaver.id) }]);
});

it('leaves no copy behind in pages that SQLite has rearranged, over a thousand edited accounts', async () => {
  const { settings } = await newStore();
  const story = await startStory({ settings, town: false });
  const { services } = story.server;
  const serials = Array.from({ length: 1000 }, (_, index) => String((index * 7919) % 1000).padStart(4, '0'));
  const staying = serials.filter((_, index) => index % 3 !== 0);

  await services.store.write(async (write) => {
    const idOf = async (serial: string) => (await findOrCreateVolunteer(write, `+3161234${serial}`)).id;
    for (const serial of serials) await idOf(serial);
    for (const length of [1, 80]) {
      for (const serial of serials) {
        const text = `Person${serial}`.padEnd(length, '~');
        const address = { label: text, street: text, postcode: '', city: text, place: '', region: '', ...away(0) };
        await saveProfile(write, await idOf(serial), story.profile({ lastName: text }));
        await addAddress(write, await idOf(serial), address);
      }
    }
    for (const serial of serials.filter((serial) => !staying.includes(serial))) {
      await deleteAccount(services, write, await idOf(serial));
    }
  });
  await services.dialect.scrub(services.db);

  const bytes = POSTGRES_URL ? await tableBytes(services.db) : folderBytes(settings.dataDir);
  const traced = [...bytes.toString('latin1').matchAll(/(?:Person|\+3161234)(\d{4})/g)].map(([, serial]) => serial);
  expect(new Set(traced)).toEqual(new Set(staying));
});

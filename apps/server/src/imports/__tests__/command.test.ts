import { gzipSync } from 'node:zlib';

import { type NearbyAed } from '@cpr-alert/core';
import { CommandProcess, runCommand } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { serve } from '@/__tests__/harness/command';
import { newStore } from '@/__tests__/harness/store';

import { fileWith } from './files';

test('a running server follows imports: files add up, and a source replaces itself', async () => {
  const server = await serve();
  const volunteer = await server.volunteer();
  const names = async () =>
    (await volunteer.call<NearbyAed[]>('GET', '/aeds?lat=52&lng=5')).map((aed) => aed.locationDescription);
  const list = (name: string, rows: string) => fileWith(`name,lat,lon,hours\n${rows}`, name);

  const first = await server.run('import', 'aeds', list('a.csv', 'A,52.1,5,24/7\nB,52.2,5,ask inside\nC,\u001b[2J,5,'));
  expect(first).toEqual({
    exitCode: 0,
    stderr: '',
    stdout: [
      'Skipped row 4: its latitude "\\u001b[2J" is not a decimal number',
      'Loaded 2 AEDs as source "a.csv"; skipped 1.',
      '1 of them can never be assigned: private, or without opening hours that can be read.\n',
    ].join('\n'),
  });
  await expect.poll(names).toEqual(['A', 'B']);

  const second = await server.run('import', 'aeds', list('b.csv', 'D,52.3,5,SH off'));
  expect(second).toMatchObject({ stderr: '', stdout: expect.stringContaining('Also in use: "a.csv"') });
  await expect.poll(names).toEqual(['A', 'B', 'D']);

  await server.run('import', 'aeds', list('new.csv', 'E,52.4,5,24/7'), '--source', 'a.csv');
  await expect.poll(names).toEqual(['D', 'E']);
});

test.each([
  ['a missing file', () => `${fileWith('')}.gone`, 'There is no such file.'],
  ['a folder', () => import.meta.dirname, 'It is not a file.'],
  ['the wrong kind of file', () => fileWith('question,answer\nWhy?,So.'), 'has a column for: postcode'],
  ['JSON', () => fileWith('{}'), 'reads only tables'],
])('%s is refused in one line, with exit code 1', async (_, file, cause) => {
  const { exitCode, stderr } = await runCommand(['import', 'gazetteer', file()], (await newStore()).env);
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^.* was not imported, and nothing changed\. .*\n$/);
  expect(stderr).toContain(cause);
});

test('an import into memory is refused, as nothing would keep it', async () => {
  const result = await runCommand(['import', 'faq', fileWith('q,a\nWhy?,So.')], { CPR_DATA_DIR: ':memory:' });
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--data-dir') });
});

test('a killed import changes nothing, and alarms go out beside it', async () => {
  const server = await serve();
  await server.importText('gazetteer', 'list.csv', 'postcode,city,lat,lon\n1000AA,Old,52.1,5.1');
  const address = { label: 'Home', street: 'Weg 1', postcode: '1000AA', city: 'Old' };
  const volunteer = await server.volunteer({ addresses: [address] });
  const row = '1000AA,New,40,5\n';
  const file = fileWith(gzipSync(`postcode,city,lat,lon\n${row.repeat(5000)}bad\n${row.repeat(2_000_000)}`));

  const running = new CommandProcess(['import', 'gazetteer', file], server.env);
  await running.printed(/Skipped row 5002/);
  const report = await server.raise();
  expect((await running.stop('SIGKILL')).exitCode).toBeNull();

  expect(report.recipients).toMatchObject([{ volunteerId: volunteer.id }]);
  expect(await volunteer.call('POST', '/addresses', address)).toMatchObject({ place: 'Old', lat: 52.1 });
});

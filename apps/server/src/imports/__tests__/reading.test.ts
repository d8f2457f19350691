import { gzipSync } from 'node:zlib';

import { type NearbyAed } from '@cpr-alert/core';
import { describe, expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';
import { UserError } from '@/user-error';

import { dateIn } from '../dates';
import { importInto, zipOf } from './files';

const CLEAN = 'name,lat,lon,opening_hours\n"Café, left",52.1,5.25,24/7\nGym,52.2,-5.5,\n';
const EXPECTED = [
  { locationDescription: 'Café, left', lat: 52.1, lng: 5.25, open247: true },
  { locationDescription: 'Gym', lat: 52.2, lng: -5.5, open247: false },
];

async function start() {
  const story = await startStory({ town: false });
  const volunteer = await story.volunteer();
  return { story, listed: () => volunteer.call<NearbyAed[]>('GET', '/aeds?lat=52&lng=5') };
}

describe('a file as people save it', () => {
  test.each<[string, string | Buffer, string?]>([
    ['a BOM and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['bare CRs, and none at the end', CLEAN.trim().replaceAll('\n', '\r')],
    ['semicolons and decimal commas', 'name;lat;lon;opening_hours\nCafé, left;52,1;5,25;24/7\nGym;52,2;-5,5;\n'],
    ['quoted decimal commas', 'name,lat,lon,hours\n"Café, left","52,1","5,25",24/7\nGym,"52,2","−5,5",\n'],
    ['tabs with empty cells', 'hours\tnote\tname\tlat\tlon\n24/7\t\tCafé, left\t52.1\t5.25\n\t\tGym\t52.2\t-5.5\n'],
    [
      'other names, case and order',
      'Longitude, OPENING HOURS, Latitude, Location\n5.25, 24/7, 52.1, "Café, left"\n-5.5,,52.2,Gym',
    ],
    ['a title and empty rows', `sep=,\n"AEDs; all of them",,,\n\n${CLEAN.replace('Gym', ',,,\n\nGym')}\n\n`],
    ['a separator after every row', CLEAN.replace(/(24\/7|5,)\n/g, '$1,\n')],
    ['gzip', gzipSync(CLEAN)],
    ['a zip with a readme', zipOf({ 'readme.txt': 'Hello', 'XX.txt': CLEAN, '__MACOSX/._XX.txt': '' })],
    ['Windows-1252, when named', Buffer.from(CLEAN, 'latin1'), 'windows-1252'],
    ['UTF-16, when named', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), 'utf-16le'],
  ])('%s', async (_, content, encoding = 'utf-8') => {
    const { story, listed } = await start();
    expect(await importInto(story, 'aeds', content, { encoding })).toMatchObject({ loaded: 2, skipped: [] });
    expect(await listed()).toMatchObject(EXPECTED);
  });

  test('keeps quotes, line breaks and markup as text', async () => {
    const { story, listed } = await start();
    await importInto(story, 'aeds', 'lat,lon,name\n52.1,5,Café "De Hoek" <2e etage>\n52.2,5,"One\r\n""two"""\n');
    expect((await listed()).map((aed) => aed.locationDescription)).toEqual(['Café "De Hoek" <2e etage>', 'One\n"two"']);
  });

  test('names the columns that it does not use', async () => {
    const { story } = await start();
    const { notes } = await importInto(story, 'aeds', 'lat,lon,When open\n52.1,5.1,24/7');
    expect(notes).toEqual(['These columns are not used: "When open"']);
  });
});

test.each([',', '\t'])('a bad row is skipped by its number, with the reason (%j)', async (separator) => {
  const { story } = await start();
  const rows = [
    '52.1,5.1,Good,',
    '',
    ',5.1,,',
    '52.123.456,5.1,,',
    '447000,84000,,',
    '0,0,,',
    '52,1,5,1,',
    '52.1,5.1,a\0b,',
  ];
  expect(
    await importInto(story, 'aeds', ['lat,lon,name,hours', ...rows].join('\n').replaceAll(',', separator))
  ).toMatchObject({
    loaded: 1,
    skipped: [
      'row 4: it has no latitude',
      'row 5: its latitude "52.123.456" is not a decimal number',
      'row 6: its latitude "447000" is not in degrees (WGS84) from -90 to 90',
      'row 7: its position is 0, 0, which stands for unknown',
      `row 8: it has 5 cells and the header 4; quote a cell that holds "${separator}"`,
      'row 9: its description holds a NUL or broken Unicode',
    ],
  });
});

describe('a refused file names the cause and changes nothing', () => {
  const many = `lat,lon\n${Array.from({ length: 2500 }, (_, index) => `51.${index + 1000},4.5\n`).join('')}`;

  test.each<[string, string | Buffer, RegExp]>([
    ['empty', ' \n', /is empty/],
    ['only a header', 'lat,lon\n', /no usable row/],
    ['no coordinates', 'name,lat\nGym,52', /column for: lon or longitude/],
    ['a national grid', 'x,y\n84000,447000', /no usable row: row 2 .* not in degrees/],
    ['two latitudes', 'lat,lon,LAT\n52,5,51', /Two columns are called "lat"/],
    ['a quote left open, after rows were written', `${many}"52,5\n51,4\n`, /Row 2502 opens a quote/],
    ['a quote closed by a later one', 'lat,lon,name\n52,5,"Gym\n51,4,"Hall"\n', /Row 2 opens a quote/],
    ['another encoding', Buffer.from(CLEAN, 'latin1'), /not utf-8 text.*--encoding windows-1252/],
    ['UTF-16 without a mark', Buffer.from('lat,lon\n52,5', 'utf16le'), /--encoding utf-16le/],
    ['a gzip cut short', gzipSync(many).subarray(0, -20), /damaged or cut short/],
    ['a zip cut short', zipOf({ 'a.csv': many }).subarray(0, -30), /cannot be read: .*zip/],
    ['a damaged zip', zipOf({ 'a.csv': many }, () => 1), /checksum/],
    ['a zip of two lists', zipOf({ 'a.csv': CLEAN, 'b.csv': CLEAN }), /one data file.*a\.csv, b\.csv/],
    ['a workbook', zipOf({ '[Content_Types].xml': '', 'xl/workbook.xml': '' }), /Save it as "CSV UTF-8"/],
    ['an endless line', gzipSync(`lat,lon\n52,5\n${','.repeat(200_000)}`), /line is longer than the limit/],
    ['too many rows', gzipSync(`lat,lon\n52,5${'\n'.repeat(300_000)}51,4`), /limit of 300000 rows/],
    ['broken JSON', '{"features": [', /not valid JSON/],
    ['JSON of something else', '{"hello": 1}', /neither GeoJSON/],
    ['deeply nested JSON', `${'['.repeat(100_000)}${']'.repeat(100_000)}`, /no usable row/],
    ['half an Overpass result', '{"remark": "runtime error: Query timed out", "elements": []}', /did not finish/],
  ])('%s', async (_, content, cause) => {
    const { story, listed } = await start();
    await importInto(story, 'aeds', CLEAN);

    const refusal = await importInto(story, 'aeds', content).catch((error) => error);

    expect(refusal).toBeInstanceOf(UserError);
    expect(refusal.message).toMatch(cause);
    await story.server.services.aeds.refresh();
    expect(await listed()).toMatchObject(EXPECTED);
    expect(await story.server.services.db.selectFrom('aeds').select('id').execute()).toHaveLength(2);
  });

  test('one that unpacks past the size limit', async () => {
    const { story } = await start();
    const packed = gzipSync(`[${' '.repeat(10)}{}${' '.repeat(2 ** 20)}]`);
    await expect(importInto(story, 'faq', packed)).rejects.toThrow('limit of 1 MB, unpacked');
  });
});

test.each([
  ['2024-03-05T10:00:00Z', '2024-03-05'],
  ['2024/3/5', '2024-03-05'],
  ['5.3.2024', '2024-03-05'],
  ['15-03-2024', '2024-03-15'],
  ['3/15/2024 0:00', '2024-03-15'],
  ['5 Mar 2024', '2024-03-05'],
  ['March 5, 2024', '2024-03-05'],
  ['05/03/2024', undefined],
  ['15-03-24', undefined],
  ['2024-02-30', undefined],
])('the date %s is %s', (text, date) => {
  expect(dateIn(text)).toBe(date);
});

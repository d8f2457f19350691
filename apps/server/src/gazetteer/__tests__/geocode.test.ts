import { type Address, type ErrorReply } from '@cpr-alert/core';
import { expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';
import { importInto, zipOf } from '@/imports/__tests__/files';

import { geocode } from '../geocode';

const GEONAMES = [
  ['9901 AA', 'Proefdam', 'Proefland', 52.5, 5.5],
  ['9902 AA', 'Proefdam', 'Proefland', 52.51, 5.5],
  ['9903 AA', 'Buurdorp', 'Proefland', 52.59, 5.5],
  ['9904 AA', 'Verweg', '', 52.61, 5.5],
  ['9905 AA', 'Proefdam (Gld)', 'Elders', 51.5, 5.5],
  ['09906', 'Oberdorf', 'Kreis', 50.1, 9.1],
  ['09906', 'Unterdorf', 'Kreis', 50.2, 9.2],
]
  .map(([postcode, place, region, lat, lng]) =>
    ['XX', postcode, place, 'Prov', '01', region, '', '', '', lat, lng, 6].join('\t')
  )
  .join('\n');

const BAG = `straat;huisnummer;huisletter;huisnummertoevoeging;postcode;woonplaats;gemeente;lat;lon
Kerkstraat;3;;;9901AA;Proefdam;Proefland (Z.);52.501;5.5
Kerkstraat;3;;HS;9901AA;Proefdam;Proefland;52.502;5.5
Markt;1;;;9901AA;Proefdam;Proefland;52.503;5.5
Markt;14;;;9901AA;Proefdam;Proefland;52.504;5.5
Markt;14;D;1;9901AA;Proefdam;Proefland;52.505;5.5
Oude Markt;14;;;9901AA;Proefdam;Proefland;52.506;5.5
2e Dwarsstraat;2;;;9901AA;Proefdam;Proefland;52.507;5.5
2e Dwarsstraat;5;;;9901AA;Proefdam;Proefland;52.508;5.5
Plein 1940;2;;;9901AA;Proefdam;Proefland;52.509;5.5
Tweede Dam;2;;;9902AA;Proefdam;Proefland;52.511;5.5
Tweede Dam;23;;;9902AA;Proefdam;Proefland;52.512;5.5`;

const OPENADDRESSES = `LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH
9.5,50.51,1,Große Straße,,Musterstadt,,,99070,,a
9.5,50.52,2.0,Große Straße,,Musterstadt,,,99070.0,,b
9.5,50.53,1,Am Hang,,Musterstadt,,,99070,,c`;

async function start() {
  const story = await startStory({ town: false });
  await importInto(story, 'gazetteer', BAG, { source: 'bag' });
  await importInto(story, 'gazetteer', zipOf({ 'readme.txt': 'About', 'XX.txt': GEONAMES }), { source: 'geonames' });
  await importInto(story, 'gazetteer', OPENADDRESSES, { source: 'openaddresses' });
  const volunteer = await story.volunteer();
  const add = (street: string, postcode: string, city: string) =>
    volunteer.request<Address & ErrorReply>('POST', '/addresses', { label: 'Home', street, postcode, city });
  return { story, volunteer, add };
}

test('finds the house, else the street, else the postcode', async () => {
  const { volunteer, add } = await start();
  const cases: [street: string, postcode: string, city: string, lat: number][] = [
    ['Kerkstraat 3', '9901aa', 'Proefdam', 52.501],
    ['Kerkstraat 3', ' 9901  aa ', 'proefdam', 52.501],
    ['Kerkstraat 3HS', '9901 AA', 'Proefdam', 52.502],
    ['kerk str. 3 b', '9901 AA', 'Proefdam', 52.501],
    ['3 Kerkstraat', '9901 AA', 'Proefdam', 52.501],
    ['Markt 14D-1', '9901 AA', 'Proefdam', 52.505],
    ['Oude Markt 14', '9901 AA', 'Proefdam', 52.506],
    ['2e Dwarsstraat 5', '9901 AA', 'Proefdam', 52.508],
    ['2e Dwarsstraat 2', '9901 AA', 'Proefdam', 52.507],
    ['Plein 1940 2', '9901 AA', 'Proefdam', 52.509],
    ['Dam 23 - II', '9902 AA', 'Proefdam', 52.512],
    ['2e Dam 23', '9902 AA', 'Proefdam', 52.512],
    ['Grosse Str. 2', '99070', 'Musterstadt', 50.52],
    ['Am Hang 1', '99070', 'Musterstadt', 50.53],
    // No such house: the middle of its street where the postcode has several, else the postcode's point.
    ['Markt 99', '9901 AA', 'Proefdam', 52.504],
    ['Tweede Dam 99999999999999999999', '9902 AA', 'Proefdam', 52.51],
    ['Marktweg 14', '9901 AA', 'Proefdam', 52.5],
    ['Unbekannt 1', '99070', 'Musterstadt', 50.52],
    // One postcode, two villages.
    ['Weg 1', '09906', 'Oberdorf', 50.1],
    ['Weg 1', '09906', 'Unterdorf', 50.2],
  ];
  for (const [street, postcode, city, lat] of cases) {
    const { data } = await add(street, postcode, city);
    expect(data, street).toMatchObject({ lat });
    await volunteer.call('DELETE', `/addresses/${data.id}`);
  }
});

test('an unknown or partial postcode is refused, also in a known town', async () => {
  const { add } = await start();
  for (const postcode of ['9999 AA', '9901', '-', "' or ''='"]) {
    expect(await add('Kerkstraat 3', postcode, 'Proefdam')).toMatchObject({
      status: 422,
      data: { error: 'unknown_postcode' },
    });
  }
});

test('a known city must have a point within 10 km', async () => {
  const { add } = await start();
  expect(await add('Weg 1', '9904 AA', 'PROEFDAM')).toMatchObject({
    status: 422,
    data: { error: 'city_mismatch', message: 'Postcode 9904 AA is in Verweg, not in PROEFDAM. Check both.' },
  });
  expect((await add('Weg 1', '9903 AA', 'Proefdam')).data.place).toContain('Buurdorp');
  expect((await add('Weg 1', '9904 AA', 'A name it lacks')).data.place).toContain('Verweg');
  expect((await add('Weg 1', '9905 AA', 'Proefdam')).data.place).toContain('Proefdam (Gld)');
});

test('the region is the municipality, however a list marks it, else the place', async () => {
  const { db } = (await start()).story.server.services;
  const regionOf = async (postcode: string) =>
    (await geocode(db, { label: '', street: 'Kerkstraat 3', postcode, city: '' })).region;
  expect([await regionOf('9901AA'), await regionOf('9904AA')]).toEqual(['Proefland', 'Verweg']);
});

test('without a gazetteer the refusal says so', async () => {
  const volunteer = await (await startStory({ town: false })).volunteer();
  const address = { label: 'Home', street: 'Weg 1', postcode: '9901 AA', city: 'Proefdam' };
  expect(await volunteer.request('POST', '/addresses', address)).toMatchObject({
    status: 422,
    data: { error: 'no_gazetteer' },
  });
});

test('a row without a postcode or with a wordy house number is skipped', async () => {
  const story = await startStory({ town: false });
  const file = 'postcode,number,lat,lon\n,1,52,5\n1000AA,none,52,5\n1000AA,1,52,5';
  expect(await importInto(story, 'gazetteer', file)).toMatchObject({
    loaded: 1,
    skipped: ['row 2: it has no postcode', 'row 3: its house number "none" has no digits'],
  });
});

import { type Address, distanceM, type NearbyAed, type Position, type Report } from '@cpr-alert/core';
import { type CommandResult, ServerProcess, type TestVolunteer } from '@cpr-alert/testing';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { featuresOf, FILES, pathOf, tableOf } from './files';

/** AEDs in Delft, by their OpenStreetMap ids. */
const IN_OFFICE_HOURS = 'n4923789892';
const OUTDOORS_WEST = 'n6019809663';
const OUTDOORS_SOUTH = 'n11012994142';
const OUTDOORS_EAST = 'n11012994141';

/** An AED of the file that is imported last. */
const IN_SWITZERLAND = { lat: 47.6780089, lng: 8.8311129 };

let server: ServerProcess;
let visitor: TestVolunteer;
const imported = new Map<string, CommandResult>();

beforeAll(async () => {
  const files = FILES.map((file) => ({ ...file, path: pathOf(file.name) }));
  server = await ServerProcess.start();
  for (const { kind, name, path } of files) imported.set(name, await server.run('import', kind, path));
  await server.setClock('2027-01-06T12:00:00+01:00');
  visitor = await server.volunteer({ availability: { availableNow: false } });
  // The server takes in the AEDs only some time after their import has ended.
  await vi.waitUntil(async () => (await aedsNear(IN_SWITZERLAND))[0]?.distanceM === 0, { timeout: 120_000 });
});
afterAll(() => server?.stop());

function aedsNear({ lat, lng }: Position) {
  return visitor.call<NearbyAed[]>('GET', `/aeds?lat=${lat}&lng=${lng}`);
}

async function geocoded(street: string, postcode: string, city: string) {
  const address = await visitor.call<Address>('POST', '/addresses', { label: 'Home', street, postcode, city });
  await visitor.call('DELETE', `/addresses/${address.id}`);
  return address;
}

function everyNth<Row>(step: number, rows: Row[]) {
  return rows.filter((_, index) => index % step === 1);
}

test.each(FILES)('$name loads whole', ({ name, rows }) => {
  expect(imported.get(name)).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(`Loaded ${rows} .*; skipped 0\\.`),
  });
});

test('an alarm in Delft alerts the right volunteers, on the right channel, to the right AED', async () => {
  const delft = tableOf('geonames-nl.tsv.gz', '\t').filter((row) => row[2] === 'Delft');
  const points = new Map(delft.map((row) => [row[1], { lat: Number(row[9]), lng: Number(row[10]) }]));
  const at = (postcode: string) => points.get(postcode)!;
  const aedAt = async (osmId: string) =>
    (await aedsNear(featuresOf('aeds-delft.geojson').find(({ id }) => id === osmId)!))[0]?.id;
  const livingAt = (postcode: string, fix?: Position) =>
    server.volunteer({ fix, addresses: [{ label: 'Home', street: 'Straat 1', postcode, city: 'Delft' }] });

  const victim = at('2628 AL');
  const expected = [
    { postcode: '2628 AL', channel: 'sms' },
    { postcode: '2628 BL', channel: 'push', aed: IN_OFFICE_HOURS },
    { postcode: '2627 AK', channel: 'sms', aed: OUTDOORS_WEST },
    // An indoor AED without hours is nearer to this one.
    { postcode: '2628 CD', channel: 'push', aed: OUTDOORS_SOUTH },
    { postcode: '2628 XE', channel: 'sms', aed: OUTDOORS_EAST },
    { postcode: '2611 GW', channel: 'push' },
    { postcode: '2625 AA', channel: 'sms' },
  ];
  const volunteers: TestVolunteer[] = [];
  for (const { postcode, channel } of expected) {
    volunteers.push(await (channel === 'push' ? livingAt('2612 AA', at(postcode)) : livingAt(postcode.toLowerCase())));
  }
  // Too far: one by address, and one who lives next door but is elsewhere.
  await livingAt('2614 AA');
  await livingAt('2628 AL', at('2616 LA'));

  async function raise() {
    const where = ['--lat', String(victim.lat), '--lng', String(victim.lng), '--address', 'Somewhere in 2628 AL'];
    const { stdout, stderr } = await server.run('alarm', 'raise', ...where, '--cpr', '1', '--json');
    expect(stderr).toBe('');
    return JSON.parse(stdout) as Report;
  }

  const byDay = await raise();
  expect(byDay.recipients).toMatchObject(
    await Promise.all(
      expected.map(async ({ postcode, channel, aed }, index) => ({
        volunteerId: volunteers[index]?.id,
        channel,
        task: aed ? 'aed' : 'cpr',
        aedId: aed ? await aedAt(aed) : null,
        distanceM: Math.round(distanceM(at(postcode), victim)),
      }))
    )
  );
  const sent = (await server.messages()).filter(({ alarmId }) => alarmId === byDay.id);
  expect(sent.map(({ channel, phone }) => `${channel} ${phone}`).sort()).toEqual(
    expected.map(({ channel }, index) => `${channel} ${volunteers[index]?.phone}`).sort()
  );

  await server.end(byDay);
  await server.setClock('2027-01-06T17:00:00+01:00');
  await volunteers[1]?.moveTo(at('2628 BL'));
  const afterHours = (await raise()).recipients.find(({ volunteerId }) => volunteerId === volunteers[1]?.id);
  expect(afterHours).toMatchObject({ channel: 'push', task: 'cpr', aedId: null });
});

test('addresses in Zeeland land on their own house, though GeoNames has their postcodes too', async () => {
  const rows = tableOf('bag-zeeland.csv.gz', ';');
  // A few addresses are listed twice, some metres apart.
  const listed = new Set(rows.map((row) => [...row.slice(0, 5), Number(row[8]), Number(row[9])].join()));
  for (const row of everyNth(499, rows)) {
    const [street, number, letter, addition, postcode = '', city = ''] = row;
    const typed = `${street} ${number}${letter}${addition && `-${addition}`}`;
    const { lat, lng } = await geocoded(typed, postcode, city);
    expect(listed.has([...row.slice(0, 5), lat, lng].join()), typed).toBe(true);
  }
});

test('addresses in Berlin, where a postcode has many streets, land on their own house', async () => {
  for (const row of everyNth(4, tableOf('openaddresses-berlin.csv', ','))) {
    const [lng, lat, number, street = '', , city = '', , , postcode = ''] = row;
    const typed = `${street.replace(/traße$/, 'tr.')} ${number}`;
    expect(await geocoded(typed, postcode, city), typed).toMatchObject({ lat: Number(lat), lng: Number(lng) });
  }
});

test('a Delft postcode is refused in Groningen, and accepted in a city that goes by another name', async () => {
  await expect(geocoded('Markt 87', '2611 GW', 'Groningen')).rejects.toThrow('city_mismatch');
  expect((await geocoded('Markt 87', '2611 GW', 'Den Haag')).place).toContain('Delft');
});

test('the Polish AEDs that both files hold show once', async () => {
  const all = featuresOf('aeds-poland.geojson');
  const warsaw = { lat: 52.23, lng: 21.01 };
  const listed = await aedsNear(warsaw);
  const [header = [], ...rows] = tableOf('aeds-poland.csv', ',');
  const inCsv = rows
    .filter((row) => row.length === header.length)
    .map((row) => [Number(row[5]), Number(row[7])].join());
  const inBoth = all.filter(
    ({ lat, lng }) => inCsv.includes([lat, lng].join()) && distanceM({ lat, lng }, warsaw) < 2000
  );

  expect(new Set(listed.map(({ id }) => id)).size).toBe(200);
  expect(inBoth.length).toBeGreaterThan(0);
  for (const position of inBoth) {
    const isThere = (aed: Position) => distanceM(aed, position) === 0;
    expect((await aedsNear(position)).filter(isThere)).toHaveLength(all.filter(isThere).length);
  }
});

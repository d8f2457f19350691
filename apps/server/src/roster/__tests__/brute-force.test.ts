import { type AvailabilityBlock, distanceM, type Position, travel } from '@cpr-alert/core';
import { TZDate } from '@date-fns/tz';
import { format, getISODay } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';
import { type Write } from '@/db/store';
import { type Services } from '@/services';
import { deleteAccount, findOrCreateVolunteer } from '@/volunteers/accounts';
import { addAddress, listAddresses, removeAddress } from '@/volunteers/addresses';
import { saveAvailability } from '@/volunteers/availability';
import { registerDevice } from '@/volunteers/device';

import { Roster } from '../roster';
import { stampFixes, stampVolunteer } from '../stamps';

const ZONE = 'Europe/Amsterdam';

const victims = fc.constantFrom<Position>(
  { lat: 52.01, lng: 4.36 },
  { lat: 0, lng: 0 },
  { lat: -16.8, lng: 179.9999 },
  { lat: 65.5, lng: -180 },
  { lat: 78.22, lng: 15.63 },
  { lat: 89.995, lng: 40 },
  { lat: -90, lng: 0 }
);

/** Just before both clock changes, a local midnight that ends a week, and one that ends a pause and a certificate. */
const starts = fc
  .constantFrom('2027-03-28T00:50Z', '2027-10-31T00:50Z', '2027-01-10T22:50Z', '2027-02-28T22:50Z')
  .map(Date.parse);

const offset = fc.record({
  metres: fc.oneof(fc.constantFrom(0, 1999.9999, 2000, 2000.0001), fc.integer({ min: 0, max: 3500 })),
  bearing: fc.integer({ min: 0, max: 359 }),
});
const block = fc
  .tuple(fc.constantFrom(7, 1), fc.subarray([0, 110, 120, 170, 180, 1430, 1440], { minLength: 2, maxLength: 2 }))
  .map(([weekday, [startMinute, endMinute]]) => ({ weekday, startMinute, endMinute }));
/** Too long to fit in the roster's record. */
const EVERY_OTHER_MINUTE = Array.from({ length: 100 }, (_, n) => ({
  weekday: 7,
  startMinute: 2 * n,
  endMinute: 2 * n + 1,
}));
const availability = fc.record({
  blocks: fc.oneof(fc.array(block, { maxLength: 3 }), fc.constant(EVERY_OTHER_MINUTE)),
  availableNow: fc.boolean(),
  pausedUntil: fc.option(fc.constant('2027-03-01'), { freq: 2 }),
});
const edit = fc.oneof(
  { weight: 6, arbitrary: fc.record({ fix: offset, ageMs: fc.constantFrom(0, 1, 599_999, 600_000) }) },
  { weight: 4, arbitrary: fc.record({ address: offset }) },
  { weight: 3, arbitrary: fc.record({ availability }) },
  fc.record({ cprCertDate: fc.constantFrom('2025-02-28', '2026-06-01', '2024-01-01', null) }),
  fc.record({ notificationsAllowed: fc.boolean(), locationMode: fc.constantFrom('precise' as const, 'none' as const) }),
  fc.constantFrom({ dropAddress: true }, { deleteAccount: true }, { rolledBack: true })
);
const step = fc.record({ who: fc.nat(5), edit, waitMs: fc.constantFrom(0, 0, 1, 60_000, 600_000) });

interface Person {
  id: string;
  cprCertDate: string | null;
  pausedUntil: string | null;
  availableNow: boolean;
  blocks: AvailabilityBlock[];
  pushable: boolean;
  fix: (Position & { at: number }) | null;
  addresses: Position[];
}

/** The rules in the plainest way, sharing only the haversine with the code under test. */
function bruteForce(people: Person[], victim: Position, now: number) {
  const local = new TZDate(now, ZONE);
  const today = format(local, 'yyyy-MM-dd');
  const minute = local.getHours() * 60 + local.getMinutes();
  const inBlock = (b: AvailabilityBlock) =>
    b.weekday === getISODay(local) && b.startMinute <= minute && minute < b.endMinute;

  const inRange = people.flatMap((person) => {
    const freshFix = person.fix && now - person.fix.at < 600_000 ? person.fix : null;
    const metres = Math.min(...(freshFix ? [freshFix] : person.addresses).map((place) => distanceM(place, victim)));
    const isEligible =
      person.cprCertDate !== null &&
      `${Number(person.cprCertDate.slice(0, 4)) + 2}${person.cprCertDate.slice(4)}` >= today &&
      (person.pausedUntil ?? '') <= today &&
      (person.availableNow || person.blocks.some(inBlock));
    return metres <= 2000
      ? [{ isEligible, pick: [person.id, metres, freshFix && person.pushable ? 'push' : 'sms'] as const }]
      : [];
  });
  const picks = inRange.filter(({ isEligible }) => isEligible).map(({ pick }) => pick);
  return { picks: picks.sort((a, b) => a[1] - b[1] || (a[0] < b[0] ? -1 : 1)), leftOut: inRange.length - picks.length };
}

async function certify(write: Write, person: Person, cprCertDate: string | null) {
  await write.db.updateTable('volunteers').set({ cprCertDate }).where('id', '=', person.id).execute();
  await stampVolunteer(write, person.id);
  person.cprCertDate = cprCertDate;
}

async function join(write: Write, phone: string): Promise<Person> {
  const { id } = await findOrCreateVolunteer(write, phone);
  const person = {
    id,
    cprCertDate: null,
    pausedUntil: null,
    availableNow: true,
    blocks: [],
    pushable: false,
    fix: null,
    addresses: [],
  };
  await saveAvailability(write, id, person);
  await certify(write, person, '2026-06-01');
  return person;
}

async function apply(
  services: Services,
  write: Write,
  person: Person,
  change: typeof edit extends fc.Arbitrary<infer E> ? E : never,
  victim: Position
) {
  const { id } = person;
  if ('fix' in change) {
    person.fix = { ...travel(victim, change.fix.metres, change.fix.bearing), at: write.moment.now - change.ageMs };
    await stampFixes(write, new Map([[id, person.fix]]));
  } else if ('address' in change && person.addresses.length < 3) {
    const position = travel(victim, change.address.metres, change.address.bearing);
    person.addresses.push(position);
    await addAddress(write, id, { label: '', street: '', postcode: '', city: '', place: '', region: '', ...position });
  } else if ('dropAddress' in change && person.addresses.shift()) {
    await removeAddress(write, id, (await listAddresses(write.db, id))[0].id);
  } else if ('availability' in change) {
    await saveAvailability(write, id, Object.assign(person, change.availability));
  } else if ('cprCertDate' in change) {
    await certify(write, person, change.cprCertDate);
  } else if ('locationMode' in change) {
    Object.assign(person, { pushable: change.notificationsAllowed }, change.locationMode === 'none' && { fix: null });
    await registerDevice(
      write,
      { volunteerId: id, tokenHash: '', revision: 0 },
      { platform: 'ios', pushToken: 'token', ...change }
    );
  } else if ('deleteAccount' in change) {
    await deleteAccount(services, write, id);
  } else if ('rolledBack' in change) {
    await stampFixes(write, new Map([[id, { ...victim, at: write.moment.now }]]));
    throw new RangeError('Rolled back on purpose');
  }
}

test('after any mix of edits, every node picks exactly what a brute force picks', async () => {
  const { services } = (await startStory({ town: false })).server;
  const { store, clock, db, roster } = services;
  const laggingNode = new Roster();
  await laggingNode.load(db);
  let picked = 0;

  await fc.assert(
    fc.asyncProperty(
      victims,
      starts,
      fc.array(step, { minLength: 10, maxLength: 30 }),
      async (victim, start, steps) => {
        const people = new Map<number, Person>();
        const expectAgreement = async (node: Roster) => {
          await node.catchUp(db);
          const { selected, leftOut } = node.select(victim, store.moment());
          expect({
            picks: selected.map((one) => [one.volunteerId, one.distanceM, one.channel]),
            leftOut: Object.values(leftOut).reduce((sum, count) => sum + count, 0),
          }).toEqual(bruteForce([...people.values()], victim, clock.now()));
          picked += selected.length;
        };

        clock.stopAt(start);
        try {
          for (const { who, edit: change, waitMs } of steps) {
            const person = people.get(who) ?? (await store.write((write) => join(write, `+${who}`)));
            people.set(who, person);
            await store
              .write((write) => apply(services, write, person, change, victim))
              .catch((error) => expect(error).toBeInstanceOf(RangeError));
            if ('deleteAccount' in change) people.delete(who);
            // Any later, and housekeeping could erase an old fix that the model still holds.
            clock.stopAt(Math.min(clock.now() + waitMs, start + 19 * 60_000));
            await expectAgreement(roster);
          }
          const restartedNode = new Roster();
          await restartedNode.load(db);
          await expectAgreement(restartedNode);
          await expectAgreement(laggingNode);
        } finally {
          for (const { id } of people.values()) await store.write((write) => deleteAccount(services, write, id));
        }
      }
    ),
    { seed: 4, numRuns: 150 }
  );
  expect(picked).toBeGreaterThan(2000);
});

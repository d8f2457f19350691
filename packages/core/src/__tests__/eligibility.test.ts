import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { isScheduled, toWeekSchedule } from '../availability';
import { standingOf, type StandingSource, statusOf, whyIneligible } from '../eligibility';
import { registrationProblems } from '../registration';
import { momentAt } from '../time';

const at = (instant: string) => momentAt(Date.parse(instant), 'Europe/Amsterdam');
const volunteer = (changes: Partial<StandingSource>) =>
  standingOf({ cprCertDate: '2026-06-01', pausedUntil: null, availableNow: true, blocks: [], ...changes });

test('names the first reason that fails', () => {
  const noon = at('2027-01-06T11:00Z');
  const busy = { busy: true };
  const offDuty = { ...busy, availableNow: false };
  const paused = { ...offDuty, pausedUntil: '2027-02-01' };
  const standings = [
    { ...paused, cprCertDate: null },
    { ...paused, cprCertDate: '2020-01-01' },
    paused,
    offDuty,
    busy,
    {},
  ];

  expect(
    standings.map((changes) => [whyIneligible(volunteer(changes), noon), statusOf(volunteer(changes), noon)])
  ).toEqual([
    ['not_registered', 'pending'],
    ['certificate_expired', 'expired'],
    ['paused', 'paused'],
    ['off_duty', 'active'],
    ['busy', 'active'],
    [null, 'active'],
  ]);
});

test.each([
  ['2025-01-06', '2027-01-06T22:59:59Z', '2027-01-06T23:00:00Z'],
  ['2024-02-29', '2026-02-28T22:59:59Z', '2026-02-28T23:00:00Z'],
  ['2026-02-28', '2028-02-28T22:59:59Z', '2028-02-28T23:00:00Z'],
])('a certificate of %s counts through its second anniversary, local time', (cprCertDate, last, first) => {
  expect(whyIneligible(volunteer({ cprCertDate }), at(last))).toBeNull();
  expect(whyIneligible(volunteer({ cprCertDate }), at(first))).toBe('certificate_expired');
});

test('a pause ends at local midnight, as its date begins', () => {
  const paused = volunteer({ pausedUntil: '2027-01-07' });
  expect(whyIneligible(paused, at('2027-01-06T22:59:59Z'))).toBe('paused');
  expect(whyIneligible(paused, at('2027-01-06T23:00:00Z'))).toBeNull();
});

test('a schedule is on in exactly the minutes that some block covers', () => {
  const minute = fc.integer({ min: 0, max: 47 }).map((halfHours) => halfHours * 30);
  const block = fc.tuple(fc.integer({ min: 1, max: 7 }), minute, minute).map(([weekday, a, b]) => {
    return { weekday, startMinute: Math.min(a, b), endMinute: Math.max(a, b) + 30 };
  });
  fc.assert(
    fc.property(
      fc.array(block, { maxLength: 12 }),
      fc.integer({ min: 1, max: 7 }),
      minute,
      fc.constantFrom(0, 29),
      (blocks, day, start, past) => {
        const now = start + past;
        const covered = blocks.some((b) => b.weekday === day && b.startMinute <= now && now < b.endMinute);
        expect(isScheduled(toWeekSchedule(blocks), (day - 1) * 1440 + now)).toBe(covered);
      }
    ),
    { seed: 2, numRuns: 2000 }
  );
});

describe('registration on 6 January 2027', () => {
  test.each([
    ['2011-01-06', '2025-01-06', []],
    ['2011-01-07', '2027-01-06', ['too_young']],
    ['9999-01-01', '2026-01-01', ['too_young']],
    ['1990-01-01', '2025-01-05', ['certificate_expired']],
    ['1990-01-01', '2027-01-07', ['certificate_in_future']],
  ])('born %s, certified %s: %j', (birthDate, cprCertDate, codes) => {
    expect(registrationProblems({ birthDate, cprCertDate }, '2027-01-06').map(({ code }) => code)).toEqual(codes);
  });
});

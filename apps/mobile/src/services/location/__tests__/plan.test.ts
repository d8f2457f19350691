import { DAY_MS, isAvailable, MINUTE_MS, momentAt, standingOf, toIso } from '@cpr-alert/core';
import * as fc from 'fast-check';

import { needsTracking, nextAvailableAt, reminderTime } from '../plan';

const timeZone = 'Europe/Amsterdam';
const MONDAYS = [{ weekday: 1, startMinute: 8 * 60 + 30, endMinute: 17 * 60 + 30 }];

function duty(change = {}) {
  const source = { cprCertDate: '2026-12-01', pausedUntil: null, availableNow: false, blocks: MONDAYS, ...change };
  return { standing: standingOf(source), timeZone };
}

describe('the next available time', () => {
  it.each([
    ['inside a block', '2027-01-04T09:00:00Z', {}, '2027-01-04T09:00:00.000Z'],
    ['before a block', '2027-01-04T05:00:00Z', {}, '2027-01-04T07:30:00.000Z'],
    ['at the end of the last block of the week', '2027-01-04T16:30:00Z', {}, '2027-01-11T07:30:00.000Z'],
    ['across the autumn clock change', '2027-10-29T12:00:00Z', {}, '2027-11-01T07:30:00.000Z'],
    [
      'after a pause',
      '2027-01-04T09:00:00Z',
      { availableNow: true, pausedUntil: '2027-02-01' },
      '2027-01-31T23:00:00.000Z',
    ],
  ])('%s', (_, from, change, expected) => {
    expect(toIso(nextAvailableAt(duty(change), Date.parse(from))!)).toBe(expected);
  });

  it('does not exist without blocks, or if the certificate runs out first', () => {
    const now = Date.parse('2027-01-05T09:00:00Z');
    expect(nextAvailableAt(duty({ blocks: [] }), now)).toBeNull();
    expect(nextAvailableAt(duty({ cprCertDate: '2025-01-08' }), now)).toBeNull();
  });

  it('is always a time at which the server would count the volunteer as available', () => {
    const block = fc
      .record({
        weekday: fc.integer({ min: 1, max: 7 }),
        startMinute: fc.nat(1439),
        length: fc.integer({ min: 1, max: 600 }),
      })
      .map(({ length, ...start }) => ({ ...start, endMinute: Math.min(1440, start.startMinute + length) }));
    fc.assert(
      fc.property(fc.array(block, { minLength: 1, maxLength: 4 }), fc.nat(365 * DAY_MS), (blocks, offset) => {
        const from = Date.parse('2027-01-01') + offset;
        const next = nextAvailableAt(duty({ blocks }), from)!;
        expect(next).toBeGreaterThanOrEqual(from);
        expect(isAvailable(duty({ blocks }).standing, momentAt(next, timeZone))).toBe(true);
      }),
      { seed: 110, numRuns: 300 }
    );
  });
});

it('tracks between weekly blocks and through a short pause, but not through a long one', () => {
  const now = Date.parse('2027-01-04T17:00:00Z');
  expect(needsTracking(duty(), now)).toBe(true);
  expect(needsTracking(duty({ availableNow: true, pausedUntil: '2027-01-08' }), now)).toBe(true);
  expect(needsTracking(duty({ availableNow: true, pausedUntil: '2027-02-01' }), now)).toBe(false);
});

it.each([
  ['in a block', '2027-01-04T09:00:00Z', '2027-01-04T09:20:00Z'],
  ['near the end of a block', '2027-01-04T16:25:00Z', '2027-01-11T07:50:00Z'],
  ['just before a block', '2027-01-04T07:25:00Z', '2027-01-04T07:50:00Z'],
])('reminds after 20 silent minutes of available time, counting from %s', (_, now, expected) => {
  expect((reminderTime(duty(), Date.parse(now))! - Date.parse(expected)) / MINUTE_MS).toBe(0);
});

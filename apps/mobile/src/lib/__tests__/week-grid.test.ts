import { availabilityInputSchema, isScheduled, toWeekSchedule } from '@cpr-alert/core';
import * as fc from 'fast-check';

import { addHours, coverageOf, mergeBlocks, toggleCell, totalMinutes, WHOLE_WEEK } from '@/lib/week-grid';

const block = (weekday: number, from: number, until: number) => ({
  weekday,
  startMinute: from * 60,
  endMinute: until * 60,
});

it('joins neighbouring cells into one block, and splits it again', () => {
  const joined = toggleCell(toggleCell([], block(2, 6, 12)), block(2, 12, 18));
  expect(joined).toEqual([block(2, 6, 18)]);
  expect(toggleCell([block(2, 0, 24)], block(2, 6, 12))).toEqual([block(2, 0, 6), block(2, 12, 24)]);
});

it('fills a partly chosen cell and keeps the exact hours outside it', () => {
  const office = [block(1, 8.5, 17.5)];
  expect(coverageOf(office, block(1, 6, 12))).toBe('part');
  expect(toggleCell(office, block(1, 6, 12))).toEqual([block(1, 6, 17.5)]);
});

it('makes a night two blocks, also from Sunday into Monday', () => {
  expect(addHours([], { weekdays: [7], from: 22 * 60, until: 7 * 60 })).toEqual([block(1, 0, 7), block(7, 22, 24)]);
});

it('takes 00:00 and 24:00 alike as the end of an evening', () => {
  for (const until of [0, 1440]) {
    expect(addHours([], { weekdays: [3], from: 18 * 60, until })).toEqual([block(3, 18, 24)]);
  }
});

it('never lets a block run on past midnight', () => {
  expect(mergeBlocks(WHOLE_WEEK)).toEqual(WHOLE_WEEK);
  expect(totalMinutes(WHOLE_WEEK)).toBe(168 * 60);
});

it('changes only the tapped cell, and always gives blocks that the server takes', () => {
  const weekday = fc.integer({ min: 1, max: 7 });
  const minute = fc.integer({ min: 0, max: 1440 });
  const hours = fc.record({ weekdays: fc.array(weekday, { maxLength: 3 }), from: minute, until: minute });
  const property = fc.property(fc.array(hours, { maxLength: 4 }), weekday, fc.nat(3), (added, day, part) => {
    const cell = block(day, part * 6, part * 6 + 6);
    const before = added.reduce(addHours, mergeBlocks([]));
    const after = toggleCell(before, cell);
    expect(availabilityInputSchema.safeParse({ blocks: after, availableNow: false }).success).toBe(true);

    const [was, is, inCell] = [before, after, [cell]].map(toWeekSchedule);
    const fills = coverageOf(before, cell) !== 'all';
    const wrong = Array.from({ length: 7 * 1440 }, (_, at) => at).filter(
      (at) => isScheduled(is!, at) !== (isScheduled(inCell!, at) ? fills : isScheduled(was!, at))
    );
    expect(wrong).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

import { type AvailabilityBlock, MINUTES_PER_DAY, toWeekSchedule } from '@cpr-alert/core';

type Blocks = readonly AvailabilityBlock[];

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** The grid's columns. Four keep each cell wide enough for a thumb; exact times are typed. */
export const DAY_PARTS = (['night', 'morning', 'afternoon', 'evening'] as const).map((name, index) => ({
  name,
  startMinute: index * 6 * 60,
  endMinute: (index + 1) * 6 * 60,
}));

export const WHOLE_WEEK: Blocks = WEEKDAYS.map((weekday) => ({ weekday, startMinute: 0, endMinute: MINUTES_PER_DAY }));

const hasLength = (block: AvailabilityBlock): boolean => block.startMinute < block.endMinute;

/** The pieces of the blocks that lie inside the window. */
export function blocksWithin(blocks: Blocks, window: AvailabilityBlock): AvailabilityBlock[] {
  return blocks
    .filter(({ weekday }) => weekday === window.weekday)
    .map(({ weekday, startMinute, endMinute }) => ({
      weekday,
      startMinute: Math.max(startMinute, window.startMinute),
      endMinute: Math.min(endMinute, window.endMinute),
    }))
    .filter(hasLength);
}

/** The same minutes as the fewest blocks, in order. */
export function mergeBlocks(blocks: Blocks): AvailabilityBlock[] {
  return WEEKDAYS.flatMap((weekday) => {
    const midnight = (weekday - 1) * MINUTES_PER_DAY;
    const switches = toWeekSchedule(blocks.filter((block) => block.weekday === weekday));
    return switches.flatMap((on, index) => {
      const off = index % 2 === 0 ? switches[index + 1] : undefined;
      return off === undefined ? [] : [{ weekday, startMinute: on - midnight, endMinute: off - midnight }];
    });
  });
}

export function totalMinutes(blocks: Blocks): number {
  return mergeBlocks(blocks).reduce((sum, block) => sum + block.endMinute - block.startMinute, 0);
}

export function coverageOf(blocks: Blocks, cell: AvailabilityBlock): 'none' | 'part' | 'all' {
  const minutes = totalMinutes(blocksWithin(blocks, cell));
  if (minutes === 0) return 'none';
  return minutes === totalMinutes([cell]) ? 'all' : 'part';
}

/** Empties a full cell, and fills any other. */
export function toggleCell(blocks: Blocks, cell: AvailabilityBlock): AvailabilityBlock[] {
  if (coverageOf(blocks, cell) !== 'all') return mergeBlocks([...blocks, cell]);
  return mergeBlocks([
    ...blocks.filter(({ weekday }) => weekday !== cell.weekday),
    ...blocksWithin(blocks, { ...cell, startMinute: 0, endMinute: cell.startMinute }),
    ...blocksWithin(blocks, { ...cell, startMinute: cell.endMinute, endMinute: MINUTES_PER_DAY }),
  ]);
}

export interface WeeklyHours {
  readonly weekdays: readonly number[];
  readonly from: number;
  readonly until: number;
}

/** Hours that end at or before their start run through midnight, into the next day. */
export function addHours(blocks: Blocks, { weekdays, from, until }: WeeklyHours): AvailabilityBlock[] {
  const added = weekdays.flatMap((weekday) =>
    from < until
      ? [{ weekday, startMinute: from, endMinute: until }]
      : [
          { weekday, startMinute: from, endMinute: MINUTES_PER_DAY },
          { weekday: (weekday % 7) + 1, startMinute: 0, endMinute: until },
        ]
  );
  return mergeBlocks([...blocks, ...added.filter(hasLength)]);
}

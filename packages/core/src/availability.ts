import { MINUTES_PER_DAY } from './time';

/** Wall-clock minutes [start, end) on one weekday; Monday is 1. */
export interface AvailabilityBlock {
  readonly weekday: number;
  readonly startMinute: number;
  readonly endMinute: number;
}

/**
 * The minutes of the week at which availability switches on and off, in turn and ascending.
 * One flat list keeps a country's schedules small in memory and quick to check.
 */
export type WeekSchedule = readonly number[];

export function toWeekSchedule(blocks: readonly AvailabilityBlock[]): WeekSchedule {
  const spans = blocks
    .map(({ weekday, startMinute, endMinute }) => {
      const midnight = (weekday - 1) * MINUTES_PER_DAY;
      return { on: midnight + startMinute, off: midnight + endMinute };
    })
    .sort((a, b) => a.on - b.on);

  const switches: number[] = [];
  for (const { on, off } of spans) {
    const lastOff = switches.at(-1);
    if (lastOff !== undefined && on <= lastOff) switches[switches.length - 1] = Math.max(lastOff, off);
    else switches.push(on, off);
  }
  return switches;
}

export function isScheduled(schedule: WeekSchedule, weekMinute: number): boolean {
  let isOn = false;
  for (const switchMinute of schedule) {
    if (switchMinute > weekMinute) break;
    isOn = !isOn;
  }
  return isOn;
}

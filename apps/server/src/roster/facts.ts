import {
  type CalendarDate,
  type Candidate,
  DAY_MS,
  type FixHolder,
  type Position,
  toIso,
  type WeekSchedule,
} from '@cpr-alert/core';

export type RosterEntry = Candidate & FixHolder;

/** What selection knows of a volunteer, apart from the fix, which changes far more often. */
export type Facts = Omit<RosterEntry, 'id' | 'fix'>;

/**
 * A stored format: byte offsets, little-endian. The addresses are pairs of doubles, and the schedule follows them as
 * 16-bit minutes. A starting node copies these bytes into its table as they are, which is what makes it start quickly.
 */
const AT = { certifiedThrough: 0, pausedUntil: 4, flags: 8, addressCount: 9, switchCount: 10, addresses: 12 } as const;
export const FLAG = { availableNow: 1, busy: 2, pushable: 4, sharesLocation: 8 } as const;
const ADDRESS_BYTES = 16;
const NO_DATE = -(2 ** 31);

function toDay(date: CalendarDate | null): number {
  return date === null ? NO_DATE : Date.parse(date) / DAY_MS;
}

const dateByDay = new Array<CalendarDate | undefined>(2 ** 16).fill(undefined);

function toDate(day: number): CalendarDate | null {
  if (day === NO_DATE) return null;
  const known = dateByDay[day];
  if (known !== undefined) return known;
  const date = toIso(day * DAY_MS).slice(0, 10);
  if (day >= 0 && day < dateByDay.length) dateByDay[day] = date;
  return date;
}

/** In base64, as the drivers read text faster than bytes. */
export function encodeFacts(facts: Facts): string {
  const { addresses, schedule } = facts;
  const bytes = Buffer.alloc(AT.addresses + ADDRESS_BYTES * addresses.length + 2 * schedule.length);
  const flagNames = Object.keys(FLAG) as (keyof typeof FLAG)[];

  bytes.writeInt32LE(toDay(facts.certifiedThrough), AT.certifiedThrough);
  bytes.writeInt32LE(toDay(facts.pausedUntil), AT.pausedUntil);
  bytes.writeUInt8(
    flagNames.reduce((flags, name) => (facts[name] ? flags | FLAG[name] : flags), 0),
    AT.flags
  );
  bytes.writeUInt8(addresses.length, AT.addressCount);
  let offset = bytes.writeUInt16LE(schedule.length, AT.switchCount);
  for (const { lat, lng } of addresses) offset = bytes.writeDoubleLE(lng, bytes.writeDoubleLE(lat, offset));
  for (const minute of schedule) offset = bytes.writeUInt16LE(minute, offset);
  return bytes.toString('base64');
}

// Each of these reads one fact in place, from encoded facts that begin at `start`.

export function certifiedThroughIn(bytes: DataView, start: number): CalendarDate | null {
  return toDate(bytes.getInt32(start + AT.certifiedThrough, true));
}

export function pausedUntilIn(bytes: DataView, start: number): CalendarDate | null {
  return toDate(bytes.getInt32(start + AT.pausedUntil, true));
}

export function flagIn(bytes: DataView, start: number, flag: number): boolean {
  return (bytes.getUint8(start + AT.flags) & flag) !== 0;
}

export function addressesIn(bytes: DataView, start: number): Position[] {
  const addresses = new Array<Position>(bytes.getUint8(start + AT.addressCount));
  for (let rank = 0, at = start + AT.addresses; rank < addresses.length; rank++, at += ADDRESS_BYTES) {
    addresses[rank] = { lat: bytes.getFloat64(at, true), lng: bytes.getFloat64(at + 8, true) };
  }
  return addresses;
}

export function scheduleIn(bytes: DataView, start: number): WeekSchedule {
  const first = start + AT.addresses + ADDRESS_BYTES * bytes.getUint8(start + AT.addressCount);
  const switches = new Array<number>(bytes.getUint16(start + AT.switchCount, true));
  for (let rank = 0; rank < switches.length; rank++) switches[rank] = bytes.getUint16(first + 2 * rank, true);
  return switches;
}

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
const FLAG = { availableNow: 1, busy: 2, pushable: 4, sharesLocation: 8 } as const;
const ADDRESS_BYTES = 16;
const NO_DATE = -(2 ** 31);

function toDay(date: CalendarDate | null): number {
  return date === null ? NO_DATE : Date.parse(date) / DAY_MS;
}

const dateByDay = new Map<number, CalendarDate | null>([[NO_DATE, null]]);

function toDate(day: number): CalendarDate | null {
  const known = dateByDay.get(day);
  if (known !== undefined) return known;
  const date = toIso(day * DAY_MS).slice(0, 10);
  dateByDay.set(day, date);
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

/** Reads encoded facts in place, and only those that are asked for. It has no fields to spread. */
export class EncodedFacts implements Facts {
  constructor(
    private readonly bytes: DataView,
    private readonly start: number
  ) {}

  get certifiedThrough(): CalendarDate | null {
    return toDate(this.bytes.getInt32(this.start + AT.certifiedThrough, true));
  }
  get pausedUntil(): CalendarDate | null {
    return toDate(this.bytes.getInt32(this.start + AT.pausedUntil, true));
  }
  get availableNow(): boolean {
    return this.has(FLAG.availableNow);
  }
  get busy(): boolean {
    return this.has(FLAG.busy);
  }
  get pushable(): boolean {
    return this.has(FLAG.pushable);
  }
  get sharesLocation(): boolean {
    return this.has(FLAG.sharesLocation);
  }

  get addresses(): Position[] {
    const { bytes, start } = this;
    const addresses = new Array<Position>(bytes.getUint8(start + AT.addressCount));
    for (let rank = 0, at = start + AT.addresses; rank < addresses.length; rank++, at += ADDRESS_BYTES) {
      addresses[rank] = { lat: bytes.getFloat64(at, true), lng: bytes.getFloat64(at + 8, true) };
    }
    return addresses;
  }

  get schedule(): WeekSchedule {
    const { bytes, start } = this;
    const first = start + AT.addresses + ADDRESS_BYTES * bytes.getUint8(start + AT.addressCount);
    const switches = new Array<number>(bytes.getUint16(start + AT.switchCount, true));
    for (let rank = 0; rank < switches.length; rank++) switches[rank] = bytes.getUint16(first + 2 * rank, true);
    return switches;
  }

  private has(flag: number): boolean {
    return (this.bytes.getUint8(this.start + AT.flags) & flag) !== 0;
  }
}

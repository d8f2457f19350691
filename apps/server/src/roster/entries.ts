import { type CalendarDate, type Fix, MAX_ADDRESSES, type Position, type WeekSchedule } from '@cpr-alert/core';

import { type Facts, type RosterEntry } from './facts';

/** A volunteer's place in the table, for as long as the process lives. */
export type Seat = number;

/** Byte offsets in one volunteer's record. A position is two doubles, and `fixAt` is NaN without a fix. */
const AT = {
  lastRead: 0,
  certifiedThrough: 4,
  pausedUntil: 8,
  flags: 12,
  addressCount: 13,
  switchCount: 14,
  fixAt: 16,
  fix: 24,
  addresses: 40,
  switches: 40 + 16 * MAX_ADDRESSES,
} as const;
const RECORD_BYTES = 160;
const SWITCHES_IN_RECORD = (RECORD_BYTES - AT.switches) / 2;
const FLAG = { availableNow: 1, busy: 2, pushable: 4, sharesLocation: 8 } as const;
const LITTLE_ENDIAN = true;

interface Table {
  records: DataView;
  readonly ids: string[];
  /** Records hold dates by their index here. */
  readonly dates: (CalendarDate | null)[];
  readonly longSchedules: Map<Seat, WeekSchedule>;
}

/** A window on one record. It reads only what is asked for, and has no fields to spread. */
class Entry implements RosterEntry {
  constructor(
    private readonly table: Table,
    private readonly seat: Seat
  ) {}

  get id(): string {
    return this.table.ids[this.seat] as string;
  }
  get certifiedThrough(): CalendarDate | null {
    return this.date(AT.certifiedThrough);
  }
  get pausedUntil(): CalendarDate | null {
    return this.date(AT.pausedUntil);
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
  get fix(): Fix | null {
    const at = this.double(AT.fixAt);
    return Number.isNaN(at) ? null : { lat: this.double(AT.fix), lng: this.double(AT.fix + 8), at };
  }
  get addresses(): Position[] {
    const addresses = new Array<Position>(this.table.records.getUint8(this.offset(AT.addressCount)));
    for (let rank = 0; rank < addresses.length; rank++) {
      addresses[rank] = { lat: this.double(AT.addresses + 16 * rank), lng: this.double(AT.addresses + 16 * rank + 8) };
    }
    return addresses;
  }
  get schedule(): WeekSchedule {
    const count = this.short(AT.switchCount);
    if (count > SWITCHES_IN_RECORD) return this.table.longSchedules.get(this.seat) as WeekSchedule;
    const switches = new Array<number>(count);
    for (let rank = 0; rank < count; rank++) switches[rank] = this.short(AT.switches + 2 * rank);
    return switches;
  }

  private offset(field: number): number {
    return this.seat * RECORD_BYTES + field;
  }
  private double(field: number): number {
    return this.table.records.getFloat64(this.offset(field), LITTLE_ENDIAN);
  }
  private short(field: number): number {
    return this.table.records.getUint16(this.offset(field), LITTLE_ENDIAN);
  }
  private date(field: number): CalendarDate | null {
    return this.table.dates[this.table.records.getInt32(this.offset(field), LITTLE_ENDIAN)] ?? null;
  }
  private has(flag: number): boolean {
    return (this.table.records.getUint8(this.offset(AT.flags)) & flag) !== 0;
  }
}

/**
 * The roster's entries, as one flat record each. As a tree of small objects an entry would cost a dozen cache misses
 * to read, and those would be most of a selection's time.
 */
export class Entries {
  readonly #table: Table = { records: new DataView(new ArrayBuffer(0)), ids: [], dates: [], longSchedules: new Map() };
  readonly #dateIndexes = new Map<CalendarDate | null, number>();
  #reading = 0;

  add(id: string): Seat {
    const seat = this.#table.ids.push(id) - 1;
    const { buffer } = this.#table.records;
    if (seat * RECORD_BYTES === buffer.byteLength) {
      const larger = new Uint8Array(2 * buffer.byteLength + RECORD_BYTES);
      larger.set(new Uint8Array(buffer));
      this.#table.records = new DataView(larger.buffer);
    }
    return seat;
  }

  setFacts(seat: Seat, facts: Facts): void {
    const { records, longSchedules } = this.#table;
    const { addresses, schedule } = facts;
    const start = seat * RECORD_BYTES;
    const flags =
      (facts.availableNow ? FLAG.availableNow : 0) |
      (facts.busy ? FLAG.busy : 0) |
      (facts.pushable ? FLAG.pushable : 0) |
      (facts.sharesLocation ? FLAG.sharesLocation : 0);

    records.setUint8(start + AT.flags, flags);
    records.setInt32(start + AT.certifiedThrough, this.#indexOf(facts.certifiedThrough), LITTLE_ENDIAN);
    records.setInt32(start + AT.pausedUntil, this.#indexOf(facts.pausedUntil), LITTLE_ENDIAN);
    records.setUint8(start + AT.addressCount, addresses.length);
    addresses.forEach((address, rank) => this.#setPosition(start + AT.addresses + 16 * rank, address));
    records.setUint16(start + AT.switchCount, schedule.length, LITTLE_ENDIAN);
    if (schedule.length > SWITCHES_IN_RECORD) longSchedules.set(seat, schedule);
    else schedule.forEach((minute, rank) => records.setUint16(start + AT.switches + 2 * rank, minute, LITTLE_ENDIAN));
  }

  setFix(seat: Seat, fix: Fix | null): void {
    this.#table.records.setFloat64(seat * RECORD_BYTES + AT.fixAt, fix?.at ?? NaN, LITTLE_ENDIAN);
    this.#setPosition(seat * RECORD_BYTES + AT.fix, fix ?? { lat: NaN, lng: NaN });
  }

  at(seat: Seat): RosterEntry {
    return new Entry(this.#table, seat);
  }

  /** The entry of each of these seats once, however often it is named. */
  distinct(seats: readonly Seat[]): RosterEntry[] {
    const { records } = this.#table;
    const reading = (this.#reading = (this.#reading + 1) | 0);
    const entries: RosterEntry[] = [];
    for (const seat of seats) {
      if (records.getInt32(seat * RECORD_BYTES + AT.lastRead, LITTLE_ENDIAN) === reading) continue;
      records.setInt32(seat * RECORD_BYTES + AT.lastRead, reading, LITTLE_ENDIAN);
      entries.push(this.at(seat));
    }
    return entries;
  }

  #setPosition(offset: number, { lat, lng }: Position): void {
    this.#table.records.setFloat64(offset, lat, LITTLE_ENDIAN);
    this.#table.records.setFloat64(offset + 8, lng, LITTLE_ENDIAN);
  }

  #indexOf(date: CalendarDate | null): number {
    const index = this.#dateIndexes.get(date) ?? this.#table.dates.push(date) - 1;
    this.#dateIndexes.set(date, index);
    return index;
  }
}

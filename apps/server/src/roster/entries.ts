import { type CalendarDate, type Fix, type Position, type WeekSchedule } from '@cpr-alert/core';

import { addressesIn, certifiedThroughIn, FLAG, flagIn, pausedUntilIn, type RosterEntry, scheduleIn } from './facts';

/** A volunteer's place in the table, for as long as the process lives. */
export type Seat = number;

/** Byte offsets in one volunteer's record. `fixAt` is NaN without a fix. */
const AT = { fixAt: 0, fixLat: 8, fixLng: 16, lastRank: 24, hasLongFacts: 28, facts: 29 } as const;
const RECORD_BYTES = 160;
const CACHE_LINE_BYTES = 64;

interface Table {
  records: DataView;
  readonly ids: string[];
  /** Of the few whose schedule is too long for a record. */
  readonly longFacts: Map<Seat, DataView>;
}

/** A window on one record. It reads only what is asked for, and has no fields to spread. */
class Entry implements RosterEntry {
  // Declared and not defined, and without a base class: a selection makes hundreds of these, and both slow that down.
  declare private readonly table: Table;
  declare private readonly seat: Seat;

  constructor(table: Table, seat: Seat) {
    this.table = table;
    this.seat = seat;
  }

  private get isLong(): boolean {
    return this.table.records.getUint8(this.seat * RECORD_BYTES + AT.hasLongFacts) === 1;
  }
  /** Only the schedule, which comes last, can run past the end of a record. */
  get schedule(): WeekSchedule {
    return this.isLong
      ? scheduleIn(this.table.longFacts.get(this.seat) as DataView, 0)
      : scheduleIn(this.table.records, this.factsStart);
  }
  get certifiedThrough(): CalendarDate | null {
    return certifiedThroughIn(this.table.records, this.factsStart);
  }
  get pausedUntil(): CalendarDate | null {
    return pausedUntilIn(this.table.records, this.factsStart);
  }
  get availableNow(): boolean {
    return flagIn(this.table.records, this.factsStart, FLAG.availableNow);
  }
  get busy(): boolean {
    return flagIn(this.table.records, this.factsStart, FLAG.busy);
  }
  get pushable(): boolean {
    return flagIn(this.table.records, this.factsStart, FLAG.pushable);
  }
  get sharesLocation(): boolean {
    return flagIn(this.table.records, this.factsStart, FLAG.sharesLocation);
  }
  get addresses(): Position[] {
    return addressesIn(this.table.records, this.factsStart);
  }
  private get factsStart(): number {
    return this.seat * RECORD_BYTES + AT.facts;
  }

  get id(): string {
    return this.table.ids[this.seat] as string;
  }

  get fix(): Fix | null {
    const { records } = this.table;
    const start = this.seat * RECORD_BYTES;
    const at = records.getFloat64(start + AT.fixAt, true);
    if (Number.isNaN(at)) return null;
    return { lat: records.getFloat64(start + AT.fixLat, true), lng: records.getFloat64(start + AT.fixLng, true), at };
  }
}

function viewOf({ buffer, byteOffset, byteLength }: Buffer): DataView {
  return new DataView(buffer, byteOffset, byteLength);
}

/**
 * The roster's entries, as one flat record each. As a tree of small objects an entry would cost a dozen cache misses
 * to read, and those would be most of a selection's time.
 */
export class Entries {
  #bytes = Buffer.alloc(RECORD_BYTES);
  readonly #table: Table = { records: viewOf(this.#bytes), ids: [], longFacts: new Map() };
  /** Keeps the compiler from dropping the reads that fetch records ahead. */
  #fetched = 0;

  add(id: string): Seat {
    const seat = this.#table.ids.push(id) - 1;
    if (seat * RECORD_BYTES === this.#bytes.length) {
      const larger = Buffer.alloc(2 * this.#bytes.length);
      larger.set(this.#bytes);
      [this.#bytes, this.#table.records] = [larger, viewOf(larger)];
    }
    return seat;
  }

  setFacts(seat: Seat, encoded: string): void {
    const start = seat * RECORD_BYTES;
    const room = RECORD_BYTES - AT.facts;
    const isLong = this.#bytes.write(encoded, start + AT.facts, room, 'base64') === room;
    this.#bytes[start + AT.hasLongFacts] = Number(isLong);
    if (isLong) this.#table.longFacts.set(seat, viewOf(Buffer.from(encoded, 'base64')));
  }

  setFix(seat: Seat, fix: Fix | null): void {
    const { records } = this.#table;
    const start = seat * RECORD_BYTES;
    records.setFloat64(start + AT.fixAt, fix?.at ?? NaN, true);
    records.setFloat64(start + AT.fixLat, fix?.lat ?? NaN, true);
    records.setFloat64(start + AT.fixLng, fix?.lng ?? NaN, true);
  }

  at(seat: Seat): RosterEntry {
    return new Entry(this.#table, seat);
  }

  /** The entry of each of these seats once, however often it is named. */
  distinct(seats: readonly Seat[]): RosterEntry[] {
    const { records } = this.#table;
    // This pass has no branch to guess, so the processor fetches many records at once, and both halves of each.
    for (let rank = 0; rank < seats.length; rank++) {
      const start = (seats[rank] as Seat) * RECORD_BYTES;
      this.#fetched ^= records.getUint8(start) ^ records.getUint8(start + CACHE_LINE_BYTES);
      records.setInt32(start + AT.lastRank, rank, true);
    }

    const entries: RosterEntry[] = [];
    for (let rank = 0; rank < seats.length; rank++) {
      const seat = seats[rank] as Seat;
      if (records.getInt32(seat * RECORD_BYTES + AT.lastRank, true) === rank) entries.push(this.at(seat));
    }
    return entries;
  }
}

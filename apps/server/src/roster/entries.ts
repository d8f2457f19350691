import { type Fix, MAX_ADDRESSES, type Position } from '@cpr-alert/core';

import { type Facts, type RosterEntry } from './facts';

/** A volunteer's place in the arrays, for as long as the process lives. */
export type Seat = number;

const FLAG = { availableNow: 1, busy: 2, pushable: 4, sharesLocation: 8 };

/** Offsets among one volunteer's numbers. A missing fix or address is NaN. */
const LAST_SEEN = 0;
const FLAGS = 1;
const FIX_AT = 2;
const FIX = 3;
const ADDRESSES = 5;
const NUMBERS_EACH = ADDRESSES + 2 * MAX_ADDRESSES;

type References = Pick<RosterEntry, 'id' | 'certifiedThrough' | 'pausedUntil' | 'schedule'>;

/**
 * The roster's entries, packed. As a tree of small objects each would cost a dozen cache misses to read,
 * and those would be most of a selection's time.
 */
export class Entries {
  readonly #references: References[] = [];
  #numbers = new Float64Array(1024 * NUMBERS_EACH);
  #reading = 0;

  /** A new seat, to be filled with `setFacts`. */
  add(): Seat {
    const seat = this.#references.length;
    if (seat * NUMBERS_EACH === this.#numbers.length) {
      const larger = new Float64Array(2 * this.#numbers.length);
      larger.set(this.#numbers);
      this.#numbers = larger;
    }
    return seat;
  }

  setFacts(seat: Seat, id: string, facts: Facts): void {
    const { certifiedThrough, pausedUntil, schedule, addresses } = facts;
    const start = seat * NUMBERS_EACH;
    this.#references[seat] = { id, certifiedThrough, pausedUntil, schedule };
    this.#numbers[start + FLAGS] =
      (facts.availableNow ? FLAG.availableNow : 0) |
      (facts.busy ? FLAG.busy : 0) |
      (facts.pushable ? FLAG.pushable : 0) |
      (facts.sharesLocation ? FLAG.sharesLocation : 0);
    for (let rank = 0; rank < MAX_ADDRESSES; rank++) this.#setPosition(start + ADDRESSES + 2 * rank, addresses[rank]);
  }

  setFix(seat: Seat, fix: Fix | null): void {
    this.#numbers[seat * NUMBERS_EACH + FIX_AT] = fix?.at ?? NaN;
    this.#setPosition(seat * NUMBERS_EACH + FIX, fix);
  }

  read(seat: Seat): RosterEntry {
    const start = seat * NUMBERS_EACH;
    const { id, certifiedThrough, pausedUntil, schedule } = this.#references[seat] as References;
    const flags = this.#number(start + FLAGS);
    const at = this.#number(start + FIX_AT);

    const addresses: Position[] = [];
    for (
      let offset = start + ADDRESSES;
      offset < start + NUMBERS_EACH && !Number.isNaN(this.#number(offset));
      offset += 2
    ) {
      addresses.push({ lat: this.#number(offset), lng: this.#number(offset + 1) });
    }
    return {
      id,
      certifiedThrough,
      pausedUntil,
      schedule,
      availableNow: (flags & FLAG.availableNow) !== 0,
      busy: (flags & FLAG.busy) !== 0,
      pushable: (flags & FLAG.pushable) !== 0,
      sharesLocation: (flags & FLAG.sharesLocation) !== 0,
      fix: Number.isNaN(at) ? null : { lat: this.#number(start + FIX), lng: this.#number(start + FIX + 1), at },
      addresses,
    };
  }

  /** Reads each of these seats once, however often it is named. */
  readDistinct(seats: readonly Seat[]): RosterEntry[] {
    const reading = ++this.#reading;
    const distinct = seats.filter((seat) => {
      const isNew = this.#numbers[seat * NUMBERS_EACH + LAST_SEEN] !== reading;
      this.#numbers[seat * NUMBERS_EACH + LAST_SEEN] = reading;
      return isNew;
    });
    return distinct.map((seat) => this.read(seat));
  }

  #number(offset: number): number {
    return this.#numbers[offset] as number;
  }

  #setPosition(offset: number, position: Position | null | undefined): void {
    this.#numbers[offset] = position?.lat ?? NaN;
    this.#numbers[offset + 1] = position?.lng ?? NaN;
  }
}

import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import {
  type Aed,
  distanceM,
  type Instant,
  METRES_PER_DEGREE_NORTH,
  type Moment,
  momentAt,
  type NearbyAed,
  type Position,
} from '@cpr-alert/core';

import { type ImportedTables } from '@/db/imported-tables';
import { type Db } from '@/db/schema';
import { sourcesOf } from '@/imports/sources';
import { Grid } from '@/roster/grid';

import { spotOf } from './load';
import { ALWAYS, BY_CALENDAR, compile, type IsOpen } from './schedule';

const ROWS_PER_READ = 500;

type Row = ImportedTables['aeds'];

interface Listed {
  readonly aed: Aed;
  readonly isOpen: IsOpen;
}

function toAed({ id, lat, lng, locationDescription, accessNotes, openingHours, lastCheckedAt, schedule }: Row): Aed {
  return { id, lat, lng, locationDescription, accessNotes, open247: schedule === ALWAYS, openingHours, lastCheckedAt };
}

/** Every imported AED, in memory, so that an alarm needs no query to find the open ones. */
export class AedCatalog {
  #importIds: number[] = [];
  #listed: Listed[] = [];
  /** Holds indexes into the list. */
  #grid = new Grid();

  constructor(
    private readonly db: Db,
    private readonly timeZone: string,
    private readonly country: string
  ) {}

  /** Follows the imports. Until a new list is complete, the old one stays in use. */
  async refresh(): Promise<void> {
    let published = await this.#published();
    while (published.join() !== this.#importIds.join()) {
      const importIds = published;
      const { listed, grid } = await this.#read(importIds);
      // An import that was replaced meanwhile may have lost rows under our hands.
      published = await this.#published();
      if (published.join() !== importIds.join()) continue;
      [this.#importIds, this.#listed, this.#grid] = [importIds, listed, grid];
    }
  }

  openNear(position: Position, radiusM: number, now: Instant): Aed[] {
    const moment = momentAt(now, this.timeZone);
    return this.#grid
      .near(position, radiusM)
      .map((index) => this.#listed[index] as Listed)
      .filter(({ aed, isOpen }) => distanceM(position, aed) <= radiusM && isOpen(moment))
      .map(({ aed }) => aed);
  }

  /** Open or not, however far; nearest first. */
  nearest(position: Position, count: number): NearbyAed[] {
    const best: { aed: Aed; metres: number }[] = [];
    let cutOffM = Infinity;
    const trim = (): void => {
      best.sort((a, b) => a.metres - b.metres).splice(count);
      cutOffM = best[count - 1]?.metres ?? Infinity;
    };

    for (const { aed } of this.#listed) {
      if (Math.abs(aed.lat - position.lat) * METRES_PER_DEGREE_NORTH > cutOffM) continue;
      const metres = distanceM(position, aed);
      if (metres < cutOffM && best.push({ aed, metres }) === 2 * count) trim();
    }
    trim();
    return best.map(({ aed, metres }) => ({ ...aed, distanceM: Math.round(metres) }));
  }

  async #published(): Promise<number[]> {
    return (await sourcesOf(this.db, 'aeds')).map(({ importId }) => importId);
  }

  /** The newest import comes first, and hides an older one's AED with the same id or on the same spot. */
  async #read(importIds: readonly number[]): Promise<{ listed: Listed[]; grid: Grid }> {
    const listed: Listed[] = [];
    const grid = new Grid();
    const claimedBy = new Map<string, number>();
    const today = momentAt(Date.now(), this.timeZone);
    const compiled = new Map<string, IsOpen>();

    for (const importId of importIds) {
      for await (const rows of this.#pages(importId)) {
        for (const row of rows) {
          const names = importIds.length > 1 ? [row.id, spotOf(row)] : [];
          if (names.some((name) => (claimedBy.get(name) ?? importId) !== importId)) continue;
          for (const name of names) claimedBy.set(name, importId);

          const hours = row.schedule === BY_CALENDAR ? row.openingHours : row.schedule;
          const isOpen = compiled.get(hours) ?? (await this.#compile(row, today));
          compiled.set(hours, isOpen);
          grid.add(listed.length, row);
          listed.push({ aed: toAed(row), isOpen });
        }
      }
    }
    return { listed, grid };
  }

  async #compile({ schedule, openingHours }: Row, today: Moment): Promise<IsOpen> {
    const isOpen = await compile(schedule, openingHours, this.country);
    // The first call works out the year's holidays, which an alarm should not wait for.
    isOpen(today);
    await yieldToEventLoop();
    return isOpen;
  }

  async *#pages(importId: number): AsyncGenerator<Row[]> {
    for (let from = 0; ; from += ROWS_PER_READ) {
      const rows = await this.db
        .selectFrom('aeds')
        .selectAll()
        .where('importId', '=', importId)
        .where((eb) => eb.between('seq', from, from + ROWS_PER_READ - 1))
        .orderBy('seq')
        .execute();
      if (rows.length === 0) return;
      yield rows;
      await yieldToEventLoop();
    }
  }
}

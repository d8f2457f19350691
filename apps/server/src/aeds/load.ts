import { type CalendarDate, type Position } from '@cpr-alert/core';

import { type Db } from '@/db/schema';
import { stableId } from '@/imports/stable-id';
import { type Rows, Staging } from '@/imports/staging';

import { ALWAYS, NEVER, type Schedule, scheduleOf } from './schedule';

/** `limited` is for customers, staff or the like: a volunteer can get in, but only during its hours. */
export type Access = 'public' | 'limited' | 'private';

export interface AedRow extends Position {
  /** Names this AED in any source, such as `node/123`. Without one, its position does. */
  readonly key?: string;
  readonly locationDescription: string;
  readonly accessNotes?: string;
  /** In OpenStreetMap's syntax, or free text. */
  readonly openingHours?: string;
  /** Public, unless it says otherwise. */
  readonly access?: Access;
  readonly isOutdoors?: boolean;
  readonly lastCheckedAt?: CalendarDate | null;
}

export interface AedCounts {
  readonly loaded: number;
  /** Private, or without hours that can be read. They are listed, but nobody is sent to them. */
  readonly neverAssigned: number;
}

/** The same for positions that agree to about a metre. */
export function spotOf({ lat, lng }: Position): string {
  return `${Math.round(lat * 1e5)} ${Math.round(lng * 1e5)}`;
}

/** Replaces what the source held, all or nothing. The country gives the public holidays. */
export function loadAeds(db: Db, source: string, rows: Rows<AedRow>, country: string): Promise<AedCounts> {
  const schedules = new Map<string, Schedule>();
  const takenAtSpot = new Map<string, number>();

  async function scheduleFor({ access = 'public', openingHours, isOutdoors }: AedRow): Promise<Schedule> {
    if (access === 'private') return NEVER;
    if (!openingHours) return isOutdoors && access === 'public' ? ALWAYS : NEVER;
    const schedule = schedules.get(openingHours) ?? (await scheduleOf(openingHours, country));
    schedules.set(openingHours, schedule);
    return schedule;
  }

  /** A building can have one on every floor. */
  function keyByPosition(position: Position): string {
    const spot = spotOf(position);
    const rank = (takenAtSpot.get(spot) ?? 0) + 1;
    takenAtSpot.set(spot, rank);
    return `${spot} ${rank}`;
  }

  return Staging.replace(db, { kind: 'aeds', name: source }, async (staging) => {
    const counts = { loaded: 0, neverAssigned: 0 };
    for await (const row of rows) {
      const schedule = await scheduleFor(row);
      await staging.add('aeds', {
        id: stableId(`aed ${row.key ?? keyByPosition(row)}`),
        lat: row.lat,
        lng: row.lng,
        locationDescription: row.locationDescription,
        accessNotes: row.accessNotes ?? '',
        openingHours: row.openingHours ?? '',
        lastCheckedAt: row.lastCheckedAt ?? null,
        schedule,
      });
      counts.loaded += 1;
      if (schedule === NEVER) counts.neverAssigned += 1;
    }
    return counts;
  });
}

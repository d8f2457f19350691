import { ALARM_RADIUS_M, type Moment, type Position, type Selection, selectVolunteers } from '@cpr-alert/core';

import { prepared } from '@/db/prepared';
import { type Db, type Tables } from '@/db/schema';

import { Entries, type Seat } from './entries';
import { type RosterEntry } from './facts';
import { Grid } from './grid';

const LOAD_PAGE_ROWS = 500;

type Content = Omit<Tables['roster'], 'revision' | 'factsRevision'>;

const pageAfter = prepared((db, volunteerId: string) =>
  db
    .selectFrom('roster')
    .select(['volunteerId', 'facts', 'fixLat', 'fixLng', 'fixAt'])
    .where('volunteerId', '>', volunteerId)
    .orderBy('volunteerId')
    .limit(LOAD_PAGE_ROWS)
);
const rowsSince = prepared((db, revision: number) =>
  db.selectFrom('roster').selectAll().where('revision', '>', revision)
);

/**
 * This node's copy of the `roster` table, indexed by place. The database stays the truth:
 * writes go there, and come back here only through `catchUp`, once they are committed.
 */
export class Roster {
  #seats = new Map<string, Seat>();
  #entries = new Entries();
  #grid = new Grid();
  #revision = 0;

  get revision(): number {
    return this.#revision;
  }

  /** Reads the whole table. Until it has, readers see what the roster held before. */
  async load(db: Db): Promise<void> {
    // Whatever changes while the pages are read has a later revision, so the catch-up reads it again.
    const latest = await db
      .selectFrom('roster')
      .select('revision')
      .orderBy('revision', 'desc')
      .limit(1)
      .executeTakeFirst();
    const fresh = new Roster();
    for (let after: string | undefined = ''; after !== undefined;) {
      const rows: Content[] = await pageAfter(db, after);
      for (const row of rows) fresh.#apply(row, true);
      after = rows.at(-1)?.volunteerId;
    }
    [this.#seats, this.#entries, this.#grid] = [fresh.#seats, fresh.#entries, fresh.#grid];
    this.#revision = latest?.revision ?? 0;
    await this.catchUp(db);
  }

  async catchUp(db: Db): Promise<void> {
    const rows = await rowsSince(db, this.#revision);

    // Another catch-up may have overtaken this one, and its rows are the newer.
    const known = this.#revision;
    for (const row of rows) {
      if (row.revision <= known) continue;
      this.#apply(row, row.factsRevision > known);
      this.#revision = Math.max(this.#revision, row.revision);
    }
  }

  /** Those in `exceptIds` are neither selected nor counted as left out. */
  select(victim: Position, moment: Moment, exceptIds: readonly string[] = []): Selection {
    const near = this.#entries.distinct(this.#grid.near(victim, ALARM_RADIUS_M));
    return selectVolunteers(
      exceptIds.length > 0 ? near.filter(({ id }) => !exceptIds.includes(id)) : near,
      victim,
      moment
    );
  }

  get(volunteerId: string): RosterEntry | undefined {
    const seat = this.#seats.get(volunteerId);
    return seat === undefined ? undefined : this.#entries.at(seat);
  }

  *entries(): Iterable<RosterEntry> {
    for (const seat of this.#seats.values()) yield this.#entries.at(seat);
  }

  #apply({ volunteerId, facts, fixLat: lat, fixLng: lng, fixAt: at }: Content, factsChanged: boolean): void {
    let seat = this.#seats.get(volunteerId);
    if (seat !== undefined) {
      const old = this.#entries.at(seat);
      if (old.fix) this.#grid.remove(seat, old.fix);
      if (factsChanged) for (const address of old.addresses) this.#grid.remove(seat, address);
    }
    if (facts === null) {
      this.#seats.delete(volunteerId);
      return;
    }

    if (seat === undefined) this.#seats.set(volunteerId, (seat = this.#entries.add(volunteerId)));
    if (factsChanged) {
      this.#entries.setFacts(seat, facts);
      for (const address of this.#entries.at(seat).addresses) this.#grid.add(seat, address);
    }
    const fix = lat === null || lng === null || at === null ? null : { lat, lng, at };
    this.#entries.setFix(seat, fix);
    if (fix) this.#grid.add(seat, fix);
  }
}

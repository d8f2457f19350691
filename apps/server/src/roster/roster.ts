import {
  ALARM_RADIUS_M,
  type Fix,
  type Moment,
  type Position,
  type Selection,
  selectVolunteers,
} from '@cpr-alert/core';
import { type CompiledQuery } from 'kysely';

import { type Db, type Tables } from '@/db/schema';

import { decodeEntry, type RosterEntry } from './facts';
import { Grid } from './grid';

const LOAD_PAGE_ROWS = 2000;

type Row = Tables['roster'];
type Entry = Omit<RosterEntry, 'fix'> & { fix: Fix | null };

/**
 * This node's copy of the `roster` table, indexed by place. The database stays the truth:
 * writes go there, and come back here only through `catchUp`, once they are committed.
 */
export class Roster {
  readonly #entries = new Map<string, Entry>();
  readonly #grid = new Grid<Entry>();
  #revision = 0;
  #changesQuery: CompiledQuery<Row> | undefined;

  async load(db: Db): Promise<void> {
    // Whatever changes while the pages are read has a later revision, so the catch-up reads it again.
    const { revision } = await db.selectFrom('counter').select('revision').executeTakeFirstOrThrow();
    const pages = db.selectFrom('roster').selectAll().orderBy('volunteerId').limit(LOAD_PAGE_ROWS);
    for (let after: string | undefined = ''; after !== undefined;) {
      const rows: Row[] = await pages.where('volunteerId', '>', after).execute();
      for (const row of rows) this.#apply(row);
      after = rows.at(-1)?.volunteerId;
    }
    this.#revision = revision;
    await this.catchUp(db);
  }

  async catchUp(db: Db): Promise<void> {
    this.#changesQuery ??= db.selectFrom('roster').selectAll().where('revision', '>', 0).compile();
    const { rows } = await db.executeQuery<Row>({ ...this.#changesQuery, parameters: [this.#revision] });

    // Another catch-up may have overtaken this one, and its rows are the newer.
    const known = this.#revision;
    for (const row of rows) {
      if (row.revision <= known) continue;
      this.#apply(row, row.factsRevision <= known);
      this.#revision = Math.max(this.#revision, row.revision);
    }
  }

  select(victim: Position, moment: Moment): Selection {
    return selectVolunteers(this.#grid.near(victim, ALARM_RADIUS_M), victim, moment);
  }

  get(volunteerId: string): RosterEntry | undefined {
    return this.#entries.get(volunteerId);
  }

  entries(): Iterable<RosterEntry> {
    return this.#entries.values();
  }

  #apply({ volunteerId, facts, fixLat, fixLng, fixAt }: Row, onlyFixChanged = false): void {
    const entry = onlyFixChanged ? this.#entries.get(volunteerId) : this.#replace(volunteerId, facts);
    if (!entry) return;
    if (entry.fix) this.#grid.remove(entry, entry.fix);
    entry.fix = fixLat === null || fixLng === null || fixAt === null ? null : { lat: fixLat, lng: fixLng, at: fixAt };
    if (entry.fix) this.#grid.add(entry, entry.fix);
  }

  #replace(volunteerId: string, facts: string | null): Entry | undefined {
    const old = this.#entries.get(volunteerId);
    if (old) {
      for (const position of old.fix ? [old.fix, ...old.addresses] : old.addresses) this.#grid.remove(old, position);
      this.#entries.delete(volunteerId);
    }
    if (facts === null) return undefined;

    const entry = decodeEntry(volunteerId, facts);
    for (const address of entry.addresses) this.#grid.add(entry, address);
    this.#entries.set(volunteerId, entry);
    return entry;
  }
}

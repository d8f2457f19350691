import { type AvailabilityBlock, type Fix, standingOf } from '@cpr-alert/core';

import { chunks } from '@/db/chunks';
import { insertRows } from '@/db/insert-rows';
import { prepared } from '@/db/prepared';
import { type Write } from '@/db/store';
import { parseDetails } from '@/volunteers/details';

import { encodeFacts } from './facts';

const NO_FIX = { fixLat: null, fixLng: null, fixAt: null };

const sourcesOfFacts = prepared((db, volunteerId: string) =>
  db
    .selectFrom('volunteers')
    .innerJoin('slots', 'slots.id', 'detailsSlot')
    .leftJoin('devices', 'devices.volunteerId', 'volunteers.id')
    .leftJoin('recipients', (join) =>
      join.onRef('recipients.volunteerId', '=', 'volunteers.id').on((is) => is('engaged', '=', is.lit(1)))
    )
    .select(['content', 'cprCertDate', 'pausedUntil', 'availableNow', 'blocks'])
    .select(['locationMode', 'notificationsAllowed', 'engaged'])
    .where('volunteers.id', '=', volunteerId)
);

/** Rewrites a volunteer's roster row from their own tables. Every write that could affect selection ends with this. */
export async function stampVolunteer({ db, revision }: Write, volunteerId: string): Promise<void> {
  const [volunteer] = await sourcesOfFacts(db, volunteerId);

  const facts = volunteer && {
    ...standingOf({
      ...volunteer,
      availableNow: volunteer.availableNow === 1,
      blocks: JSON.parse(volunteer.blocks) as AvailabilityBlock[],
      busy: volunteer.engaged === 1,
    }),
    pushable: volunteer.notificationsAllowed === 1,
    sharesLocation: volunteer.locationMode !== 'none',
    addresses: parseDetails(volunteer.content).addresses,
  };

  const stamp = {
    revision,
    factsRevision: revision,
    ...(facts ? { facts: encodeFacts(facts) } : { facts: null, ...NO_FIX }),
  };
  await insertRows(db, 'roster', [{ volunteerId, ...stamp }], { key: ['volunteerId'] });
}

/** Stores fixes by volunteer id. They must be on the roster: the insert is only a way to update many rows at once. */
export async function stampFixes({ db, revision }: Write, fixes: ReadonlyMap<string, Fix>): Promise<void> {
  const rows = [...fixes].map(([volunteerId, fix]) => {
    return { volunteerId, revision, factsRevision: revision, fixLat: fix.lat, fixLng: fix.lng, fixAt: fix.at };
  });
  await insertRows(db, 'roster', rows, { key: ['volunteerId'], keep: ['factsRevision'] });
}

export async function eraseFixes({ db, revision }: Write, volunteerIds: readonly string[]): Promise<void> {
  for (const chunk of chunks(volunteerIds)) {
    await db
      .updateTable('roster')
      .set({ revision, ...NO_FIX })
      .where('volunteerId', 'in', chunk)
      .execute();
  }
}

import { setImmediate as yieldToOthers } from 'node:timers/promises';

import PQueue from 'p-queue';

import { type Db } from '@/db/schema';
import { regionAt } from '@/gazetteer/queries';
import { publishedIds } from '@/imports/sources';
import { type Services } from '@/services';
import { listAddresses } from '@/volunteers/addresses';

const ALARMS_PER_STEP = 20;

/** Calls take turns, so that a backlog is worked off once and not by every caller. */
const turns = new PQueue({ concurrency: 1 });

/** The join has no rows without a gazetteer, so alarms that cannot be placed yet are not even read. */
function alarmsToPlace(db: Db): Promise<{ id: string; lat: number; lng: number }[]> {
  return db
    .selectFrom(publishedIds(db, 'gazetteer').limit(1).as('loaded'))
    .crossJoin('alarms')
    .select(['id', 'victimLat as lat', 'victimLng as lng'])
    .where('region', 'is', null)
    .limit(ALARMS_PER_STEP)
    .execute();
}

/** Resolves to whether there may be more to do. */
async function placeSome({ db, store }: Services): Promise<boolean> {
  const placed: { id: string; region: string }[] = [];
  for (const alarm of await alarmsToPlace(db)) {
    await yieldToOthers();
    const region = await regionAt(db, alarm);
    if (region !== null) placed.push({ id: alarm.id, region });
  }
  if (placed.length === 0) return false;

  await store.write(async (write) => {
    for (const { id, region } of placed) {
      await write.db.updateTable('alarms').set({ region }).where('id', '=', id).execute();
    }
  });
  return placed.length === ALARMS_PER_STEP;
}

/** Gives each alarm that has no region yet that of the nearest gazetteer point. */
export function assignRegions(services: Services): Promise<void> {
  return turns.add(async () => {
    for (let hasMore = true; hasMore;) hasMore = await placeSome(services);
  });
}

/** That of their first address, else of their last fix. */
export async function regionOf({ db }: Services, volunteerId: string): Promise<string | null> {
  const [first] = await listAddresses(db, volunteerId);
  if (first) return first.region;

  const { lat = null, lng = null } =
    (await db
      .selectFrom('roster')
      .select(['fixLat as lat', 'fixLng as lng'])
      .where('volunteerId', '=', volunteerId)
      .executeTakeFirst()) ?? {};
  return lat === null || lng === null ? null : regionAt(db, { lat, lng });
}

import { nearbyAedSchema, positionSchema } from '@cpr-alert/core';
import { z } from 'zod';

import { getAddresses } from '@/api/account';
import { getAeds } from '@/api/region';
import { coalesced } from '@/lib/async';
import { serverNow } from '@/lib/clock';
import { givesPrecisePosition } from '@/services/location/access';
import { locator } from '@/services/location/locator';
import { useAddressesStore } from '@/stores/addresses/store';
import { createCachedStore } from '@/stores/common/cached-store';
import { isAvailableAt } from '@/stores/location/store';
import { knownPermissions } from '@/stores/permissions/store';

const originSchema = positionSchema.extend({ source: z.enum(['position', 'address']) });
export type AedOrigin = z.infer<typeof originSchema>;

async function firstAddress(): Promise<AedOrigin | null> {
  const [address] = useAddressesStore.getState().data ?? (await getAddresses());
  return address ? { lat: address.lat, lng: address.lng, source: 'address' } : null;
}

async function findOrigin(): Promise<AedOrigin | null> {
  const { location } = await knownPermissions();
  const fix = givesPrecisePosition(location) ? await locator.currentFix() : null;
  return fix ? { lat: fix.lat, lng: fix.lng, source: 'position' } : firstAddress();
}

export const useAedsStore = createCachedStore({
  key: 'aeds',
  schema: z.object({ origin: originSchema.nullable(), aeds: nearbyAedSchema.array() }),
  async load(previous) {
    // In flight mode there may be no fix, and that must not empty the list.
    const origin = (await findOrigin()) ?? (previous?.origin?.source === 'position' ? previous.origin : null);
    return { origin, aeds: origin ? await getAeds(origin) : [] };
  },
  actions: (put, current) => ({
    async fillFromAddress(): Promise<void> {
      const origin = await firstAddress();
      const aeds = origin ? await getAeds(origin) : [];
      if (origin && !current()?.origin) put({ origin, aeds });
    },
  }),
});

/** Fills an empty list for use offline. Unasked, it uses the position only while the volunteer is available. */
export const prefetchAeds = coalesced(async () => {
  const { data, refresh, fillFromAddress } = useAedsStore.getState();
  if (data?.origin) return;
  await (isAvailableAt(serverNow()) ? refresh() : fillFromAddress().catch(() => undefined));
});

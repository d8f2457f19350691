import { type AvailabilityInput, availabilitySchema, type Moment, momentAt } from '@cpr-alert/core';

import { getAvailability, putAvailability } from '@/api/account';
import { inTurn } from '@/lib/async';
import { serverNow } from '@/lib/clock';
import { createCachedStore } from '@/stores/common/cached-store';

export const useAvailabilityStore = createCachedStore({
  key: 'availability',
  schema: availabilitySchema,
  load: getAvailability,
  actions: (put, current) => ({
    save: inTurn(async (change: Partial<AvailabilityInput>): Promise<void> => {
      const { blocks, availableNow, pausedUntil } = current() ?? (await getAvailability());
      put(await putAvailability({ blocks, availableNow, pausedUntil, ...change }));
    }),
  }),
});

/** Now, on the deployment's wall clock. The phone's zone serves until the server has named its own. */
export function currentMoment(): Moment {
  const timeZone = useAvailabilityStore.getState().data?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  return momentAt(serverNow(), timeZone);
}

import { areaSchema } from '@cpr-alert/core';

import { type Api } from '@/http/api';
import { type Services } from '@/services';

import { assignRegions, regionOf } from './regions';
import { areaStats, NO_AREA } from './stats';

export function areaRoutes(api: Api, services: Services): void {
  const { db, store, settings } = services;

  api.get(
    '/area',
    { schema: { summary: 'How volunteers do in your municipality', response: { 200: areaSchema } } },
    async ({ session }) => {
      const region = await regionOf(services, session.volunteerId);
      if (region === null) return NO_AREA;
      await assignRegions(services);
      return areaStats(db, region, store.moment(), settings.timeZone);
    }
  );
}

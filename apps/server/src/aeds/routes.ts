import { latitudeSchema, longitudeSchema, nearbyAedSchema } from '@cpr-alert/core';
import { z } from 'zod';

import { type Api } from '@/http/api';
import { type Services } from '@/services';

const MOST_LISTED = 200;

/** Not `z.coerce`, which reads an empty value as 0. */
const degrees = z.string().trim().min(1, 'Must be a number').transform(Number);

export function aedRoutes(api: Api, { aeds }: Services): void {
  api.get(
    '/aeds',
    {
      schema: {
        summary: `The nearest ${MOST_LISTED} AEDs, open or not, nearest first`,
        querystring: z.object({ lat: degrees.pipe(latitudeSchema), lng: degrees.pipe(longitudeSchema) }),
        response: { 200: z.array(nearbyAedSchema) },
      },
    },
    ({ query }) => aeds.nearest(query, MOST_LISTED)
  );
}

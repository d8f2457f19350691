import { errorSchema } from '@cpr-alert/core';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { VERSION } from '@/version';

import { type Api } from './api';

/** Describes every route that is added after this call. */
export async function publishOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'CPR Alert', version: VERSION },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', description: "A volunteer's token from POST /auth/verify" },
          dispatchKey: { type: 'http', scheme: 'bearer', description: "The control room's key" },
        },
      },
    },
    transform: (route) => {
      const response = { ...(route.schema?.response as object), default: errorSchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}

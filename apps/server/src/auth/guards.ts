import { type FastifyRequest } from 'fastify';

import { type Db } from '@/db/schema';
import { isSameSecret, sha256 } from '@/db/secrets';
import { type Api } from '@/http/api';
import { HttpError } from '@/http/errors';

import { notSignedIn, requireSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind `guardWithSession`. */
    session: Session;
  }
}

function bearerOf(request: FastifyRequest): string | undefined {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function documentSecurity(api: Api, scheme: 'session' | 'dispatchKey'): void {
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ [scheme]: [] }] };
  });
}

/** Closes every route of this scope to all but a signed-in volunteer. */
export function guardWithSession(api: Api, db: Db): void {
  documentSecurity(api, 'session');
  api.decorateRequest('session');
  api.addHook('onRequest', async (request) => {
    const token = bearerOf(request);
    if (!token) throw notSignedIn();
    request.session = await requireSession(db, sha256(token));
  });
}

/** Closes every route of this scope to all but the control room. */
export function guardWithDispatchKey(api: Api, dispatchKey: string): void {
  documentSecurity(api, 'dispatchKey');
  api.addHook('onRequest', async (request) => {
    if (isSameSecret(bearerOf(request) ?? '', dispatchKey)) return;
    throw new HttpError(401, 'unauthorized', 'The dispatch key is missing or wrong.');
  });
}

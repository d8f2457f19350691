import { MINUTE_MS } from '@cpr-alert/core';
import rateLimit from '@fastify/rate-limit';
import { type FastifyRequest } from 'fastify';

import { type Api } from './api';
import { tooManyRequests } from './errors';

/** A mobile carrier may put many volunteers behind one address, so only signing in is limited by address. */
export const SIGN_IN_LIMIT: Limit = { perMinute: 60, keyOf: (request) => request.ip };
export const VOLUNTEER_LIMIT: Limit = { perMinute: 600, keyOf: (request) => request.session.volunteerId };

interface Limit {
  readonly perMinute: number;
  keyOf(request: FastifyRequest): string;
}

/** All routes of this scope share the limit. Each node counts for itself. */
export async function limitRate(api: Api, { perMinute, keyOf }: Limit): Promise<void> {
  await api.register(rateLimit, {
    max: perMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: keyOf,
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: (_, { ttl }) => tooManyRequests('rate_limited', 'Too many requests.', ttl),
  });
}

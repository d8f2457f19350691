import {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Fastify, with each route typed by its zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Any id that is not ours gets a 404, so this only keeps out what a database could not compare. */
export const idParams = z.object({ id: z.string().regex(/^[^\0]*$/) });

/** For a frequent or large reply that is built field by field, and so has nothing for its schema to strip. */
export const sentAsBuilt = { serializerCompiler: (): ((reply: unknown) => string) => JSON.stringify };

export const noContent = { 204: z.undefined().describe('Done') };

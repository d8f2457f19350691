import { type FastifyBaseLogger, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { isStoreFailure } from '@/db/dialect';

import { HttpError } from './errors';

const STORE_RETRY_S = 1;
const PROBLEMS_NAMED = 5;

export function toHttpError(error: unknown, log: FastifyBaseLogger): HttpError {
  if (error instanceof HttpError) return error;

  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation
      .slice(0, PROBLEMS_NAMED)
      .map(({ instancePath, message }) => `${instancePath.slice(1).replaceAll('/', '.') || 'body'}: ${message}`);
    return new HttpError(400, 'invalid_input', problems.join('; '));
  }

  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new HttpError(413, 'too_large', 'The request is too large.');
  if (statusCode < 500) return new HttpError(statusCode, 'bad_request', message);

  log.error({ err: error }, 'A request failed');
  if (isStoreFailure(error)) {
    const text = 'The database is not available, so this was not confirmed. Try again.';
    return new HttpError(503, 'store_unavailable', text, { retryAfterS: STORE_RETRY_S });
  }
  return new HttpError(500, 'internal_error', 'Something went wrong on the server.');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = toHttpError(error, request.log);
  if (details.retryAfterS) reply.header('retry-after', details.retryAfterS);
  reply.code(statusCode).send({ ...details, error: code, message });
}

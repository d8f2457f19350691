import { SECOND_MS } from '@cpr-alert/core';

/** A refusal with a stable code and a message fit to show a person. `details` join them in the body. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {}
  ) {
    super(message);
  }
}

export function tooManyRequests(code: string, message: string, waitMs: number): HttpError {
  const retryAfterS = Math.ceil(waitMs / SECOND_MS);
  return new HttpError(429, code, `${message} Try again in ${retryAfterS} s.`, { retryAfterS });
}

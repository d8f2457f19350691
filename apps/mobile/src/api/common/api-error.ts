import { type ErrorReply, errorSchema } from '@cpr-alert/core';
import { isAxiosError } from 'axios';

import { i18n } from '@/lib/i18n';
import type texts from '@/translations/en-device.json';

/** Why an action failed. Unlike an axios error it holds no credentials, and its message is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly retryAfterS: number | undefined;
  /** Absent if the failure is not a reply of the server. */
  readonly reply: { status: number; body: unknown } | undefined;

  constructor({ error, message, retryAfterS }: ErrorReply, reply?: ApiError['reply']) {
    super(message);
    this.name = 'ApiError';
    this.code = error;
    this.retryAfterS = retryAfterS;
    this.reply = reply;
  }
}

/** A failure that the phone itself finds. */
export function localError(code: keyof typeof texts.errors): ApiError {
  return new ApiError({ error: code, message: i18n.t(`device:errors.${code}`) });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return localError('unexpected');
  // What is not in the server's own format came from a proxy or a Wi-Fi portal, so its status means nothing.
  const refusal = errorSchema.safeParse(error.response?.data);
  if (!error.response || !refusal.success) return localError('network');
  return new ApiError(refusal.data, { status: error.response.status, body: error.response.data });
}

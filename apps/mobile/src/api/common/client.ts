import { SECOND_MS } from '@cpr-alert/core';
import { type AxiosRequestConfig, create } from 'axios';
import { z } from 'zod';

import { buildSettings } from '@/lib/env';
import { createSignal } from '@/lib/signal';

import { localError, toApiError } from './api-error';

/** A 204. A Wi-Fi portal's page with status 200 does not pass for it. */
export const noContent = z.literal('').transform(() => undefined);

export const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

const http = create({ baseURL: buildSettings.apiUrl, timeout: DEFAULT_TIMEOUT_MS });

/** One sign-in. Requests belong to the one in which they began. */
interface Credentials {
  readToken(): Promise<string>;
}

let credentials: Credentials | null = null;

/** The server no longer knows this sign-in; the argument is its error code. */
export const tokenRefused = createSignal<[code: string]>();

export function setCredentials(next: Credentials | null): void {
  credentials = next;
}

export async function requestWithoutToken<Reply>(schema: z.ZodType<Reply>, config: AxiosRequestConfig): Promise<Reply> {
  try {
    return schema.parse((await http.request(config)).data);
  } catch (error) {
    throw toApiError(error);
  }
}

/** A reply that arrives after its sign-in has ended is dropped, so nothing reaches the phone's next user. */
export async function request<Reply>(schema: z.ZodType<Reply>, config: AxiosRequestConfig): Promise<Reply> {
  const owner = credentials;
  const ensureStillSignedIn = (): void => {
    if (!owner || owner !== credentials) throw localError('session_ended');
  };

  try {
    const token = await owner?.readToken();
    ensureStillSignedIn();
    const reply = await requestWithoutToken(schema, { ...config, headers: { Authorization: `Bearer ${token}` } });
    ensureStillSignedIn();
    return reply;
  } catch (error) {
    ensureStillSignedIn();
    const failure = toApiError(error);
    if (failure.reply?.status === 401) tokenRefused.emit(failure.code);
    throw failure;
  }
}

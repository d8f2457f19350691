import { LONGEST_POLL_S, type PushMessage, SECOND_MS } from '@cpr-alert/core';
import { z } from 'zod';

import { getPushes, postPushAck } from '@/api/device';
import { accountStorage } from '@/lib/storage';

/**
 * Resolves to whether the volunteer can now see it. Only then is the push acknowledged; otherwise the server
 * follows up by SMS. If it rejects, the push is delivered again.
 */
export type PushHandler = (message: PushMessage) => Promise<boolean>;

/** How alarms reach this phone. A version for APNs or FCM would take the place of the local one below. */
export interface PushChannel {
  /** The token by which the server addresses this phone. It must be new for each account that signs in here. */
  register(): Promise<string>;
  onAlarm(handler: PushHandler): void;
  /** For cancellations and closings. */
  onCancel(handler: PushHandler): void;
  /** Starts listening, or cuts short the wait after a failure. Cheap to call at every wake-up. */
  listen(): void;
  /** Drops a connection that may have died unnoticed, and listens anew. */
  reconnect(): void;
  close(): void;
}

const RETRY_MS = 5 * SECOND_MS;

const savedToken = accountStorage.slot('push-token', z.string());

/** The local stand-in: a long poll on our own server. It works only while the app's process runs. */
function createLongPollChannel(): PushChannel {
  const handlers: { alarm?: PushHandler; cancel?: PushHandler } = {};
  let connection: AbortController | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastHandledId = 0;

  async function handle(messages: PushMessage[], signal: AbortSignal): Promise<void> {
    for (const message of messages) {
      const isShown = await handlers[message.kind === 'alarm' ? 'alarm' : 'cancel']?.(message);
      if (isShown) await postPushAck([message.id]);
      if (signal.aborted) return;
      lastHandledId = message.id;
    }
  }

  // Each reply starts the next request, and the first retry needs no timer: Android stops those in the background.
  async function poll({ signal }: AbortController): Promise<void> {
    let waitS = 0;
    let failures = 0;
    while (!signal.aborted && failures < 2) {
      try {
        const messages = await getPushes({ after: lastHandledId, waitS }, signal);
        await handle(messages, signal);
        waitS = LONGEST_POLL_S;
        // An unacknowledged push comes again at once after each failure, so only a quiet poll counts as recovery.
        if (messages.length === 0) failures = 0;
      } catch {
        failures += 1;
        // The server may come back from a backup, and count its pushes from a lower id.
        if (!signal.aborted) lastHandledId = 0;
      }
    }
    if (signal.aborted) return;
    connection = null;
    retryTimer = setTimeout(listen, RETRY_MS);
  }

  function listen(): void {
    if (connection) return;
    clearTimeout(retryTimer);
    connection = new AbortController();
    void poll(connection);
  }

  function close(): void {
    clearTimeout(retryTimer);
    connection?.abort();
    connection = null;
    lastHandledId = 0;
  }

  return {
    async register() {
      const saved = savedToken.read();
      if (saved) return saved;
      // It only names this phone: what admits the poll is the session token.
      const token = `local-${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
      savedToken.write(token);
      return token;
    },
    onAlarm: (handler) => void (handlers.alarm = handler),
    onCancel: (handler) => void (handlers.cancel = handler),
    listen,
    reconnect() {
      close();
      listen();
    },
    close,
  };
}

export const pushChannel = createLongPollChannel();

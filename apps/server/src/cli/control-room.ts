import { type ErrorReply } from '@cpr-alert/core';

import { readDispatchKey } from '@/auth/dispatch-key';
import { serverUrl } from '@/http/listen';
import { type Settings } from '@/settings';
import { printable } from '@/terminal';
import { UserError } from '@/user-error';

const REPLY_TIMEOUT_MS = 15_000;

export type ControlRoom = <Reply>(path: string, body?: object) => Promise<Reply>;

/** Calls a server's control-room routes: a POST with a body, else a GET. */
export function controlRoomAt(settings: Settings, url: string = serverUrl(settings.host, settings.port)): ControlRoom {
  const headers = { authorization: `Bearer ${readDispatchKey(settings)}`, 'content-type': 'application/json' };

  return async <Reply>(path: string, body?: object): Promise<Reply> => {
    const request = { method: body ? 'POST' : 'GET', headers, body: body && JSON.stringify(body) };
    const reply = await fetch(url.replace(/\/+$/, '') + path, {
      ...request,
      signal: AbortSignal.timeout(REPLY_TIMEOUT_MS),
    }).catch((cause: unknown) => {
      throw new UserError(`No answer from ${url}. Is the server running there?`, { cause });
    });
    const content: unknown = await reply.json().catch(() => {
      throw new UserError(`${url} answered ${reply.status}, but not as a CPR Alert server does.`);
    });
    if (reply.ok) return content as Reply;
    const { error, message } = content as ErrorReply;
    throw new UserError(printable(`${message} (${reply.status} ${error})`));
  };
}

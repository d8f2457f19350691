import { type AddressInfo, isIPv6 } from 'node:net';

import { type Settings } from '@/settings';
import { UserError } from '@/user-error';

import { type Api } from './api';

/** When a node goes down, all its phones reconnect to the others at once. */
const CONNECTION_BACKLOG = 4096;
const IDLE_SWEEP_MS = 20;
const LONGEST_GOODBYE_MS = 5000;

export function serverUrl(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Resolves to the address listened on. */
export async function listen(api: Api, { host, port }: Settings): Promise<string> {
  await api.ready();
  await api.listen({ host, port, backlog: CONNECTION_BACKLOG }).catch((cause: NodeJS.ErrnoException) => {
    const why = cause.code === 'EADDRINUSE' ? 'the port is taken. Choose another with CPR_PORT.' : cause.message;
    throw new UserError(`Cannot listen on ${serverUrl(host, port)}: ${why}`, { cause });
  });
  return serverUrl(host, (api.server.address() as AddressInfo).port);
}

/** Lets running requests finish, ends held polls, and hangs up on each connection once it is quiet. */
export async function stopListening(api: Api, endHeldPolls: () => void): Promise<void> {
  const sweep = setInterval(() => {
    endHeldPolls();
    api.server.closeIdleConnections();
  }, IDLE_SWEEP_MS);
  const deadline = setTimeout(() => api.server.closeAllConnections(), LONGEST_GOODBYE_MS);
  await api.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Stands between a node and PostgreSQL on loopback, as a load balancer does. Open connections stay where they are. */
export async function proxyTo(firstPort: number) {
  let target: number | null = firstPort;
  const sockets: Socket[] = [];
  const keep = (socket: Socket) => {
    sockets.push(socket.on('error', () => socket.destroy()));
    return socket;
  };
  const proxy = createServer({ allowHalfOpen: true }, (node) => {
    keep(node);
    if (target) node.pipe(keep(connect(target, '127.0.0.1'))).pipe(node);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  });

  return {
    url: `postgres://postgres@127.0.0.1:${(proxy.address() as AddressInfo).port}/postgres`,
    switchTo: (port: number) => void (target = port),
    goSilent() {
      target = null;
      for (const socket of sockets) socket.unpipe();
    },
  };
}

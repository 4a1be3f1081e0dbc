import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { server } from './server.js';

/** reset: every connection is closed at once. stall: no connection is closed, and none answers. */
export const OUTAGES = ['reset', 'stall'] as const;
type Outage = (typeof OUTAGES)[number];

/** A TCP proxy to the test's database. The connections that an outage hits never work again. */
export async function startDatabaseProxy() {
  const databaseUrl = new URL(server.database.url);
  const sockets = new Set<Socket>();
  let outage: Outage | null = null;

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function interruptSocket(socket: Socket) {
    if (outage === 'reset') socket.destroy();
    else socket.unpipe().pause();
  }

  const listener = createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (outage) return interruptSocket(client);
    const port = Number(databaseUrl.port || 5432);
    const upstream = trackSocket(connect({ host: databaseUrl.hostname, port, noDelay: true }));
    client.pipe(upstream).pipe(client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
    for (const socket of sockets) socket.destroy();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return {
    /** For an instance that reaches the database through the proxy. */
    settings: { DATABASE_URL: proxyUrl.href, DATABASE_TIMEOUT_MS: '3000' },
    startOutage(kind: Outage) {
      outage = kind;
      sockets.forEach(interruptSocket);
    },
    endOutage() {
      outage = null;
    },
  };
}

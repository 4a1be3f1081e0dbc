import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { onListenerClient } from '../db/listeners.js';

/** Clients send only the handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

export type SocketServer = Server;

/**
 * The adapter releases no LISTEN client that it has lost or replaced. If an outage interrupts the
 * LISTEN statement itself, it also reconnects twice, and would deliver each event twice.
 */
function releaseStaleListeners(pool: Pool): void {
  let listener: PoolClient | null = null;
  function releaseListener(): void {
    // The adapter reconnects on the end event.
    listener?.removeAllListeners('end').release(true);
    listener = null;
  }
  onListenerClient(pool, (client) => {
    releaseListener();
    listener = client.once('end', releaseListener);
    if (pool.ending) releaseListener();
  });
}

/**
 * While its LISTEN connection is down, an instance misses events, removals and sign-outs. Once it
 * listens again, it closes its sockets: each app then reconnects to its present rooms and refetches.
 */
function closeSocketsAfterOutage(pool: Pool, socketServer: SocketServer): void {
  let isReconnection = false;
  function closeSockets(): void {
    for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
  }
  onListenerClient(pool, (client) => {
    // The client drains when the adapter's LISTEN statement has completed.
    if (isReconnection) client.once('drain', closeSockets);
    isReconnection = true;
  });
}

/** Events reach the sockets of every instance through PostgreSQL's LISTEN and NOTIFY. */
export function createSocketServer(pool: Pool, logger: Logger): SocketServer {
  const socketServer = new Server({
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.error({ error }, 'Socket.IO adapter failed'),
    }),
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    serveClient: false,
  });
  releaseStaleListeners(pool);
  closeSocketsAfterOutage(pool, socketServer);
  return socketServer;
}

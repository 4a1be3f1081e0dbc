import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

/** Clients send only the handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

export type SocketServer = Server;

/** When its LISTEN connection ends, the adapter takes another but never releases the first. */
function releaseEndedListeners(pool: Pool): void {
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (client.listenerCount('notification') > 0) client.release(true);
    });
  });
}

/** Events reach the sockets of every instance through PostgreSQL's LISTEN and NOTIFY. */
export function createSocketServer(pool: Pool, logger: Logger): SocketServer {
  releaseEndedListeners(pool);
  return new Server({
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.error({ error }, 'Socket.IO adapter failed'),
    }),
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    serveClient: false,
  });
}

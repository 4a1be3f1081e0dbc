import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { closeSocketsAfterOutage, releaseStaleListeners } from './listener-recovery.js';

/** Clients send only the handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

/** Events reach the sockets of every instance through PostgreSQL's LISTEN and NOTIFY. */
export class SocketServer extends Server {
  private readonly stopListening: () => void;

  constructor(pool: Pool, logger: Logger) {
    super({
      adapter: createAdapter(pool, {
        errorHandler: (error) => logger.error({ error }, 'Socket.IO adapter failed'),
      }),
      maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
      serveClient: false,
    });
    this.stopListening = releaseStaleListeners(pool);
    closeSocketsAfterOutage(pool, this);
  }

  override async close(): Promise<void> {
    await super.close();
    this.stopListening();
  }
}

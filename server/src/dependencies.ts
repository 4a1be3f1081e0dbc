import type { JWTVerifyGetKey } from 'jose';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import { createPool } from './db/pool.js';
import { createRateLimiter, type RateLimiter } from './http/rate-limits.js';
import { createLogger } from './logger.js';
import { createMailer, type Mailer } from './mail/mailer.js';
import { createAppleClient, type AppleClient } from './modules/auth/apple-client.js';
import type { ReceiptVerifier } from './modules/purchases/verifier.js';
import { createPublisher, type Publisher } from './realtime/publisher.js';
import { SocketServer } from './realtime/socket-server.js';

export interface Clock {
  now: () => Date;
}

/** What an entry point chooses: real implementations in production, stand-ins in development. */
interface Adapters {
  clock: Clock;
  appleKeys: JWTVerifyGetKey;
  /** The origin of Apple's token endpoints. */
  appleUrl: string;
  receiptVerifier: ReceiptVerifier;
}

export interface Dependencies extends Adapters {
  config: Config;
  logger: Logger;
  pool: Pool;
  mailer: Mailer;
  appleClient: AppleClient | null;
  rateLimiter: RateLimiter;
  socketServer: SocketServer;
  publisher: Publisher;
}

export function createDependencies(config: Config, adapters: Adapters): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config, logger);
  const socketServer = new SocketServer(pool, logger);
  return {
    ...adapters,
    config,
    logger,
    pool,
    mailer: createMailer(config),
    appleClient: createAppleClient(config, adapters),
    rateLimiter: createRateLimiter(pool),
    socketServer,
    publisher: createPublisher(socketServer, pool),
  };
}

import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.js';
import { onListenerClient, startHeartbeat } from './listeners.js';

export function createPool(config: Config, logger: Logger, overrides: pg.PoolConfig = {}): pg.Pool {
  const timeoutMs = config.DATABASE_TIMEOUT_MS;
  const types = new pg.TypeOverrides();
  // The default parser turns a date into midnight of the host's zone, and a numeric into a string.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    // Covers a server that no longer answers, and so cannot apply statement_timeout.
    query_timeout: timeoutMs,
    // Releases the locks of a transaction whose client can no longer reach the server.
    idle_in_transaction_session_timeout: 2 * timeoutMs,
    // The default cost assumes a rotating disk, and then scans small tables once per outer row.
    options: '-c random_page_cost=1.1',
    keepAlive: true,
    types,
    ...overrides,
  });
  onListenerClient(pool, (client) => startHeartbeat(client, timeoutMs));

  // An error event without a listener ends the process. The pool listens only to idle clients.
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));
  return pool;
}

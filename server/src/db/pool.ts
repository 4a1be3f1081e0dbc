import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.js';

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 10_000;

export function createPool(config: Config, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // The default parser turns a date into midnight of the host's zone, and a numeric into a string.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Covers a server that no longer answers, and so cannot apply statement_timeout.
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    // The default cost assumes a rotating disk, and then scans small tables once per outer row.
    options: '-c random_page_cost=1.1',
    keepAlive: true,
    types,
  });

  // An error event without a listener ends the process. The pool listens only to idle clients.
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));
  return pool;
}

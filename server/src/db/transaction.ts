import type { Pool, PoolClient } from 'pg';
import { isUnavailableError, rethrowDatabaseError } from './errors.js';

/**
 * A client inside a transaction. To avoid deadlocks, every transaction locks rows in one order:
 * pacts by id, then users by id, then rounds by id, then one user's streak checkpoint and pet. Locks
 * are `FOR NO KEY UPDATE`, or `FOR SHARE` for a check-in's round. Neither blocks a foreign key check.
 */
export type Transaction = PoolClient;

/** Releasing a client with an error destroys it, which also aborts its transaction. */
function rollBack(client: PoolClient): Promise<void> {
  return client.query('ROLLBACK').then(
    () => client.release(),
    (error: Error) => client.release(error),
  );
}

export async function runTransaction<Result>(
  pool: Pool,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowDatabaseError);
  try {
    await client.query('BEGIN').catch(rethrowDatabaseError);
    const result = await callback(client);
    await client.query('COMMIT').catch(rethrowDatabaseError);
    client.release();
    return result;
  } catch (error) {
    // On a lost connection, ROLLBACK would only wait for a second timeout.
    if (isUnavailableError(error)) client.release(true);
    else await rollBack(client);
    throw error;
  }
}

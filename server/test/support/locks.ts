import { expect, onTestFinished } from 'vitest';
import { querySql, server } from './server.js';

/** Holds back every statement that uses `table`, until `release` commits. */
export async function lockTable(table: string) {
  const client = await server.dependencies.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; LOCK TABLE ${table}`);
  const listWaiters = () =>
    querySql(
      `SELECT FROM pg_locks WHERE relation = $1::regclass AND NOT granted
         AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`,
      [table],
    );
  return {
    client,
    waitForWaiters: (count = 1) =>
      expect.poll(async () => (await listWaiters()).length).toBeGreaterThanOrEqual(count),
    release: () => client.query('COMMIT'),
  };
}

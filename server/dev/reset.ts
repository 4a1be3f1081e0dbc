import type { Pool } from 'pg';
import { MIGRATIONS_TABLE } from '../src/db/migrations.js';
import { queryRows } from '../src/db/query.js';

/** Empties every table of the application, including the rate limits. */
export async function deleteAllData(pool: Pool): Promise<void> {
  const tables = await queryRows<{ name: string }>(
    pool,
    `SELECT quote_ident(tablename) AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> $1`,
    [MIGRATIONS_TABLE],
  );
  // Foreign keys are checked at the end of the one statement. TRUNCATE is slower on small tables.
  const deletions = tables.map(({ name }, index) => `deleted_${index} AS (DELETE FROM ${name})`);
  await pool.query(`WITH ${deletions.join(', ')} SELECT`);
}

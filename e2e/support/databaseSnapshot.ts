import type { Client } from 'pg';

type TableSnapshot = { name: string; columns: string; rowsJson: string };
type SequenceSnapshot = { name: string; value: string };
export type DatabaseSnapshot = { tables: TableSnapshot[]; sequences: SequenceSnapshot[] };

/** Reads every row of the public schema, so that slow seeding is done once per worker. */
export async function takeSnapshot(database: Client): Promise<DatabaseSnapshot> {
  const definitions = await database.query(`
    SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ', ') AS columns
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
    GROUP BY table_name`);
  const tables: TableSnapshot[] = [];
  for (const { name, columns } of definitions.rows) {
    const { rows } = await database.query(
      `SELECT coalesce(json_agg(source_row), '[]')::text AS json FROM ${name} AS source_row`,
    );
    tables.push({ name, columns, rowsJson: rows[0].json });
  }
  const sequences = await database.query(`
    SELECT quote_ident(sequencename) AS name, last_value AS value
    FROM pg_sequences WHERE schemaname = 'public' AND last_value IS NOT NULL`);
  return { tables, sequences: sequences.rows };
}

/** Inserts a snapshot's rows into a database that has just been reset. */
export async function restoreSnapshot(database: Client, snapshot: DatabaseSnapshot): Promise<void> {
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const inserts = snapshot.tables.map(
    ({ name, columns }, index) => `insert_${index} AS (
      INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
      SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $${index + 1})
      ON CONFLICT DO NOTHING)`,
  );
  await database.query(
    `WITH ${inserts.join(', ')} SELECT`,
    snapshot.tables.map((table) => table.rowsJson),
  );
  for (const { name, value } of snapshot.sequences) {
    await database.query('SELECT setval($1, $2)', [name, value]);
  }
}

import type { Pool, PoolClient, QueryResult, QueryResultRow } from 'pg';
import { rethrowDatabaseError } from './errors.js';

/** The pool, or the client of a transaction. */
export type Database = Pool | PoolClient;

const statementNames = new Map<string, string>();

/** Runs `text` as a named prepared statement, so `text` must not contain request values. */
function runStatement<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<QueryResult<Row>> {
  const name = statementNames.get(text) ?? `pawpact_${statementNames.size}`;
  statementNames.set(text, name);
  return database.query<Row>({ name, text, values }).catch(rethrowDatabaseError);
}

/** Returns the number of affected rows. */
export async function executeSql(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<number> {
  return (await runStatement(database, text, values)).rowCount ?? 0;
}

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await runStatement<Row>(database, text, values)).rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const rows = await queryRows<Row>(database, text, values);
  if (rows.length > 1) throw new Error(`Expected at most 1 row, received ${rows.length}: ${text}`);
  return rows[0] ?? null;
}

export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, text, values);
  if (!row) throw new Error(`Expected 1 row, received 0: ${text}`);
  return row;
}

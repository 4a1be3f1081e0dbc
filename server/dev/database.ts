import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_STATE = '3D000';

/** Like psql, defaults to the operating system's user. pg reads only $USER, which may be unset. */
export function resolveDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const text = environment.DATABASE_URL || 'postgres://localhost:5432/pawpact';
  if (!URL.canParse(text)) throw new Error('DATABASE_URL is invalid: must be a postgres:// URL');
  const url = new URL(text);
  url.username ||= environment.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runSingleStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the maintenance database of the server behind `databaseUrl`. */
export function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return runSingleStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await runSingleStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_STATE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

export function describeConnectionFailure(databaseUrl: string, error: unknown): string {
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  const reason = cause instanceof Error ? cause.message : String(cause);
  return [
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host}: ${reason}`,
    'Start PostgreSQL, or set DATABASE_URL to a server where your role may create databases:',
    '  DATABASE_URL=postgres://user:password@localhost:5432/pawpact',
  ].join('\n');
}

import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client } from 'pg';

export type TestDatabase = { url: string; client: Client; drop(): Promise<void> };

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost');
  url.pathname = databaseName;
  // pg's default role comes from $USER, which may be unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

async function runAdminStatement(sql: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Creates an empty, uniquely named database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `pawpact_e2e_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`CREATE DATABASE ${name}`);
  const url = getDatabaseUrl(name);
  const client = new Client(url);
  await client.connect();
  return {
    url,
    client,
    async drop() {
      await client.end();
      await runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

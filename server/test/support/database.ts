import { randomBytes } from 'node:crypto';
import {
  replaceDatabaseName,
  resolveDatabaseUrl,
  runMaintenanceStatement,
} from '../../dev/database.js';

export const POSTGRES_URL = resolveDatabaseUrl(process.env);

/** The name is unique, so that several runs can share one PostgreSQL server. */
export async function createTestDatabase(templateName = 'template0') {
  const name = `pawpact_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(POSTGRES_URL, `CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  await runMaintenanceStatement(
    POSTGRES_URL,
    `ALTER DATABASE ${name} SET synchronous_commit = off`,
  );
  return {
    name,
    url: replaceDatabaseName(POSTGRES_URL, name),
    drop: () => runMaintenanceStatement(POSTGRES_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

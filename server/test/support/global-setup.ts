import type { TestProject } from 'vitest/node';
import { describeConnectionFailure } from '../../dev/database.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { createTestDatabase, POSTGRES_URL } from './database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplate(project: TestProject) {
  const template = await createTestDatabase().catch((error) => {
    throw new Error(describeConnectionFailure(POSTGRES_URL, error));
  });
  await migrateDatabase(template.url).catch(async (error) => {
    await template.drop();
    throw error;
  });
  project.provide('templateName', template.name);
  return template.drop;
}

import { readDatabaseUrl } from './config.js';
import { migrateDatabase } from './db/migrations.js';
import { exitWithError } from './process.js';

async function main(): Promise<void> {
  const names = await migrateDatabase(readDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
}

main().catch(exitWithError);

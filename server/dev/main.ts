import cors from 'cors';
import express from 'express';
import { createRemoteJWKSet } from 'jose';
import { createApp } from '../src/app.js';
import { readConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { queryOptionalRow } from '../src/db/query.js';
import { createDependencies } from '../src/dependencies.js';
import { createErrorHandler } from '../src/http/errors.js';
import { createRouter } from '../src/http/router.js';
import { runSettleJob } from '../src/jobs/settle.js';
import { startWorker } from '../src/jobs/worker.js';
import { APPLE_ISSUER, APPLE_KEYS_URL } from '../src/modules/auth/apple.js';
import { exitWithError, stopOnSignal } from '../src/process.js';
import { startServer } from '../src/server.js';
import { combineKeySets, createAppleSigner } from './apple-signer.js';
import { createOffsetClock, loadClockOffset } from './clock.js';
import {
  createDatabaseIfAbsent,
  describeConnectionFailure,
  resolveDatabaseUrl,
} from './database.js';
import { seedDemo } from './demo/seed.js';
import { startInbox } from './inbox.js';
import { fakeReceiptVerifier } from './receipts.js';
import { createDevRoutes } from './routes.js';

const DEFAULT_PORT = '4000';

async function main(): Promise<void> {
  const databaseUrl = resolveDatabaseUrl(process.env);
  await createDatabaseIfAbsent(databaseUrl).catch((error: unknown) =>
    exitWithError(describeConnectionFailure(databaseUrl, error)),
  );
  await migrateDatabase(databaseUrl);

  const inbox = await startInbox(({ to, subject, code }) =>
    console.log(code ? `Sign-in code for ${to}: ${code}` : `E-mail to ${to}: ${subject}`),
  );
  const port = process.env.PORT || DEFAULT_PORT;
  const config = readConfig({
    PUBLIC_URL: `http://localhost:${port}`,
    MAIL_FROM: 'Pawpact <hello@pawpact.example>',
    ...process.env,
    PORT: port,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
  });
  const clock = createOffsetClock();
  const appleSigner = await createAppleSigner();
  const dependencies = createDependencies(config, {
    clock,
    appleKeys: combineKeySets(appleSigner, createRemoteJWKSet(APPLE_KEYS_URL)),
    appleUrl: APPLE_ISSUER,
    receiptVerifier: fakeReceiptVerifier,
  });
  await loadClockOffset(dependencies.pool, clock);

  const firstUser = await queryOptionalRow(dependencies.pool, 'SELECT id FROM users LIMIT 1');
  if (!firstUser && process.env.SEED_DEMO !== 'false') {
    console.log('Seeding the demo accounts');
    await seedDemo(dependencies, Intl.DateTimeFormat().resolvedOptions().timeZone);
  }
  await runSettleJob(dependencies);

  // The browser preview calls from Metro's origin.
  const app = express()
    .use(cors({ maxAge: 3600, exposedHeaders: 'Retry-After' }))
    .use('/dev', express.json())
    .use(createRouter(dependencies, createDevRoutes({ clock, inbox, appleSigner })))
    .use(createErrorHandler(dependencies.logger))
    .use(createApp(dependencies));
  const server = await startServer(dependencies, app, { cors: { origin: true } });
  const worker = await startWorker(dependencies);
  stopOnSignal(async () => {
    await server.stop(worker.stop());
    await inbox.stop();
  });
  console.log(`Pawpact dev server listening on http://localhost:${server.port}`);
}

main().catch(exitWithError);

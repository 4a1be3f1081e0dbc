import { createRemoteJWKSet } from 'jose';
import { createApp } from './app.js';
import { readConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { startWorker } from './jobs/worker.js';
import { APPLE_ISSUER, APPLE_KEYS_URL } from './modules/auth/apple.js';
import { unavailableReceiptVerifier } from './modules/purchases/verifier.js';
import { exitWithError, stopOnSignal } from './process.js';
import { startServer } from './server.js';

async function main(): Promise<void> {
  const dependencies = createDependencies(readConfig(process.env), {
    clock: { now: () => new Date() },
    appleKeys: createRemoteJWKSet(APPLE_KEYS_URL),
    appleUrl: APPLE_ISSUER,
    receiptVerifier: unavailableReceiptVerifier,
  });
  const worker = await startWorker(dependencies);
  const server = await startServer(dependencies, createApp(dependencies));
  stopOnSignal(() => server.stop(worker.stop()));
  dependencies.logger.info({ port: server.port }, 'Pawpact server listening');
}

main().catch(exitWithError);

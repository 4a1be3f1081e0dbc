import { afterAll, beforeAll, beforeEach, inject, onTestFinished } from 'vitest';
import { createAppleSigner, type AppleSigner } from '../../dev/apple-signer.js';
import { createManualClock } from '../../dev/clock.js';
import { startInbox, type Inbox } from '../../dev/inbox.js';
import { fakeReceiptVerifier } from '../../dev/receipts.js';
import { deleteAllData } from '../../dev/reset.js';
import { createApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';
import { onListenerClient } from '../../src/db/listeners.js';
import { createDependencies, type Dependencies } from '../../src/dependencies.js';
import { runSettleJob } from '../../src/jobs/settle.js';
import { startServer } from '../../src/server.js';
import { createTestDatabase } from './database.js';

/** Every test starts on this Monday. */
const START_TIME = '2027-01-11T05:00:00.000Z';

const clock = createManualClock(new Date(START_TIME));

/** Filled in by `setUpServer`. */
export const server = {} as {
  url: string;
  dependencies: Dependencies;
  database: Awaited<ReturnType<typeof createTestDatabase>>;
  inbox: Inbox;
  appleSigner: AppleSigner;
};

export function getSettings() {
  return {
    DATABASE_URL: server.database.url,
    SMTP_URL: server.inbox.smtpUrl,
    MAIL_FROM: 'Pawpact <hello@example.com>',
    PUBLIC_URL: 'https://pawpact.example',
    PORT: '0',
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
    DATABASE_POOL_SIZE: '6',
    DATABASE_TIMEOUT_MS: '30000',
    LOG_LEVEL: 'error',
  };
}

/** `appleUrl` is requested only with the APPLE_ key settings, and then must be a stand-in's. */
export async function startInstance(
  settings = {},
  appleKeys = server.appleSigner.keys,
  appleUrl = '',
) {
  const config = readConfig({ ...getSettings(), ...settings });
  const adapters = { clock, appleKeys, appleUrl, receiptVerifier: fakeReceiptVerifier };
  const dependencies = createDependencies(config, adapters);
  // The client drains when the adapter's LISTEN statement has completed.
  const listening = new Promise((resolve) =>
    onListenerClient(dependencies.pool, (client) => client.once('drain', resolve)),
  );
  const { port, stop } = await startServer(dependencies, createApp(dependencies));
  return { url: `http://127.0.0.1:${port}`, dependencies, stop, listening };
}

/** Starts another instance on the same database for the current test, and waits for its LISTEN. */
export async function startTestInstance(...options: Parameters<typeof startInstance>) {
  const instance = await startInstance(...options);
  onTestFinished(() => instance.stop());
  await instance.listening;
  return instance;
}

/** Like `startTestInstance`, but returns only the URL. */
export async function addInstance(...options: Parameters<typeof startInstance>) {
  return (await startTestInstance(...options)).url;
}

/** Runs a real server on a database of its own for the calling file, emptied before each test. */
export function setUpServer(settings = {}) {
  let stopServer: () => Promise<void>;
  beforeAll(async () => {
    server.database = await createTestDatabase(inject('templateName'));
    server.inbox = await startInbox();
    server.appleSigner = await createAppleSigner();
    const { url, dependencies, stop } = await startInstance(settings);
    Object.assign(server, { url, dependencies });
    stopServer = stop;
  });
  beforeEach(async () => {
    setTime(START_TIME);
    server.inbox.clear();
    await deleteAllData(server.dependencies.pool);
  });
  afterAll(async () => {
    await Promise.all([stopServer(), server.inbox.stop()]);
    await server.database.drop();
  });
}

export function getTime() {
  return clock.now();
}

/** Moves the clock without running the settle job. */
export function setTime(instant: string | Date) {
  clock.set(new Date(instant));
}

export function advanceTime(milliseconds: number) {
  clock.set(new Date(clock.now().getTime() + milliseconds));
}

export async function settleAt(instant: string | Date) {
  setTime(instant);
  await runSettleJob(server.dependencies);
}

export async function querySql(text: string, values: unknown[] = []) {
  return (await server.dependencies.pool.query(text, values)).rows;
}

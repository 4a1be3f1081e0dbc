import { expect, test } from 'vitest';
import { replaceDatabaseName } from '../dev/database.js';
import { issueReceipt } from '../dev/receipts.js';
import { hashText } from '../src/hash.js';
import { createClient, expectError } from './support/client.js';
import { runEntry, startServerProcess } from './support/processes.js';
import { getSettings, server, setTime, setUpServer } from './support/server.js';
import { createUser } from './support/users.js';

setUpServer();

test('the production entry names each missing or invalid setting', async () => {
  const entry = runEntry('src/main.ts', { ...getSettings(), SMTP_URL: '', PORT: 'eighty' });
  expect(await entry.exitCode).toBe(1);
  expect(entry.getOutput()).toMatch(/SMTP_URL is missing\s+PORT is invalid/);
});

test('the production entry refuses a fake receipt', async () => {
  // The entry's clock is the system's.
  setTime(new Date());
  const { token } = await createUser();
  const client = createClient(token, (await startServerProcess()).url);
  const response = await client.send('post', '/me/purchases', {
    receipt: issueReceipt('monthly', new Date()),
  });
  expectError(response, 501, 'purchases_unavailable');
  expect((await client.get('/me')).proUntil).toBeNull();
});

test('the dev entry says what to set when it cannot use the database', async () => {
  const url = new URL(replaceDatabaseName(server.database.url, 'postgres'));
  url.username = 'pawpact_absent_role';
  const entry = runEntry('dev/main.ts', { DATABASE_URL: url.href });
  expect(await entry.exitCode).toBe(1);
  expect(entry.getOutput()).toContain('set DATABASE_URL');
});

async function startDevEntry() {
  const settings = { DATABASE_URL: server.database.url, PORT: '0', SEED_DEMO: 'false' };
  const entry = runEntry('dev/main.ts', settings);
  const url = await entry.waitForUrl();
  return { entry, url, client: createClient('', url) };
}

test("the dev entry's clock offset survives a restart", async () => {
  const first = await startDevEntry();
  await first.client.post('/dev/clock', { advanceMs: 5000 });
  await first.entry.stop('SIGTERM');
  const second = await startDevEntry();
  expect((await second.client.get('/dev/clock')).offsetMs).toBe(5000);
});

test('the dev entry issues Apple tokens that the real verifier accepts', async () => {
  const { client } = await startDevEntry();
  const token = await client.post('/dev/apple-token', { nonceHash: hashText('nonce') });
  const request = { ...token, nonce: 'nonce', timeZone: 'UTC' };
  expect((await client.send('post', '/auth/apple', request)).status).toBe(200);
});

test('the dev entry issues receipts that grant Pro', async () => {
  const { url, client } = await startDevEntry();
  const { token } = await client.post('/dev/sign-in', {
    email: 'sam@example.com',
    timeZone: 'UTC',
  });
  const receipt = await client.post('/dev/receipts', { planId: 'yearly' });
  expect((await createClient(token, url).post('/me/purchases', receipt)).pro.source).toBe('trial');
});

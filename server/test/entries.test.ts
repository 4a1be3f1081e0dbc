import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { replaceDatabaseName } from '../dev/database.js';
import { issueReceipt } from '../dev/receipts.js';
import { hashText } from '../src/hash.js';
import { createClient, expectError } from './support/client.js';
import { getSettings, querySql, server, setTime, setUpServer } from './support/server.js';
import { createUser } from './support/users.js';

setUpServer();

function runEntry(file: string, settings: Record<string, string>) {
  const options = {
    env: { PGPASSWORD: process.env.PGPASSWORD, ...settings },
    cwd: new URL('..', import.meta.url),
  };
  const child = spawn(process.execPath, ['--import', 'tsx', file], options);
  onTestFinished(() => void child.kill());
  const entry = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (entry.output += chunk));
  }
  return entry;
}

async function waitForPort(entry: { output: string }) {
  await expect.poll(() => entry.output, { timeout: 50_000 }).toContain('listening');
  return /(?:"port":|localhost:)(\d+)/.exec(entry.output)?.[1];
}

test('the production entry names each missing or invalid setting', async () => {
  const entry = runEntry('src/main.ts', { ...getSettings(), SMTP_URL: '', PORT: 'eighty' });
  expect(await entry.exitCode).toBe(1);
  expect(entry.output).toMatch(/SMTP_URL is missing\s+PORT is invalid/);
});

test('the production entry refuses a fake receipt', async () => {
  // The entry's clock is the system's.
  setTime(new Date());
  const { token } = await createUser();
  const entry = runEntry('src/main.ts', { ...getSettings(), LOG_LEVEL: 'info' });
  const client = createClient(token, `http://127.0.0.1:${await waitForPort(entry)}`);
  const response = await client.send('post', '/me/purchases', {
    receipt: issueReceipt('monthly', new Date()),
  });
  expectError(response, 501, 'purchases_unavailable');
  expect((await client.get('/me')).proUntil).toBeNull();
});

test('SIGTERM lets a request in flight finish', async () => {
  const entry = runEntry('src/main.ts', { ...getSettings(), LOG_LEVEL: 'info' });
  const client = createClient('', `http://127.0.0.1:${await waitForPort(entry)}`);
  const lockHolder = await server.dependencies.pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE rate_limits');
  const request = client.send('get', '/join/ABC010').then((response) => response.status);
  const waitingQuery = `SELECT FROM pg_locks WHERE relation = 'rate_limits'::regclass AND NOT granted`;
  await expect.poll(() => querySql(waitingQuery)).not.toHaveLength(0);

  entry.child.kill('SIGTERM');
  await expect.poll(() => client.get('/health').catch(() => 'refused')).toBe('refused');
  await lockHolder.query('COMMIT');
  lockHolder.release();
  expect([await request, await entry.exitCode]).toEqual([404, 0]);
});

test('the dev entry says what to set when it cannot use the database', async () => {
  const url = new URL(replaceDatabaseName(server.database.url, 'postgres'));
  url.username = 'pawpact_absent_role';
  const entry = runEntry('dev/main.ts', { DATABASE_URL: url.href });
  expect(await entry.exitCode).toBe(1);
  expect(entry.output).toContain('set DATABASE_URL');
});

async function startDevEntry() {
  const settings = { DATABASE_URL: server.database.url, PORT: '0', SEED_DEMO: 'false' };
  const entry = runEntry('dev/main.ts', settings);
  const url = `http://127.0.0.1:${await waitForPort(entry)}`;
  return { entry, url, client: createClient('', url) };
}

test("the dev entry's clock offset survives a restart", async () => {
  const first = await startDevEntry();
  await first.client.post('/dev/clock', { advanceMs: 5000 });
  first.entry.child.kill();
  await first.entry.exitCode;
  const second = await startDevEntry();
  expect((await second.client.get('/dev/clock')).offsetMs).toBe(5000);
}, 120_000);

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

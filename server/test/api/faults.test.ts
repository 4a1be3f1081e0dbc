import { expect, onTestFinished, test } from 'vitest';
import { runMaintenanceStatement } from '../../dev/database.js';
import { RATE_LIMITS } from '../../src/http/rate-limits.js';
import { anonymous, createClient, expectError } from '../support/client.js';
import { POSTGRES_URL } from '../support/database.js';
import { addInstanceWithoutMail } from '../support/mail.js';
import { addInstance, server, setUpServer } from '../support/server.js';
import { createUser, requestCode, verifyCode } from '../support/users.js';

setUpServer({ LOG_LEVEL: 'silent' });

async function setDatabaseAvailable(isAvailable: boolean) {
  const { name } = server.database;
  const runStatement = (statement: string) => runMaintenanceStatement(POSTGRES_URL, statement);
  await runStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
  if (isAvailable) return;
  await runStatement(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
}

test('requests fail with 503 while the database is down', async () => {
  const user = await createUser();
  await setDatabaseAvailable(false);
  onTestFinished(() => setDatabaseAvailable(true));
  expectError(await anonymous.send('get', '/health'), 503, 'database_unavailable');
  expectError(await user.send('get', '/home'), 503, 'database_unavailable');
  expectError(await verifyCode(user.email, '123456'), 503, 'database_unavailable');
});

test('the server recovers from a database outage without a restart', async () => {
  const user = await createUser();
  await setDatabaseAvailable(false);
  await setDatabaseAvailable(true);
  await expect.poll(async () => (await user.send('get', '/home')).status).toBe(200);
});

test('sign-in reports that SMTP is down', async () => {
  const client = await addInstanceWithoutMail();
  const response = await client.send('post', '/auth/email/request', { email: 'sam@example.com' });
  expectError(response, 503, 'mail_unavailable');
});

test('a code can be requested again at once after SMTP failed', async () => {
  const client = await addInstanceWithoutMail();
  await client.send('post', '/auth/email/request', { email: 'sam@example.com' });
  expect(await requestCode('sam@example.com')).toMatch(/^\d{6}$/);
});

test.each([
  ['0', 429],
  ['1', 404],
])('with TRUST_PROXY=%s, a second forwarded address gets %i', async (TRUST_PROXY, status) => {
  const client = createClient('', await addInstance({ TRUST_PROXY }));
  const openPage = (ip: string) => client.send('get', '/join/ABC010').set('X-Forwarded-For', ip);
  for (let count = 0; count < RATE_LIMITS.invitePageByIp.points; count++) {
    await openPage('192.0.2.1');
  }
  expect((await openPage('192.0.2.2')).status).toBe(status);
});

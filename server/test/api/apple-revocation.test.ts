import { expect, test } from 'vitest';
import { readConfig } from '../../src/config.js';
import { HOUR_MS } from '../../src/domain/dates.js';
import { runSettleJob } from '../../src/jobs/settle.js';
import { addInstanceWithApple, APPLE_SETTINGS, buildAppleRequest } from '../support/apple.js';
import { createClient } from '../support/client.js';
import { advanceTime, getSettings, querySql, server, setUpServer } from '../support/server.js';

setUpServer();

async function signInWithApple(url: string, authorizationCode = 'apple-1') {
  const request = { ...(await buildAppleRequest()), authorizationCode };
  return createClient((await createClient('', url).post('/auth/apple', request)).token, url);
}

test('deletion revokes the refresh token from the sign-in', async () => {
  const { apple, url } = await addInstanceWithApple();
  await (await signInWithApple(url)).delete('/me');
  expect(apple.revokedTokens).toEqual(['refresh-apple-1']);
});

test('a revoked refresh token is no longer stored', async () => {
  const { url } = await addInstanceWithApple();
  await (await signInWithApple(url)).delete('/me');
  expect(await querySql('SELECT * FROM apple_revocations')).toEqual([]);
});

test('the job retries a revocation that failed during the deletion', async () => {
  const { apple, url, dependencies } = await addInstanceWithApple();
  const user = await signInWithApple(url);
  apple.isAvailable = false;
  await user.delete('/me');
  await runSettleJob(dependencies);
  apple.isAvailable = true;
  advanceTime(HOUR_MS);
  await runSettleJob(dependencies);
  expect(apple.revokedTokens).toEqual(['refresh-apple-1']);
});

test('sign-in succeeds while the token endpoint is down', async () => {
  const { apple, url } = await addInstanceWithApple();
  apple.isAvailable = false;
  expect((await (await signInWithApple(url)).send('get', '/me')).status).toBe(200);
});

test("another subject's authorization code stores no token", async () => {
  const { apple, url } = await addInstanceWithApple();
  await (await signInWithApple(url, 'apple-2')).delete('/me');
  expect(apple.revokedTokens).toEqual([]);
});

test("an Apple account can be deleted without Apple's key settings", async () => {
  expect((await (await signInWithApple(server.url)).send('delete', '/me')).status).toBe(204);
});

test.each([
  [{ APPLE_KEY_ID: '' }, 'APPLE_KEY_ID is missing'],
  [{ APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY is invalid'],
])('the key settings with %j are refused', (settings, message) => {
  expect(() => readConfig({ ...getSettings(), ...APPLE_SETTINGS, ...settings })).toThrow(message);
});

test('the private key can be written on one line', () => {
  const APPLE_PRIVATE_KEY = APPLE_SETTINGS.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');
  const config = readConfig({ ...getSettings(), ...APPLE_SETTINGS, APPLE_PRIVATE_KEY });
  expect(config).toMatchObject(APPLE_SETTINGS);
});

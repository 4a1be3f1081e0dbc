import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/dates.js';
import { hashText } from '../../src/hash.js';
import { findSubstrings } from '../support/activity.js';
import { expectError } from '../support/client.js';
import { advanceTime, querySql, setUpServer } from '../support/server.js';
import { createUser, signIn } from '../support/users.js';

setUpServer();

const EMAIL = 'sam@example.com';

test('only the hash of a session token is stored', async () => {
  const { token } = await signIn(EMAIL);
  const rows = await querySql('SELECT * FROM sessions');
  expect(findSubstrings(rows, [token, hashText(token)])).toEqual([hashText(token)]);
});

test('sign-out revokes only the current session', async () => {
  const [phone, tablet] = [await signIn(EMAIL), await signIn(EMAIL)];
  await phone.post('/auth/sign-out');
  expectError(await phone.send('get', '/me'), 401, 'unauthorized');
  expect((await tablet.send('get', '/me')).status).toBe(200);
});

test('an unused session expires after 180 days', async () => {
  const user = await createUser();
  advanceTime(180 * DAY_MS);
  expectError(await user.send('get', '/me'), 401, 'unauthorized');
});

test('a session in use is renewed', async () => {
  const user = await createUser();
  advanceTime(100 * DAY_MS);
  await user.get('/me');
  advanceTime(100 * DAY_MS);
  expect((await user.send('get', '/me')).status).toBe(200);
});

import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import { querySql, setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

function sendViews(user: TestUser, screen = '/pacts/[pactId]') {
  return user.send('post', '/usage-stats', { screenViews: [{ screen, count: 2 }] });
}

async function createConsentingUser() {
  const user = await createUser();
  await user.patch('/me', { usageStats: true });
  return user;
}

test('usage stats are refused by default', async () => {
  expectError(await sendViews(await createUser()), 403, 'usage_stats_off');
});

test('usage stats are refused again once switched off', async () => {
  const user = await createConsentingUser();
  await user.patch('/me', { usageStats: false });
  expectError(await sendViews(user), 403, 'usage_stats_off');
});

test('another profile change leaves the switch on', async () => {
  const user = await createConsentingUser();
  expect((await user.patch('/me', { displayName: 'Min' })).usageStats).toBe(true);
});

test("users' counts add up to one row without a user", async () => {
  await sendViews(await createConsentingUser()).expect(204);
  await sendViews(await createConsentingUser()).expect(204);
  expect(await querySql('SELECT * FROM screen_views')).toEqual([
    { date: '2027-01-11', screen: '/pacts/[pactId]', view_count: '4' },
  ]);
});

test('refuses a path that holds an id', async () => {
  const user = await createConsentingUser();
  const response = await sendViews(user, `/pacts/${user.id}`);
  expectError(response, 400, 'invalid_request', 'screenViews.0.screen');
});

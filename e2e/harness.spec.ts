import { expect } from '@playwright/test';

import type { Home } from '@/shared/api/types';

import { test } from './support/fixtures';
import {
  checkIn,
  createPact,
  createUser,
  joinPact,
  signInUser,
  startRound,
} from './support/scenarios';

const OFFLINE_BANNER = 'Offline, will sync';

test('a phone without a user starts on sign-in', async ({ openPhone }) => {
  const { page } = await openPhone();
  await expect(page).toHaveURL('/sign-in');
});

test('a phone with a user starts signed in', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createUser(server, 'Mina') });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a phone restarts offline and reconnects', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Mina') });
  await phone.goOffline();
  await phone.restart();
  await expect(phone.page.getByText(OFFLINE_BANNER)).toBeVisible();
  await phone.goOnline();
  await expect(phone.page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('a check-in is dated by the advanced clock', async ({ server, clock }) => {
  const owner = await createUser(server, 'Mina');
  const friend = await createUser(server, 'Theo');
  const pact = await createPact(owner);
  await joinPact(friend, pact, owner);
  await startRound(owner, pact);
  await clock.advance({ days: 1 });
  expect((await checkIn(friend, pact)).date).toBe('2027-01-20');
});

test('the inbox holds the sign-in code', async ({ server }) => {
  await server.api.post('/auth/email/request', { email: 'mina@example.com' });
  await expect
    .poll(() => server.readInbox('mina@example.com'))
    .toMatchObject([{ code: expect.stringMatching(/^\d{6}$/) }]);
});

test('the restored demo data equals the seeded demo data', async ({ server }) => {
  async function fetchDemoHome() {
    await server.seedDemo();
    const { accounts } = await server.api.get<{ accounts: [{ email: string }] }>('/dev/accounts');
    return (await signInUser(server, accounts[0].email)).api.get<Home>('/home');
  }

  const seededHome = await fetchDemoHome();
  expect(seededHome.pacts).not.toEqual([]);
  expect(await fetchDemoHome()).toEqual(seededHome);
});

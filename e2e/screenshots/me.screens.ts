import { expect } from '@playwright/test';

import { getUserStorageKey } from '@/shared/storage/userStorageKeys';

import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { createUser } from '../support/scenarios';

test('me', async ({ openPhone, server }) => {
  const user = await createUser(server, 'Mina', { email: 'mina@example.com' });
  const { page } = await openPhone({ user, path: '/me' });
  await expect(page.getByText('Member since')).toBeVisible();
  await captureState(page, 'me');

  await page.getByRole('button', { name: 'Pet’s name' }).click();
  await expect(page.getByText('Rename your pet')).toBeVisible();
  await captureState(page, 'me-pet-name');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Your name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mina K');
  await captureState(page, 'me-display-name');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Leave without saving?')).toBeInViewport();
  await captureState(page, 'me-discard');
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeInViewport();
  await captureState(page, 'me-sign-out');
});

test('me with long names on a small phone', async ({ openPhone, server }) => {
  const user = await createUser(server, 'Alexandria Featherstone', {
    email: 'alexandria.featherstonehaugh@mail.example.com',
    pet: { species: 'cat', name: 'Sir Whiskerworth' },
  });
  const { page } = await openPhone({ user, path: '/me', viewport: { width: 320, height: 568 } });
  await expect(page.getByText('Member since')).toBeVisible();
  await captureState(page, 'me-small');
});

test('me without a cached profile', async ({ openPhone, server }) => {
  const user = await createUser(server, 'Mina');
  const { page, restart, goOffline } = await openPhone({ user });
  const cacheKey = getUserStorageKey(user.id, 'query-cache');
  await page.addInitScript((key) => localStorage.removeItem(key), cacheKey);
  // The API request stays pending. The page has the same path, and must still load.
  await page.route('**/me', (route) => route.request().isNavigationRequest() && route.continue());
  await restart('/me');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureState(page, 'me-loading');

  await goOffline();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureState(page, 'me-offline-empty');
});

test('sign-out with an unsent check-in', async ({ openPhone, server }) => {
  const { mina } = await createRunningPact(server);
  const { page, goOffline } = await openPhone({ user: mina });
  await page.getByRole('button', { name: 'Check in: Read 20 pages' }).click();
  await goOffline();
  await page.getByRole('dialog').getByRole('button', { name: 'Check in', exact: true }).click();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 check-in hasn’t been sent yet.')).toBeInViewport();
  await captureState(page, 'me-sign-out-unsent');
});

import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { createUser } from './support/scenarios';

// Jest replaces the sheet with the library's mock, which has no backdrop.
test('a tap on the backdrop closes a sheet', async ({ openPhone, server }) => {
  const { page } = await openPhone({ user: await createUser(server, 'Mina'), path: '/me' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await page.getByRole('button', { name: 'Close' }).tap({ position: { x: 100, y: 100 } });
  await expect(page.getByRole('dialog')).toBeHidden();
});

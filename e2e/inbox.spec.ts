import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { createPact, createUser, requestToJoin } from './support/scenarios';

test('an inbox item arrives live and opens its subject', async ({ server, openPhone }) => {
  const mina = await createUser(server, 'Mina');
  const pact = await createPact(mina);
  const { page } = await openPhone({ user: mina });
  await page.getByRole('button', { name: 'Inbox' }).click();
  await expect(page.getByText('All quiet for now')).toBeVisible();

  await requestToJoin(await createUser(server, 'Sora'), pact);
  await page.getByRole('button', { name: /^Unread: Sora asked to join/ }).click();

  await expect(page).toHaveURL(`/pact/${pact.id}/requests`);
});

import { expect } from '@playwright/test';

import { createFinishedRound } from './support/finishedRound';
import { test } from './support/fixtures';

test('the treater sees a friend mark the treat as done and take it back', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina, joon, recapPath } = await createFinishedRound(server, clock);
  const { page: minaPage } = await openPhone({ user: mina, path: '/pacts' });
  const { page: joonPage } = await openPhone({ user: joon, path: '/treats' });
  await expect(joonPage.getByText('You treat Mina')).toBeVisible();

  await minaPage.getByRole('button', { name: /^1 treat is coming your way/ }).click();
  await minaPage.getByRole('button', { name: /^Mark as done/ }).click();
  await expect(joonPage.getByText(/^Mina marked it done/)).toBeVisible();

  await minaPage.getByRole('button', { name: /^Undo/ }).click();
  await joonPage.getByRole('button', { name: /^You treat Mina, Brunch for everyone/ }).click();
  await expect(joonPage).toHaveURL(recapPath);
});

import { expect } from '@playwright/test';

import { pressButton } from '../steps/checkIn';
import { openDemoPact } from '../steps/demoPact';
import { pressRow } from '../steps/managePact';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createPact, createUser } from '../support/scenarios';

test('the recap card', async ({ server, openPhone }) => {
  const { page } = await openDemoPact(server, openPhone, { title: 'Lunchtime Walks' });
  await pressButton(page, 'See recap');
  await pressButton(page, 'Share');
  await expect(page.getByTestId('share-card')).toBeInViewport();
  await captureState(page, 'share-recap');
});

test('the invite story, with a private title', async ({ server, openPhone }) => {
  const mina = await createUser(server, 'Mina');
  const pact = await createPact(mina, { title: 'No Sugar January', habit: { type: 'quit' } });
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}/invite` });
  await pressRow(page, 'Share as a story');
  await expect(page.getByTestId('share-card')).toBeInViewport();
  await captureState(page, 'share-story-private');
  await page.getByRole('switch').click();
  await captureState(page, 'share-story');
});

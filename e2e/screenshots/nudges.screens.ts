import { expect } from '@playwright/test';

import { pressButton } from '../steps/checkIn';
import { scrollPactDetail } from '../steps/pactDetail';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createGroupPact } from '../support/groupPact';

test('sending and receiving a nudge', async ({ server, openPhone }) => {
  const { mina, joon, pact, round } = await createGroupPact(server);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await pressButton(page, 'Nudge Joon');
  await scrollPactDetail(page, 300);
  await captureState(page, 'nudge-row');
  await page.getByLabel('Theo, Tuesday 19 January: Open').click();
  await captureState(page, 'nudge-day');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await joon.api.post('/nudges', {
    roundId: round.id,
    targetUserId: mina.id,
    date: round.startDate,
  });
  await expect(page.getByRole('button', { name: /^Joon nudged you/ })).toBeInViewport();
  await captureState(page, 'nudge-received');
});

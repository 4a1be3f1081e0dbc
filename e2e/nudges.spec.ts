import { expect } from '@playwright/test';

import { pressButton } from './steps/checkIn';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';

test('a nudge arrives live and in the inbox, once', async ({ server, openPhone }) => {
  const { mina, joon, pact, round } = await createRunningPact(server);
  const { page: joonPage } = await openPhone({ user: joon, path: '/inbox' });
  await expect(joonPage.getByText('Round 1 is on')).toBeVisible();
  const minaPhone = await openPhone({ user: mina, path: `/pact/${pact.id}` });

  await pressButton(minaPhone.page, 'Nudge Joon');
  await joonPage.getByRole('button', { name: /^Mina nudged you/ }).click();
  await expect(joonPage.getByRole('dialog', { name: /^Seal your/ })).toBeVisible();

  await mina.api.post('/nudges', {
    roundId: round.id,
    targetUserId: joon.id,
    date: round.startDate,
  });
  await minaPhone.restart(`/pact/${pact.id}`);
  await expect(minaPhone.page.getByRole('button', { name: 'Nudged Joon' })).toBeDisabled();
  await expect(joonPage.getByText('Mina gave you a nudge')).toHaveCount(1);
});

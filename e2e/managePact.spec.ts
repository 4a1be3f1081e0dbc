import { expect } from '@playwright/test';

import { pressButton } from './steps/checkIn';
import { openPactSettings, pressRow } from './steps/managePact';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';
import { checkIn } from './support/scenarios';

test('ending a pact mid-round gives a recap of the days so far', async ({
  server,
  clock,
  openPhone,
}) => {
  const stakes = { text: 'Ramen', amountNote: null };
  const { mina, joon, pact } = await createRunningPact(server, { stakes, roundDays: 7 });
  await checkIn(mina, pact);
  await clock.advance({ days: 1 });
  const { page: minaPage } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  const { page: joonPage } = await openPhone({ user: joon, path: `/pact/${pact.id}` });

  await openPactSettings(minaPage);
  await pressRow(minaPage, 'End the pact');
  await pressButton(minaPage, 'End it for everyone');
  await pressButton(joonPage, 'See recap');

  await expect(joonPage.getByLabel('Rank 2, You, kept 0 of 1, 1 miss')).toBeVisible();
});

test('a removed member’s open screen and stored cache drop the pact', async ({
  server,
  openPhone,
}) => {
  const { mina, joon, pact } = await createRunningPact(server);
  await checkIn(mina, pact);
  const { page: minaPage } = await openPhone({ user: mina, path: `/pact/${pact.id}/manage` });
  const { page: joonPage } = await openPhone({ user: joon, path: `/pact/${pact.id}` });
  const readStorage = () => joonPage.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(mina.id);

  await pressRow(minaPage, 'Joon');
  await pressRow(minaPage, 'Remove from the pact');
  await pressButton(minaPage, 'Remove');

  await expect(joonPage.getByText('This pact isn’t open to you')).toBeVisible();
  await expect.poll(readStorage).not.toContain(mina.id);
});

test('an owner who wants to leave transfers the pact first', async ({ server, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}/manage` });

  await pressRow(page, 'Leave the pact');
  await pressRow(page.getByRole('dialog', { name: 'A pact needs an owner' }), 'Hand over the pact');
  await pressRow(page.getByRole('dialog', { name: 'Who takes over?' }), 'Joon');
  await pressButton(page, 'Hand it over');
  await expect(page.getByText('Joon is the owner now')).toBeVisible();
  await pressRow(page, 'Leave the pact');
  await pressButton(page, 'Leave');

  await expect(page.getByRole('button', { name: 'Start your first pact' })).toBeVisible();
  expect(await joon.api.get(`/pacts/${pact.id}`)).toMatchObject({
    pact: { isOwner: true, memberCount: 1 },
  });
});

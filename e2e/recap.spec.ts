import { expect } from '@playwright/test';

import { pressButton } from './steps/checkIn';
import { pressRow } from './steps/managePact';
import { proposeMealTime } from './steps/recap';
import { createFinishedRound } from './support/finishedRound';
import { test } from './support/fixtures';
import { createPact, createUser } from './support/scenarios';

test('acceptance 11: the member with two misses treats, and the meal picker is available', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina, pact } = await createFinishedRound(server, clock);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });

  await pressButton(page, 'See recap');

  await expect(page.getByRole('heading', { name: 'This one’s on Joon' })).toBeVisible();
  await expect(page.getByLabel('Rank 2, Joon, kept 1 of 3, 2 misses')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'When shall we eat?' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Suggest a time' })).toBeEnabled();
});

test('a meal time is proposed, picked and confirmed between two phones', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina, joon, recapPath } = await createFinishedRound(server, clock);
  const { page: minaPage } = await openPhone({ user: mina, path: recapPath });
  const { page: joonPage } = await openPhone({ user: joon, path: recapPath });
  await expect(joonPage.getByText('No times yet')).toBeVisible();

  await proposeMealTime(minaPage, '2027-01-23 11:00');
  await proposeMealTime(minaPage, '2027-01-24 12:30');
  await joonPage.getByRole('checkbox', { name: /^Sun 24 Jan, 12:30/ }).click();
  await pressButton(minaPage, 'Go with Sun 24 Jan, 12:30');
  await pressButton(minaPage, 'Confirm this time');

  await expect(joonPage.getByText('It’s a date!')).toBeVisible();
  await expect(
    joonPage.getByRole('checkbox', { name: 'Sun 24 Jan, 12:30, Confirmed · 1 pick' }),
  ).toBeChecked();
});

test('the recap card goes to the share sheet', async ({ server, clock, openPhone }) => {
  const { mina, recapPath } = await createFinishedRound(server, clock);
  const { page, getDeviceCalls } = await openPhone({ user: mina, path: recapPath });

  await pressButton(page, 'Share');
  await pressButton(page, 'Share image');

  await expect
    .poll(async () => JSON.stringify(await getDeviceCalls()))
    .toMatch(/shareViewImage.*This one’s on Joon.*pawpact-recap\.png/);
});

test('the invite story goes to the share sheet with the code', async ({ server, openPhone }) => {
  const mina = await createUser(server, 'Mina');
  const pact = await createPact(mina);
  const { page, getDeviceCalls } = await openPhone({ user: mina, path: `/pact/${pact.id}/invite` });

  await pressRow(page, 'Share as a story');
  await pressButton(page, 'Share image');

  await expect
    .poll(async () => JSON.stringify(await getDeviceCalls()))
    .toMatch(new RegExp(`shareViewImage.*${pact.invite?.code}`));
});

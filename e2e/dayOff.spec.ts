import { expect } from '@playwright/test';

import { pressButton } from './steps/checkIn';
import { openPactSettings } from './steps/managePact';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';
import { checkIn } from './support/scenarios';

test('a day off granted by vote leaves no miss and the streak intact', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina, joon, pact } = await createRunningPact(server, { roundDays: 7 });
  await checkIn(mina, pact);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  const { page: joonPage } = await openPhone({ user: joon, path: '/' });

  await openPactSettings(page);
  await page.getByRole('button', { name: /^Ask for a day off/ }).click();
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await pressButton(page, 'Travelling');
  await pressButton(page, 'Ask for the day off');
  await expect(page.getByText('Your friends are voting')).toBeVisible();
  await joonPage.getByRole('button', { name: /^Mina asks for time off/ }).click();
  await pressButton(joonPage, 'Yes');
  await pressButton(joonPage, 'Vote Yes');
  await expect(page.getByText('Time off granted')).toBeVisible();
  await pressButton(page, 'Open the pact');
  await clock.advance({ days: 2 });
  await checkIn(mina, pact);

  await expect(page.getByLabel('You, Wednesday 20 January: Excused')).toBeVisible();
  expect(await mina.api.get('/home')).toMatchObject({ streak: { count: 2 }, hasUnseenMiss: false });
});

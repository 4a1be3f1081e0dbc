import { expect } from '@playwright/test';

import { storeDemoMoods } from './steps/calendar';
import { pressButton } from './steps/checkIn';
import { grantPro } from './steps/pro';
import { test } from './support/fixtures';
import { recordUploads } from './support/recordUploads';
import { createRunningPact } from './support/runningPact';
import { checkIn, createUser } from './support/scenarios';
import { START_INSTANT } from './support/testServer';

test('a free user meets the Paywall at the report', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createUser(server, 'Mina'), path: '/calendar' });

  await pressButton(page, 'January report, needs Pro');

  await expect(page.getByText('See your whole year')).toBeVisible();
});

test('a Pro user reads the report and a clue, and uploads no private value', async ({
  server,
  openPhone,
}) => {
  const { mina, pact } = await createRunningPact(server);
  await checkIn(mina, pact);
  await grantPro(mina);
  const phone = await openPhone({ user: mina });
  const { page } = phone;
  await storeDemoMoods(page, mina.id, new Date(START_INSTANT));
  const uploads = recordUploads(page);
  await phone.restart('/calendar');

  await page.getByRole('button', { name: /^January report, Pacts/ }).click();
  await expect(page.getByRole('listitem', { name: 'Tuesdays: kept 1 of 1' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: /^18 January: mood / })).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Mood clues, What/ }).click();
  await expect(page.getByText('lower on days you tagged “Slept badly”')).toBeVisible();

  expect(uploads.join()).toContain('/insights/months/2027-01');
  const privatePattern = /\b(moods?|tags?|poorSleep|sleep(Minutes)?|steps|stepCount)\b/i;
  expect(uploads.filter((upload) => privatePattern.test(upload))).toEqual([]);
});

import { expect, type Page } from '@playwright/test';

import { waitForCachedText } from './steps/queryCache';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';

async function checkInFromHome(page: Page) {
  await page.getByRole('button', { name: 'Check in: Read 20 pages' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(page.getByText('1 of 1 kept')).toBeVisible();
}

test('acceptance 9: an offline check-in syncs and friends see it', async ({
  server,
  openPhone,
}) => {
  const { mina, joon } = await createRunningPact(server);
  const minaPhone = await openPhone({ user: mina });
  const joonPhone = await openPhone({ user: joon });
  await expect(minaPhone.page.getByText('0 of 1 kept')).toBeVisible();

  await minaPhone.goOffline();
  await checkInFromHome(minaPhone.page);
  await expect(minaPhone.page.getByText('Offline, will sync')).toBeVisible();
  await expect(joonPhone.page.getByText('0 of 2 checked in')).toBeVisible();
  await minaPhone.goOnline();

  await expect(joonPhone.page.getByText('1 of 2 checked in')).toBeVisible();
  await expect(minaPhone.page.getByText('Offline, will sync')).toBeHidden();
});

test('Home and the queued check-in survive a restart while offline', async ({
  server,
  openPhone,
}) => {
  const { mina } = await createRunningPact(server);
  const phone = await openPhone({ user: mina });
  await waitForCachedText(phone.page, 'Read 20 pages');
  await phone.goOffline();
  await checkInFromHome(phone.page);

  await phone.restart();

  await expect(phone.page.getByText('1 of 1 kept')).toBeVisible();
});

test('a check-in queued at 23:50 and synced at 08:00 counts, with no missed-day screen', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina, pact } = await createRunningPact(server);
  await clock.set('2027-01-19T23:50:00-05:00');
  const phone = await openPhone({ user: mina });
  await waitForCachedText(phone.page, 'Read 20 pages');
  await phone.goOffline();
  await checkInFromHome(phone.page);

  await clock.set('2027-01-20T08:00:00-05:00');
  await phone.goOnline();

  await expect
    .poll(async () => (await mina.api.get(`/pacts/${pact.id}`)).pact.round.days[0])
    .toMatchObject({ date: '2027-01-19', status: 'kept', checkIn: { isSyncedLater: true } });
  await expect(phone.page.getByLabel('1-day streak')).toBeVisible();
  await expect(phone.page).toHaveURL('/');
});

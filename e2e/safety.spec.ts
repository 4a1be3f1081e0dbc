import { expect, type Page } from '@playwright/test';

import { openCheckInMenu } from './steps/feed';
import { backgroundAndResumeApp, blockFromMenu } from './steps/safety';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';
import { checkIn, createPact, createUser, joinPact, startRound } from './support/scenarios';

/** The dev server's MAIL_FROM address, which OPERATOR_EMAIL defaults to. */
const OPERATOR_EMAIL = 'hello@pawpact.example';

const getFeedEntries = (page: Page, name: string) =>
  page.getByRole('button', { name: `Cheer ${name}` });
const getKeptCells = (page: Page, name: string) =>
  page.getByLabel(new RegExp(`^${name}, .*: Kept`));

async function expectCheckInCount(page: Page, name: string, count: number): Promise<void> {
  await expect(getFeedEntries(page, name)).toHaveCount(count);
  await expect(getKeptCells(page, name)).toHaveCount(count);
}

test('acceptance 10: a block hides check-ins in both directions', async ({
  server,
  clock,
  openPhone,
}) => {
  const mina = await createUser(server, 'Mina');
  const joon = await createUser(server, 'Joon');
  const sora = await createUser(server, 'Sora');
  const pact = await createPact(mina);
  await joinPact(joon, pact, mina);
  await joinPact(sora, pact, mina);
  await startRound(mina, pact);
  await checkIn(mina, pact);
  await checkIn(joon, pact);
  const path = `/pact/${pact.id}`;
  const viewport = { width: 390, height: 2000 };
  const minaPhone = await openPhone({ user: mina, path, viewport });
  const joonPhone = await openPhone({ user: joon, path, viewport });
  const views = [
    { phone: minaPhone, hiddenName: 'Joon' },
    { phone: joonPhone, hiddenName: 'Mina' },
  ];
  for (const { phone, hiddenName } of views) await expectCheckInCount(phone.page, hiddenName, 1);

  await openCheckInMenu(minaPhone.page, 'Joon');
  await blockFromMenu(minaPhone.page, 'Joon');
  for (const { phone, hiddenName } of views) await expectCheckInCount(phone.page, hiddenName, 0);

  // Sora checks in last, so seeing her check-in proves that the earlier ones were withheld.
  await clock.advance({ days: 1 });
  for (const member of [joon, mina, sora]) await checkIn(member, pact);
  for (const { phone, hiddenName } of views) {
    await expectCheckInCount(phone.page, 'Sora', 1);
    await expectCheckInCount(phone.page, hiddenName, 0);

    await phone.restart(path);
    await expectCheckInCount(phone.page, 'Sora', 1);
    await expectCheckInCount(phone.page, hiddenName, 0);
  }
});

test('a report reaches the operator’s inbox and the history', async ({ server, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server);
  await checkIn(joon, pact);
  const { page, restart } = await openPhone({ user: mina, path: `/pact/${pact.id}` });

  await openCheckInMenu(page, 'Joon');
  await page.getByRole('button', { name: 'Report this check-in' }).click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await page.getByRole('textbox', { name: 'Anything to add?' }).fill('Links to a shop');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thanks for telling us')).toBeVisible();

  await expect
    .poll(() => server.readInbox(OPERATOR_EMAIL))
    .toMatchObject([{ text: expect.stringContaining('Links to a shop') }]);
  await restart('/me');
  await page.getByRole('button', { name: 'Report history' }).click();
  await expect(page.getByText('Check-in · Sent 19 Jan 2027')).toBeVisible();
});

test('the usage-stats switch controls what is sent', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createUser(server, 'Mina'), path: '/me' });
  const batches: unknown[] = [];
  page.on('request', (request) => {
    const isBatch = request.method() === 'POST' && request.url().endsWith('/usage-stats');
    if (isBatch) batches.push(request.postDataJSON());
  });

  async function visitScreen(title: string): Promise<void> {
    await page.getByRole('button', { name: title }).click();
    await page.getByRole('button', { name: 'Back' }).click();
  }

  async function toggleSwitch(): Promise<void> {
    const response = page.waitForResponse((response) => response.request().method() === 'PATCH');
    await page.getByRole('switch', { name: 'Share usage stats' }).click();
    await response;
  }

  await visitScreen('Blocked people');
  await backgroundAndResumeApp(page);
  await toggleSwitch();
  await visitScreen('Report history');
  await toggleSwitch();
  await backgroundAndResumeApp(page);
  await toggleSwitch();
  await visitScreen('Permissions');
  const response = page.waitForResponse('**/usage-stats');
  await backgroundAndResumeApp(page);

  expect((await response).status()).toBe(204);
  expect(batches).toEqual([
    {
      screenViews: [
        { screen: '/me/permissions', count: 1 },
        { screen: '/me', count: 1 },
      ],
    },
  ]);
});

test('an owner deletes the account only after ending the pact', async ({ server, openPhone }) => {
  const { mina } = await createRunningPact(server);
  const { page } = await openPhone({ user: mina, path: '/me' });
  await page.getByRole('button', { name: 'Delete account' }).click();
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });
  await expect(deleteButton).toBeDisabled();

  await page.getByRole('button', { name: 'Read 20 pages, Hand over or end' }).click();
  await page.getByRole('button', { name: 'End the pact' }).click();
  await page.getByRole('button', { name: 'End it for everyone' }).click();
  await expect(page.getByText('Read 20 pages has ended')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await deleteButton.click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account is deleted. Thanks')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(mina.id);
  expect(await server.queryDatabase('SELECT id FROM users WHERE id = $1', [mina.id])).toEqual([]);
});

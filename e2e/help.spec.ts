import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';

const QUIT_TERMS = { title: 'No Sugar', habit: { type: 'quit' } } as const;

test('a request for help and its reply arrive live', async ({ server, openPhone }) => {
  const { mina, joon } = await createRunningPact(server, QUIT_TERMS);
  const { page: joonPage } = await openPhone({ user: joon });
  const { page: minaPage } = await openPhone({ user: mina });

  await minaPage.getByRole('button', { name: 'Help me hold on' }).click();
  await joonPage.getByRole('button', { name: /Mina needs a hand/ }).click();
  await joonPage.getByRole('button', { name: 'It will pass' }).click();

  await expect(minaPage.getByText('It will pass')).toBeVisible();
});

test('a request made offline is sent when the connection returns', async ({
  server,
  openPhone,
}) => {
  const { mina } = await createRunningPact(server, QUIT_TERMS);
  const phone = await openPhone({ user: mina });
  const helpButton = phone.page.getByRole('button', { name: 'Help me hold on' });
  await expect(helpButton).toBeVisible();
  await phone.goOffline();
  await helpButton.click();
  await expect(phone.page.getByText('We couldn’t reach your friends yet.')).toBeVisible();

  await phone.goOnline();

  await expect(phone.page.getByText(/Your friends have been told/)).toBeVisible();
});

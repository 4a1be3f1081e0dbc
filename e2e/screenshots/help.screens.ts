import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { createUser } from '../support/scenarios';

test('asking for help and answering', async ({ server, clock, openPhone }) => {
  const terms = { title: 'No Sugar January', habit: { type: 'quit' } } as const;
  const { mina, joon, pact } = await createRunningPact(server, terms);
  const phone = await openPhone({ user: mina });
  const { page } = phone;
  const helpButton = page.getByRole('button', { name: 'Help me hold on' });
  await expect(helpButton).toBeVisible();
  await captureState(page, 'help-home');

  await phone.goOffline();
  await helpButton.click();
  await expect(page.getByText(/couldn’t reach your friends/)).toBeVisible();
  await captureState(page, 'help-offline');

  await phone.goOnline();
  await expect(page.getByText(/have been told/)).toBeVisible();
  await captureState(page, 'help-waiting');

  const { page: friendPage } = await openPhone({ user: joon, path: `/pact/${pact.id}` });
  const banner = friendPage.getByRole('button', { name: /Mina needs a hand/ });
  await expect(banner).toBeVisible();
  await captureState(friendPage, 'help-pact-banner');

  await banner.click();
  await friendPage.getByRole('button', { name: 'You’ve got this' }).click();
  await captureState(friendPage, 'help-answer');

  await friendPage.getByRole('button', { name: 'Write your own' }).click();
  await expect(friendPage.getByRole('button', { name: 'Send' })).toBeInViewport({ ratio: 1 });
  await friendPage.getByRole('textbox').fill('Make a cup of tea and call me. Twelve days so far!');
  await captureState(friendPage, 'help-write');

  await friendPage.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText(/cup of tea/)).toBeVisible();
  await captureState(page, 'help-replies');

  await clock.advance({ hours: 7 });
  await phone.restart(`/pact/${pact.id}`);
  const recentRequest = page.getByRole('button', { name: /You asked for help/ });
  await recentRequest.scrollIntoViewIfNeeded();
  await captureState(page, 'help-recent');

  await recentRequest.click();
  await expect(page.getByText('Mochi is here')).toBeVisible();
  await captureState(page, 'help-past');
});

test('a request that is loading, failed or gone', async ({ server, openPhone }) => {
  const path = `/help/${randomUUID()}`;
  const { page, restart } = await openPhone({ user: await createUser(server, 'Mina'), path });
  await expect(page.getByText('This one’s gone')).toBeVisible();
  await captureState(page, 'help-unavailable');

  await page.route('**/help-requests/*', () => {});
  await restart(path);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'help-loading');

  await page.route('**/help-requests/*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await restart(path);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureState(page, 'help-error');
});

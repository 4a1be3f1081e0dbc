import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { STORAGE_KEYS } from '../../dev/browser/controls';
import { openCheckInMenu } from '../steps/feed';
import { backgroundAndResumeApp } from '../steps/safety';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { checkIn, createPact, createUser, joinPact } from '../support/scenarios';

test('report and block', async ({ openPhone, server }) => {
  const { mina, joon, pact } = await createRunningPact(server);
  await checkIn(joon, pact);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await openCheckInMenu(page, 'Joon');
  const reportButton = page.getByRole('button', { name: 'Report this check-in' });
  await expect(reportButton).toBeInViewport();
  await captureState(page, 'safety-menu');

  await reportButton.click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Choose the reason')).toBeInViewport();
  await captureState(page, 'safety-report-no-reason');

  await page.getByRole('radio', { name: 'They may hurt themselves' }).click();
  await captureState(page, 'safety-report-emergency');

  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await page.getByRole('textbox').fill('The photo is an advert for a shop.');
  await captureState(page, 'safety-report');

  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thanks for telling us')).toBeInViewport();
  await captureState(page, 'safety-report-sent');

  await page.getByRole('button', { name: 'Block Joon too' }).click();
  await expect(page.getByText('Block Joon?')).toBeInViewport();
  await captureState(page, 'safety-block');
});

test('block list and report history', async ({ openPhone, server }) => {
  const mina = await createUser(server, 'Mina');
  const pact = await createPact(mina);
  const reports = [
    { name: 'Joon', species: 'cat', reason: 'spam', details: 'Keeps posting links to a shop.' },
    { name: 'Alexandria Featherstone', species: 'shiba', reason: 'harassment', details: undefined },
  ] as const;
  for (const { name, species, ...report } of reports) {
    const member = await createUser(server, name, { pet: { species } });
    await joinPact(member, pact, mina);
    const subject = { subjectType: 'member', subjectId: member.id };
    await mina.api.post('/reports', { id: randomUUID(), ...subject, ...report });
    await mina.api.put(`/blocks/${member.id}`);
  }
  const { page, restart } = await openPhone({ user: mina, path: '/me/reports' });
  await expect(page.getByText('Spam or a scam')).toBeVisible();
  await captureState(page, 'safety-reports');

  await restart('/me/blocked');
  await expect(page.getByText('Joon')).toBeVisible();
  await captureState(page, 'safety-blocked');

  await page.getByRole('button', { name: 'Unblock Alexandria' }).click();
  await expect(page.getByText('You’ll be able to see')).toBeInViewport();
  await captureState(page, 'safety-unblock');
});

test('safety lists without content', async ({ openPhone, server }) => {
  const user = await createUser(server, 'Mina');
  const { page, restart, goOffline, goOnline } = await openPhone({ user, path: '/me' });
  await page.getByRole('switch', { name: 'Share usage stats' }).click();
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureState(page, 'me-safety');

  // The request stays pending.
  await page.route('**/blocks', () => {});
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureState(page, 'safety-blocked-loading');

  await goOffline();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureState(page, 'safety-blocked-offline');

  await goOnline();
  await page.unrouteAll();
  await restart('/me/blocked');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await captureState(page, 'safety-blocked-empty');

  await restart('/me/reports');
  await expect(page.getByText('No reports')).toBeVisible();
  await captureState(page, 'safety-reports-empty');
});

test('permissions', async ({ openPhone, server }) => {
  const user = await createUser(server, 'Mina');
  const permissions = { push: 'undetermined', camera: 'undetermined' } as const;
  const { page } = await openPhone({ user, path: '/me/permissions', permissions });
  await page.context().clearPermissions();
  await backgroundAndResumeApp(page);
  await expect(page.getByText('Not asked yet')).toHaveCount(3);
  await captureState(page, 'permissions-not-asked');

  // Granting an empty list makes Chromium deny every permission.
  await page.context().grantPermissions([]);
  await page.evaluate((key) => localStorage.setItem(key, 'denied'), STORAGE_KEYS.promptAnswer);
  await page.getByRole('button', { name: 'Allow: Notifications' }).click();
  await page.getByRole('button', { name: 'Allow: Camera' }).click();
  await backgroundAndResumeApp(page);
  await expect(page.getByText('Off', { exact: true })).toHaveCount(3);
  await captureState(page, 'permissions-denied');

  await page.context().grantPermissions(['geolocation']);
  await backgroundAndResumeApp(page);
  await expect(page.getByLabel('Location: Allowed')).toBeVisible();
  await captureState(page, 'permissions-mixed');
});

test('account deletion', async ({ openPhone, server }) => {
  const { mina, pact } = await createRunningPact(server);
  const { page } = await openPhone({ user: mina, path: '/me/delete-account' });
  await expect(page.getByText('First, the pacts you own')).toBeVisible();
  await captureState(page, 'account-deletion-owner');

  await mina.api.post(`/pacts/${pact.id}/end`);
  await expect(page.getByText('First, the pacts you own')).toBeHidden();
  await captureState(page, 'account-deletion');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Delete your account?')).toBeInViewport();
  await captureState(page, 'account-deletion-confirm');

  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account is deleted.')).toBeInViewport();
  await captureState(page, 'account-deleted');
});

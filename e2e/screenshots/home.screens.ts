import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { dismissMissedDay } from '../steps/missedDay';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { FONT_SCALE } from '../support/fontScale';
import { createRunningPact } from '../support/runningPact';
import { createPact, createUser, requestToJoin, signInUser } from '../support/scenarios';

test('home and the check-in sheet', async ({ server, openPhone }) => {
  await server.seedDemo();
  const { page } = await openPhone({ user: await signInUser(server, 'mina@example.com') });
  const checkInButton = page.getByRole('button', { name: 'Check in: Early Birds' });
  await expect(checkInButton).toBeVisible();
  // With large text, the banners fill the first screen.
  if (FONT_SCALE === 1) await expect(checkInButton).toBeInViewport({ ratio: 1 });
  await captureState(page, 'home');

  await checkInButton.click();
  await expect(page.getByText('Seal your Tuesday')).toBeVisible();
  await captureState(page, 'check-in');

  await page.getByRole('dialog').getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'home-kept');

  await page.getByRole('heading', { name: 'Your other pacts' }).scrollIntoViewIfNeeded();
  await captureState(page, 'home-scrolled');

  await page.getByRole('tab', { name: 'Pacts' }).click();
  await expect(page.getByRole('heading', { name: 'Going on' })).toBeVisible();
  await captureState(page, 'pacts');
});

test('home with more banners than fit', async ({ server, openPhone }) => {
  const terms = { title: 'No Sugar January', habit: { type: 'quit' } } as const;
  const { mina, joon, pact } = await createRunningPact(server, terms);
  const sora = await createUser(server, 'Sora');
  await requestToJoin(sora, pact);
  await requestToJoin(sora, await createPact(mina));
  await joon.api.post(`/pacts/${pact.id}/help-requests`, { id: randomUUID() });
  const { page } = await openPhone({ user: mina });
  const moreButton = page.getByRole('button', { name: '1 more' });
  await expect(moreButton).toBeVisible();
  await captureState(page, 'home-banners-folded');

  await moreButton.click();
  await captureState(page, 'home-banners');
});

test('home at night, offline', async ({ server, clock, openPhone }) => {
  await server.seedDemo();
  await clock.set('2027-01-19T22:40:00-05:00');
  const user = await signInUser(server, 'mina@example.com');
  const phone = await openPhone({
    user,
    permissions: { health: 'undetermined' },
  });
  await dismissMissedDay(phone.page);
  await expect(phone.page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await phone.goOffline();
  await captureState(phone.page, 'home-offline');
});

test('empty states and a pending request', async ({ server, openPhone }) => {
  const sora = await createUser(server, 'Sora', { pet: { species: 'cat' } });
  const phone = await openPhone({ user: sora });
  const { page } = phone;
  await expect(page.getByText('Start your first pact')).toBeVisible();
  await captureState(page, 'home-empty');

  await phone.restart('/pacts');
  await expect(page.getByRole('heading', { name: 'Pacts' })).toBeVisible();
  await captureState(page, 'pacts-empty');

  await requestToJoin(sora, await createPact(await createUser(server, 'Mina')));
  await expect(page.getByRole('button', { name: /^Cancel request/ })).toBeVisible();
  await captureState(page, 'pacts-pending');
});

test('loading and error', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Sora'), path: '/missing' });
  const { page } = phone;
  await expect(page.getByText('Nothing to sniff here')).toBeVisible();
  await captureState(page, 'not-found');

  await page.route('**/home', () => {});
  await phone.restart();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureState(page, 'home-loading');

  await page.route('**/home', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
  await phone.restart();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureState(page, 'home-error');
});

test('the Pacts tab without data', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Sora') });
  const { page } = phone;
  await page.route(
    '**/pacts',
    (route) => route.request().isNavigationRequest() && route.continue(),
  );
  await page.getByRole('tab', { name: 'Pacts' }).click();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureState(page, 'pacts-loading');

  await phone.goOffline();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureState(page, 'pacts-offline-empty');
});

test('the recovery screen', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Sora'), path: '/missing' });
  await phone.page.route('**/home', (route) => route.fulfill({ json: {} }));
  await phone.restart();
  await expect(phone.page.getByText('We tripped over something')).toBeVisible();
  await captureState(phone.page, 'recovery');
});

test('a refused check-in', async ({ server, openPhone }) => {
  const { mina } = await createRunningPact(server);
  const { page } = await openPhone({ user: mina });
  await page.route('**/checkins', (route) =>
    route.fulfill({ status: 422, json: { code: 'check_in_too_late', message: '' } }),
  );
  await page.getByRole('button', { name: /^Check in:/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'home-refused');
});

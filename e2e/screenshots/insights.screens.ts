import { expect } from '@playwright/test';

import { getUserStorageKey } from '../../src/shared/storage/userStorageKeys';
import { storeDemoMoods } from '../steps/calendar';
import { grantPro } from '../steps/pro';
import { capture } from '../support/capture';
import { test } from '../support/fixtures';
import { createUser, signInUser } from '../support/scenarios';
import { START_INSTANT } from '../support/testServer';

async function captureAt(page, text, name) {
  const element = page.getByText(text, { exact: true }).last();
  await element.evaluate((node) => node.scrollIntoView());
  await capture(page, name);
}

async function captureRoute(phone, path, text, name) {
  await phone.restart(path);
  await expect(phone.page.getByText(text)).toBeVisible();
  await capture(phone.page, name);
}

/** Stores 28 days of December whose moods have no relation to `tags`. */
async function storeUnrelatedMoods(page, userId, tags) {
  const entries = Array.from({ length: 28 }, (_, index) => {
    const date = `2026-12-${String(index + 1).padStart(2, '0')}`;
    return [date, { date, mood: 2 + (index % 3), tags: index % 2 === 0 ? tags : [] }];
  });
  await page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [
      getUserStorageKey(userId, 'moods'),
      JSON.stringify({ version: 1, value: Object.fromEntries(entries) }),
    ],
  );
}

test('reports and clues with history', async ({ server, openPhone }) => {
  test.slow();
  await server.seedDemo();
  const user = await signInUser(server, 'mina@example.com');
  for (const [suffix, viewport] of [[''], ['-narrow', { width: 320, height: 568 }]]) {
    const phone = await openPhone({ user, viewport, permissions: { health: 'undetermined' } });
    const { page } = phone;
    await storeDemoMoods(page, user.id, new Date(START_INSTANT));
    await captureRoute(phone, '/report/2027-01', 'What stands out', `report${suffix}`);
    await captureAt(page, 'By pact', `report-pacts${suffix}`);
    await captureAt(page, 'By weekday', `report-weekdays${suffix}`);
    await captureAt(page, 'Mood trend', `report-mood${suffix}`);
    await phone.restart('/year/2026');
    await expect(page.getByText('Month by month')).toBeVisible();
    await captureAt(page, 'Mood trend', `year-pro-mood${suffix}`);
    await captureAt(page, 'By pact', `year-pro-pacts${suffix}`);
    await captureRoute(phone, '/mood-clues', /^A clue shows/, `mood-clues${suffix}`);
    await captureAt(page, 'Connect', `mood-clues-health${suffix}`);
  }
});

test('reports and clues for a free user', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const phone = await openPhone({ user, path: '/calendar' });
  await captureAt(phone.page, 'Mood clues', 'calendar-locks');
  await storeDemoMoods(phone.page, user.id, new Date(START_INSTANT));
  await phone.restart('/year/2027');
  await captureAt(phone.page, 'Full year view', 'year-lock');
  await captureRoute(phone, '/year/2026', 'See Pro', 'year-locked');
  await captureRoute(phone, '/report/2027-01', 'See Pro', 'report-locked');
  await captureRoute(phone, '/mood-clues', 'See Pro', 'mood-clues-locked');
});

test('reports and clues without history', async ({ server, openPhone }) => {
  test.slow();
  const user = await createUser(server, 'Mina');
  await grantPro(user);
  const phone = await openPhone({ user, permissions: { health: 'denied' } });
  const { page } = phone;
  await captureRoute(phone, '/report/2027-01', 'A quiet month', 'report-empty');
  await captureRoute(phone, '/mood-clues', 'Not enough days yet', 'mood-clues-not-enough');
  await storeUnrelatedMoods(page, user.id, []);

  const isHistoryRequest = ({ pathname, searchParams }) =>
    pathname.startsWith('/insights') || searchParams.has('from');
  await page.route(isHistoryRequest, () => {});
  for (const [path, name] of [
    ['/report/2026-12', 'report-loading'],
    ['/mood-clues', 'mood-clues-loading'],
  ]) {
    await phone.restart(path);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await capture(page, name);
  }

  const json = { code: 'internal_error', message: 'The query failed.' };
  const headers = { 'access-control-allow-origin': '*' };
  await page.route(isHistoryRequest, (route) => route.fulfill({ status: 500, headers, json }));
  await captureRoute(phone, '/report/2026-12', 'That didn’t load', 'report-error');
  await captureRoute(phone, '/mood-clues', 'Nothing to compare yet', 'mood-clues-no-comparison');

  await storeUnrelatedMoods(page, user.id, ['work', 'family']);
  await phone.goOffline();
  await captureRoute(phone, '/report/2026-12', 'You’re offline', 'report-offline');
  await captureRoute(phone, '/mood-clues', 'Nothing stands out', 'mood-clues-none-offline');
});

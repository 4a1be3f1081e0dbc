import { expect } from '@playwright/test';

import { isCalendarRequest, storeDemoMoods, storeMoods } from '../steps/calendar';
import {
  captureLoadingAndError,
  captureRoute,
  captureSection,
  failRequests,
  stallRequests,
} from '../steps/captureStates';
import { grantPro } from '../steps/pro';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { checkIn, createUser, signInUser } from '../support/scenarios';
import { START_INSTANT } from '../support/testServer';

/** Stores 28 days of December whose moods have no relation to `tags`. */
async function storeUnrelatedMoods(page, userId, tags) {
  const entries = Array.from({ length: 28 }, (_, index) => {
    const date = `2026-12-${String(index + 1).padStart(2, '0')}`;
    return [date, { date, mood: 2 + (index % 3), tags: index % 2 === 0 ? tags : [] }];
  });
  await storeMoods(page, userId, Object.fromEntries(entries));
}

test('reports and clues with history', async ({ server, openPhone }) => {
  await server.seedDemo();
  const user = await signInUser(server, 'mina@example.com');

  const phone = await openPhone({ user, permissions: { health: 'undetermined' } });
  const { page } = phone;
  await storeDemoMoods(page, user.id, new Date(START_INSTANT));
  await captureRoute(phone, '/report/2027-01', 'What stands out', 'report');
  await captureSection(page, 'By pact', 'report-pacts');
  await captureSection(page, 'By weekday', 'report-weekdays');
  await captureSection(page, 'Mood trend', 'report-mood');
  await phone.restart('/year/2026');
  await expect(page.getByText('Month by month')).toBeVisible();
  await captureSection(page, 'Mood trend', 'year-pro-mood');
  await captureSection(page, 'By pact', 'year-pro-pacts');
  await captureRoute(phone, '/mood-clues', /^A clue shows/, 'mood-clues');
  await captureSection(page, 'Connect', 'mood-clues-health');
});

test('the Pro sections of the year, loading and after a failure', async ({ server, openPhone }) => {
  const { mina, pact } = await createRunningPact(server);
  await checkIn(mina, pact);
  await grantPro(mina);
  const phone = await openPhone({ user: mina });
  const { page } = phone;

  await stallRequests(page, /\/insights\/years/);
  await phone.restart('/year/2027');
  await captureSection(page, 'Moods', 'year-pro-loading');

  await failRequests(page, /\/insights\/years/);
  await phone.restart('/year/2027');
  await captureSection(page, 'That didn’t load', 'year-pro-error');
});

test('reports and clues for a free user', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const phone = await openPhone({ user, path: '/calendar' });
  await captureSection(phone.page, 'Mood clues', 'calendar-locks');
  await storeDemoMoods(phone.page, user.id, new Date(START_INSTANT));
  await phone.restart('/year/2027');
  await captureSection(phone.page, 'Full year view', 'year-lock');
  await captureRoute(phone, '/year/2026', 'See Pro', 'year-locked');
  await captureRoute(phone, '/report/2027-01', 'See Pro', 'report-locked');
  await captureRoute(phone, '/mood-clues', 'See Pro', 'mood-clues-locked');
});

test('reports and clues without history', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  await grantPro(user);
  const phone = await openPhone({ user, permissions: { health: 'denied' } });
  const { page } = phone;
  await captureRoute(phone, '/report/2027-01', 'A quiet month', 'report-empty');
  await captureRoute(phone, '/mood-clues', 'Not enough days yet', 'mood-clues-not-enough');
  await storeUnrelatedMoods(page, user.id, []);

  await captureLoadingAndError(phone, /\/insights\//, { report: '/report/2026-12' });
  await captureLoadingAndError(phone, isCalendarRequest, { 'mood-clues': '/mood-clues' });
  await expect(page.getByText('Nothing to compare yet')).toBeVisible();

  await storeUnrelatedMoods(page, user.id, ['work', 'family']);
  await phone.goOffline();
  await captureRoute(phone, '/report/2026-12', 'You’re offline', 'report-offline');
  await captureRoute(phone, '/mood-clues', 'Nothing stands out', 'mood-clues-none-offline');
});

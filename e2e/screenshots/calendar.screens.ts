import { expect } from '@playwright/test';

import { getDayCell, isCalendarRequest, storeDemoMoods } from '../steps/calendar';
import { captureLoadingAndError, captureRoute, captureSection } from '../steps/captureStates';
import { pressButton } from '../steps/checkIn';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { checkIn, createUser, signInUser } from '../support/scenarios';
import { START_INSTANT } from '../support/testServer';

test('calendar, week and year with history', async ({ server, openPhone }) => {
  await server.seedDemo();
  const user = await signInUser(server, 'mina@example.com');
  const phone = await openPhone({ user, path: '/calendar' });
  const { page } = phone;
  await storeDemoMoods(page, user.id, new Date(START_INSTANT));
  await phone.restart('/calendar');

  await getDayCell(page, 'Monday 18 January').click();
  await expect(page.getByText(/^Kept at/).first()).toBeVisible();
  await captureState(page, 'calendar-month');
  await captureSection(page, 'Monday 18', 'calendar-day');
  await page.getByRole('button', { name: /^Edit mood/ }).click();
  await expect(page.getByText('What was part of it?')).toBeVisible();
  await captureState(page, 'calendar-mood');
  await pressButton(page, 'Done');

  await page.getByRole('button', { name: /^Your week in review,/ }).click();
  await expect(page.getByText('Companions')).toBeAttached();
  await captureState(page, 'week-review');
  await captureSection(page, 'Moods', 'week-review-companions');
  await pressButton(page, 'Share my week');
  await expect(page.getByTestId('share-card')).toBeVisible();
  await captureState(page, 'week-review-share');

  await captureRoute(phone, '/year/2027', 'Day by day', 'year');
  await captureSection(page, 'Days kept each month', 'year-bars');
  await pressButton(page, 'Previous year');
  await page.getByRole('button', { name: /^December:/ }).click();
  await expect(getDayCell(page, 'Tuesday 1 December')).toBeChecked();
  await captureState(page, 'calendar-past-month');
});

test('a hard week', async ({ server, clock, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server, { roundDays: 7, days: [0, 2] });
  await checkIn(joon, pact);
  await clock.set('2027-01-24T19:00:00-05:00');
  const { page } = await openPhone({ user: mina, path: '/week/2027-01-18' });
  await expect(page.getByText('A fresh week is next')).toBeVisible();
  await captureState(page, 'week-review-hard');
});

test('the review’s banner on Home', async ({ server, clock, openPhone }) => {
  const { mina, pact } = await createRunningPact(server, { roundDays: 7, days: [0, 2] });
  await checkIn(mina, pact);
  await clock.set('2027-01-24T19:00:00-05:00');
  const { page } = await openPhone({ user: mina });
  await expect(page.getByRole('button', { name: /^Your week in review is ready/ })).toBeVisible();
  await captureState(page, 'week-review-banner');
});

test('calendar, week and year without history', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Mina'), path: '/calendar' });
  const { page } = phone;
  await expect(page.getByText('No pacts are due.')).toBeVisible();
  await captureState(page, 'calendar-empty');
  await pressButton(page, 'Add mood');
  await expect(page.getByText('How’s today?')).toBeVisible();
  await captureState(page, 'calendar-mood-new');

  await captureRoute(phone, '/week/2027-01-11', 'Nothing to look back on', 'week-review-empty');
  await captureRoute(phone, '/week/2027-01-18', 'This week isn’t over yet', 'week-review-early');
  await captureRoute(phone, '/year/2027', 'A blank page, for now', 'year-empty');

  await phone.goOffline();
  await captureRoute(phone, '/calendar?date=2026-11-10', /back online/, 'calendar-offline');
});

test('calendar, week and year while loading and after a failure', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Mina') });
  await captureLoadingAndError(phone, isCalendarRequest, {
    calendar: '/calendar?date=2026-11-10',
    'week-review': '/week/2026-11-09',
    year: '/year/2027',
  });
});

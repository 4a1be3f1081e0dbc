import { expect } from '@playwright/test';

import { getDayCell, storeDemoMoods } from '../steps/calendar';
import { capture } from '../support/capture';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { checkIn, createUser, signInUser } from '../support/scenarios';
import { START_INSTANT } from '../support/testServer';

const VARIANTS = [
  { suffix: '', viewport: undefined },
  { suffix: '-narrow', viewport: { width: 320, height: 568 } },
];

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());

for (const { suffix, viewport } of VARIANTS) {
  test(`calendar, week and year with history${suffix}`, async ({ server, openPhone }) => {
    test.slow();
    await server.seedDemo();
    const user = await signInUser(server, 'mina@example.com');
    const phone = await openPhone({ user, viewport, path: '/calendar' });
    const { page } = phone;
    await storeDemoMoods(page, user.id, new Date(START_INSTANT));
    await phone.restart('/calendar');

    await getDayCell(page, 'Monday 18 January').click();
    await expect(page.getByText(/^Kept at/).first()).toBeVisible();
    await capture(page, `calendar-month${suffix}`);
    await scrollTo(page.getByText('Monday 18'));
    await capture(page, `calendar-day${suffix}`);
    await pressButton(page, /^Edit mood/);
    await expect(page.getByText('What was part of it?')).toBeVisible();
    await capture(page, `calendar-mood${suffix}`);
    await pressButton(page, 'Done');

    await pressButton(page, /^Your week in review,/);
    await expect(page.getByText('Companions')).toBeAttached();
    await capture(page, `week-review${suffix}`);
    await scrollTo(page.getByRole('heading', { name: 'Moods' }));
    await capture(page, `week-review-companions${suffix}`);
    await pressButton(page, 'Share my week');
    await expect(page.getByTestId('share-card')).toBeVisible();
    await capture(page, `week-review-share${suffix}`);

    await phone.restart('/year/2027');
    await expect(page.getByText('Day by day')).toBeVisible();
    await capture(page, `year${suffix}`);
    await scrollTo(page.getByText('Days kept each month'));
    await capture(page, `year-bars${suffix}`);
    await pressButton(page, 'Previous year');
    await pressButton(page, /^December:/);
    await expect(getDayCell(page, 'Tuesday 1 December')).toBeChecked();
    await capture(page, `calendar-past-month${suffix}`);
  });
}

test('a hard week', async ({ server, clock, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server, { roundDays: 7, days: [0, 2] });
  await checkIn(joon, pact);
  await clock.set('2027-01-24T19:00:00-05:00');
  const { page } = await openPhone({ user: mina, path: '/week/2027-01-18' });
  await expect(page.getByText('A fresh week is next')).toBeVisible();
  await capture(page, 'week-review-hard');
});

test('the review’s banner on Home', async ({ server, clock, openPhone }) => {
  const { mina, pact } = await createRunningPact(server, { roundDays: 7, days: [0, 2] });
  await checkIn(mina, pact);
  await clock.set('2027-01-24T19:00:00-05:00');
  const { page } = await openPhone({ user: mina });
  await expect(page.getByRole('button', { name: /^Your week in review is ready/ })).toBeVisible();
  await capture(page, 'week-review-banner');
});

test('calendar, week and year without history', async ({ server, openPhone }) => {
  test.slow();
  const phone = await openPhone({ user: await createUser(server, 'Mina'), path: '/calendar' });
  const { page } = phone;
  await expect(page.getByText('No pacts are due.')).toBeVisible();
  await capture(page, 'calendar-empty');
  await pressButton(page, 'Add mood');
  await expect(page.getByText('How’s today?')).toBeVisible();
  await capture(page, 'calendar-mood-new');

  for (const [path, text, name] of [
    ['/week/2027-01-11', 'Nothing to look back on', 'week-review-empty'],
    ['/week/2027-01-18', 'This week isn’t over yet', 'week-review-early'],
    ['/year/2027', 'A blank page, for now', 'year-empty'],
  ]) {
    await phone.restart(path);
    await expect(page.getByText(text)).toBeVisible();
    await capture(page, name);
  }

  await phone.goOffline();
  await phone.restart('/calendar?date=2026-11-10');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture(page, 'calendar-offline');
});

test('calendar, week and year while loading and after a failure', async ({ server, openPhone }) => {
  test.slow();
  const phone = await openPhone({ user: await createUser(server, 'Mina') });
  const { page } = phone;
  const isHistoryRequest = ({ pathname, searchParams }) =>
    pathname.startsWith('/calendar/years') || searchParams.has('from');
  const screens = [
    ['/calendar?date=2026-11-10', 'calendar'],
    ['/week/2026-11-09', 'week-review'],
    ['/year/2027', 'year'],
  ];

  await page.route(isHistoryRequest, () => {});
  for (const [path, name] of screens) {
    await phone.restart(path);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await capture(page, `${name}-loading`);
  }

  const json = { code: 'internal_error', message: 'The query failed.' };
  const headers = { 'access-control-allow-origin': '*' };
  await page.route(isHistoryRequest, (route) => route.fulfill({ status: 500, headers, json }));
  for (const [path, name] of screens) {
    await phone.restart(path);
    await expect(page.getByText('That didn’t load')).toBeVisible();
    await capture(page, `${name}-error`);
  }
});

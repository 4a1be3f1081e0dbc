import { expect } from '@playwright/test';

import { getDayCell, logMood } from './steps/calendar';
import { checkInToPact, pressButton } from './steps/checkIn';
import { listNotifications, tapNotification } from './steps/notifications';
import { waitForCachedText } from './steps/queryCache';
import { test } from './support/fixtures';
import { recordUploads } from './support/recordUploads';
import { createRunningPact } from './support/runningPact';
import { checkIn, createUser } from './support/scenarios';

/** Mood names and tags are whole words, so that no part of a token matches. */
const MOOD_PATTERN = /\b(moods?|tags?|rough|great|poorSleep|slept|stress|outdoors)\b/i;

test('a mood shows on the calendar and survives a restart', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Mina') });
  const { page } = phone;
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await getDayCell(page, 'Monday 18 January').click();

  await logMood(page, 'Great', ['Friends']);
  await phone.restart('/calendar');

  await getDayCell(page, 'Monday 18 January, nothing due, mood Great').click();
  await expect(page.getByRole('button', { name: 'Edit mood: Great, Friends' })).toBeVisible();
});

test('the review is absent on Sunday at 18:59 and present at 19:00', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina, pact } = await createRunningPact(server, { roundDays: 7, days: [0, 2] });
  await checkIn(mina, pact);
  await clock.set('2027-01-24T18:58:00-05:00');
  const { page } = await openPhone({ user: mina });
  const banner = page.getByRole('button', { name: /^Your week in review is ready/ });
  await waitForCachedText(page, '"outcome":"kept"');

  await clock.set('2027-01-24T18:59:00-05:00');
  await expect(page.getByText('0 of 1 kept')).toBeVisible();
  await expect(banner).toBeHidden();
  await clock.set('2027-01-24T19:00:00-05:00');
  await banner.click();

  await expect(page.getByText('1 day kept · 1 check-in')).toBeVisible();
});

test('the Sunday reminder opens the review', async ({ server, clock, openPhone }) => {
  const { mina, pact } = await createRunningPact(server, { roundDays: 7, days: [0, 2] });
  await checkIn(mina, pact);
  const { page } = await openPhone({ user: mina });
  const reviewTime = new Date('2027-01-24T19:00:00-05:00').toISOString();
  const findReminder = async () =>
    (await listNotifications(page)).find(({ fireAt }) => fireAt === reviewTime);
  await expect.poll(findReminder).toBeDefined();
  const reminder = await findReminder();

  await clock.set(reviewTime);
  await tapNotification(page, reminder);

  await expect(page.getByText('1 day kept · 1 check-in')).toBeVisible();
});

test('a check-in dated 11 January stays on the 11th in Los Angeles', async ({
  server,
  clock,
  openPhone,
}) => {
  // 00:30 on the 11th in New York is still the 10th in Los Angeles.
  await clock.set('2027-01-11T00:30:00-05:00');
  const { mina, pact } = await createRunningPact(server);
  await checkIn(mina, pact, { seal: '🔥' });
  await clock.set('2027-01-12T12:00:00-05:00');

  const { page } = await openPhone({
    user: mina,
    path: '/calendar',
    timeZone: 'America/Los_Angeles',
  });

  await expect(getDayCell(page, 'Monday 11 January, kept')).toContainText('🔥');
  await expect(getDayCell(page, 'Sunday 10 January')).not.toContainText('🔥');
});

test('a visited month works offline after a restart', async ({ server, clock, openPhone }) => {
  await clock.set('2026-12-08T09:00:00-05:00');
  const { mina, pact } = await createRunningPact(server, { days: [2] });
  await checkIn(mina, pact);
  await clock.set('2027-01-06T09:00:00-05:00');
  const phone = await openPhone({ user: mina, path: '/calendar?date=2026-12-01' });
  await waitForCachedText(phone.page, '"date":"2026-12-08","outcome":"kept"');

  await phone.goOffline();
  await phone.restart('/calendar');
  await pressButton(phone.page, 'Previous month');
  await getDayCell(phone.page, 'Tuesday 8 December, kept').click();

  await expect(phone.page.getByText(/^Kept at 9:0/)).toBeVisible();
});

test('no mood or tag appears in a request or a socket frame', async ({ server, openPhone }) => {
  const { mina, pact } = await createRunningPact(server);
  const phone = await openPhone({ user: mina });
  const { page } = phone;
  const uploads = recordUploads(page);
  await phone.restart('/calendar');

  await logMood(page, 'Great', ['Outdoors']);
  await getDayCell(page, 'Friday 15 January').click();
  await logMood(page, 'Rough', ['Slept badly', 'Stress']);
  await page.getByRole('button', { name: /^Your week in review,/ }).click();
  await expect(page.getByText('Mostly rough days')).toBeVisible();
  await phone.restart('/year/2027');
  await expect(page.getByText('A mix of moods')).toBeVisible();
  await phone.restart(`/pact/${pact.id}`);
  await checkInToPact(page, 'custom');

  await expect.poll(() => uploads.join()).toContain('"checkedInAt"');
  expect(uploads.join()).toContain(`{"token":"${mina.session.token}"}`);
  const scannedUploads = uploads.map((upload) => upload.replace(mina.session.token, ''));
  expect(scannedUploads.filter((upload) => MOOD_PATTERN.test(upload))).toEqual([]);
});

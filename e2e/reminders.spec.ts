import { expect } from '@playwright/test';

import { openCheckInSheet, pressButton } from './steps/checkIn';
import {
  declineSystemPrompts,
  listNotifications,
  listReminderTimes,
  runBackgroundTask,
  tapNotification,
} from './steps/notifications';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';
import { createPact, createUser, joinPact, requestToJoin, startRound } from './support/scenarios';

/** 20:00 in New York on each date of the round. */
const REMINDER_TIMES = [19, 20, 21].map((day) =>
  new Date(`2027-01-${day}T20:00:00-05:00`).toISOString(),
);

test('a check-in cancels today’s reminder, and tomorrow’s opens the sheet', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina } = await createRunningPact(server);
  const { page } = await openPhone({ user: mina });
  await expect.poll(() => listReminderTimes(page)).toEqual(REMINDER_TIMES);

  const sheet = await openCheckInSheet(page);
  await pressButton(sheet, 'Check in');
  await expect.poll(() => listReminderTimes(page)).toEqual(REMINDER_TIMES.slice(1));
  await expect(sheet).toBeHidden();
  await clock.set(REMINDER_TIMES[1]);
  await tapNotification(page, (await listNotifications(page))[0]);

  await expect(page.getByRole('dialog', { name: 'Seal your Wednesday' })).toBeVisible();
});

test('notifications denied at the first round leave reminders in the app only', async ({
  server,
  clock,
  openPhone,
}) => {
  const [mina, joon] = await Promise.all(['Mina', 'Joon'].map((name) => createUser(server, name)));
  const pact = await createPact(mina);
  await joinPact(joon, pact, mina);
  const { page } = await openPhone({ user: joon, permissions: { push: 'undetermined' } });
  await expect(page.getByText('Read 20 pages').first()).toBeVisible();
  await declineSystemPrompts(page);

  await startRound(mina, pact);
  await pressButton(page, 'Turn on reminders');
  await clock.set(REMINDER_TIMES[0]);
  await page.getByRole('button', { name: /^Read 20 pages is waiting/ }).click();

  await expect(page.getByRole('dialog', { name: 'Seal your Tuesday' })).toBeVisible();
  expect(await listNotifications(page)).toEqual([]);
});

test('the background task announces a join request, and a tap opens it', async ({
  server,
  openPhone,
}) => {
  const [mina, joon] = await Promise.all(['Mina', 'Joon'].map((name) => createUser(server, name)));
  const pact = await createPact(mina);
  const { page } = await openPhone({ user: mina });
  await expect(page.getByText('Read 20 pages').first()).toBeVisible();
  await requestToJoin(joon, pact);

  await runBackgroundTask(page);
  await tapNotification(page, (await listNotifications(page))[0]);

  await expect(page).toHaveURL(`/pact/${pact.id}/requests`);
});

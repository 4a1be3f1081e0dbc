import { expect } from '@playwright/test';

import { openCheckInSheet, pressButton } from './steps/checkIn';
import { createHealthPact, createInterval, setHealthSamples, WORKOUT_HABIT } from './steps/health';
import { test } from './support/fixtures';

const ACCEPT_LABEL = 'Check in with this result from Apple Health';

test('a workout from health data uploads only its result', async ({ server, clock, openPhone }) => {
  const { joon, path } = await createHealthPact(server, WORKOUT_HABIT, 'Sweat Squad');
  await clock.set('2027-01-20T18:00:00-05:00');
  const { page } = await openPhone({ user: joon, path, permissions: { health: 'undetermined' } });
  const workouts = [createInterval('07:00', '07:40'), createInterval('07:05', '07:42')];
  await setHealthSamples(page, { workouts });

  const sheet = await openCheckInSheet(page);
  await sheet.getByRole('button', { name: /^Fill in from Apple Health/ }).click();
  const upload = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/checkins'),
  );
  await pressButton(sheet, ACCEPT_LABEL);

  expect((await upload).postDataJSON()).toEqual({
    id: expect.any(String),
    roundId: expect.any(String),
    date: '2027-01-20',
    seal: '💪',
    checkedInAt: expect.stringMatching(/^2027-01-20T23:/),
    source: 'health',
    minutes: 42,
  });
  await expect(page.getByText('From health data')).toBeVisible();
});

test('with health access denied, the check-in is manual', async ({ server, openPhone }) => {
  const { joon, path } = await createHealthPact(server, WORKOUT_HABIT, 'Sweat Squad');
  const { page } = await openPhone({ user: joon, path, permissions: { health: 'denied' } });

  const sheet = await openCheckInSheet(page);
  await expect(sheet.getByText(/Access to Apple Health is off/)).toBeVisible();
  await pressButton(sheet, 'Check in');

  await expect(page.getByText('You worked out')).toBeVisible();
  await expect(page.getByText('From health data')).toBeHidden();
});

test('sleep data keeps a morning after its deadline', async ({ server, clock, openPhone }) => {
  const habit = { type: 'wake', time: '07:00' } as const;
  const { mina, joon, path } = await createHealthPact(server, habit, 'Early Birds');
  await clock.set('2027-01-20T10:00:00-05:00');
  const { page } = await openPhone({ user: joon });

  await pressButton(page, 'I was up: Early Birds');
  await pressButton(page, ACCEPT_LABEL);

  const { page: ownerPage } = await openPhone({ user: mina, path });
  await expect(ownerPage.getByLabel('Joon, Wednesday 20 January: Kept')).toBeVisible();
});

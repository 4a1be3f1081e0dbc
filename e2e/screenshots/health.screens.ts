import { expect } from '@playwright/test';

import { PERMISSION_STORAGE_PREFIX, STORAGE_KEYS } from '../../dev/browser/controls';
import { openCheckInSheet, pressButton } from '../steps/checkIn';
import { createHealthPact, createInterval, setHealthSamples, WORKOUT_HABIT } from '../steps/health';
import { answerWithText, chooseOption, choosePactType } from '../steps/newPact';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';

const EVENING = '2027-01-20T19:00:00-05:00';

test('a workout from health data', async ({ server, clock, openPhone }) => {
  const { joon, path } = await createHealthPact(server, WORKOUT_HABIT, 'Sweat Squad');
  await clock.set(EVENING);
  const phone = await openPhone({ user: joon, path });
  const { page } = phone;

  async function captureSheet(name: string, permission: string, text: RegExp): Promise<void> {
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
      `${PERMISSION_STORAGE_PREFIX}health`,
      permission,
    ] as const);
    await phone.restart(path);
    await expect((await openCheckInSheet(page)).getByText(text)).toBeVisible();
    await captureState(page, name);
  }

  await setHealthSamples(page, {});
  await captureSheet('health-ask', 'undetermined', /Fill in from/);
  await captureSheet('health-denied', 'denied', /is off/);
  await captureSheet('health-unavailable', 'unavailable', /isn’t available/);
  await captureSheet('health-empty', 'undisclosed', /No workout/);
  await setHealthSamples(page, { workouts: [createInterval('07:00', '07:42')] });
  await captureSheet('health-workout', 'undisclosed', /42 min/);

  await pressButton(page, 'Check in with this result from Apple Health');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByText('From health data').scrollIntoViewIfNeeded();
  await captureState(page, 'health-in-feed');

  await phone.restart('/me/permissions');
  await page.getByRole('button', { name: 'Open Settings: Health' }).scrollIntoViewIfNeeded();
  await captureState(page, 'health-permission');
});

test('a step goal', async ({ server, clock, openPhone }) => {
  const habit = { type: 'custom', targetSteps: 12000 } as const;
  const { joon, path } = await createHealthPact(server, habit, 'Walk it off');
  await clock.set(EVENING);
  const phone = await openPhone({ user: joon, path });
  const { page } = phone;
  const steps = [{ ...createInterval('08:00', '18:00'), count: 9340, sourceId: 'phone' }];
  await setHealthSamples(page, { steps });
  await expect((await openCheckInSheet(page)).getByText(/more to reach/)).toBeVisible();
  await captureState(page, 'health-steps-short');

  await phone.restart('/new-pact');
  await choosePactType(page, 'custom');
  await answerWithText(page, 'Habit', 'Walk outside');
  await chooseOption(page, 'Set it up my way');
  await chooseOption(page, 'Continue');
  await expect(page.getByText('Steps a day', { exact: true })).toBeVisible();
  await captureState(page, 'health-step-goal');
});

test('a morning after its deadline', async ({ server, clock, openPhone }) => {
  const { joon } = await createHealthPact(server, { type: 'wake', time: '07:00' }, 'Early Birds');
  await clock.set('2027-01-20T10:00:00-05:00');
  const { page } = await openPhone({ user: joon });
  await page.getByRole('button', { name: 'I was up: Early Birds' }).scrollIntoViewIfNeeded();
  await captureState(page, 'health-late-home');

  await pressButton(page, 'I was up: Early Birds');
  await expect(page.getByText(/You woke at/)).toBeVisible();
  await captureState(page, 'health-late-sheet');

  await setHealthSamples(page, { sleep: [createInterval('00:30', '07:50')] });
  await pressButton(page.getByRole('dialog'), 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'I was up: Early Birds');
  await expect(page.getByText(/Tomorrow is a new morning/)).toBeVisible();
  await captureState(page, 'health-overslept');
});

test('a workout that is too short', async ({ server, clock, openPhone }) => {
  const { joon, path } = await createHealthPact(server, WORKOUT_HABIT, 'Sweat Squad');
  await clock.set(EVENING);
  const { page } = await openPhone({ user: joon, path });
  await setHealthSamples(page, { workouts: [createInterval('07:00', '07:18')] });
  await expect((await openCheckInSheet(page)).getByText(/12 more to reach/)).toBeVisible();
  await captureState(page, 'health-workout-short');
});

test('a failed read', async ({ server, clock, openPhone }) => {
  const { joon, path } = await createHealthPact(server, WORKOUT_HABIT, 'Sweat Squad');
  await clock.set(EVENING);
  const { page } = await openPhone({ user: joon, path });
  await page.evaluate((key) => localStorage.setItem(key, 'true'), STORAGE_KEYS.isHealthFailing);
  await expect((await openCheckInSheet(page)).getByText(/didn’t answer/)).toBeVisible();
  await captureState(page, 'health-read-failed');
});

test('a free owner', async ({ server, openPhone }) => {
  const { mina } = await createRunningPact(server, { habit: WORKOUT_HABIT, title: 'Sweat Squad' });
  const { page } = await openPhone({ user: mina });
  await expect((await openCheckInSheet(page)).getByText(/Fill in from/)).toBeVisible();
  await captureState(page, 'health-locked');
});

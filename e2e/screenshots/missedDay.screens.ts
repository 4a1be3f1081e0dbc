import { expect } from '@playwright/test';

import { leaveMessage } from '../steps/missedDay';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { checkIn, createPact, createUser, joinPact, startRound } from '../support/scenarios';

test('a missed day, before and after friends write', async ({ server, clock, openPhone }) => {
  const mina = await createUser(server, 'Mina');
  const joon = await createUser(server, 'Joon', { pet: { species: 'cat' } });
  const ada = await createUser(server, 'Ada');
  const pact = await createPact(mina, { title: 'Page Turners' });
  for (const friend of [joon, ada]) await joinPact(friend, pact, mina);
  const round = await startRound(mina, pact);
  for (const friend of [joon, ada]) await checkIn(friend, pact);
  await clock.advance({ days: 1 });
  const { page } = await openPhone({ user: mina });
  await expect(page.getByText('Mochi has a few words for you')).toBeVisible();
  await captureState(page, 'missed-day-pet');

  await leaveMessage(joon, mina, round, {
    text: 'Eight evenings in a row is still huge. Tonight?',
  });
  await leaveMessage(ada, mina, round, { text: 'I nearly forgot too. Fresh start!', seal: '🌱' });
  await expect(page.getByText('Your friends left you a few words')).toBeVisible();
  await captureState(page, 'missed-day');

  await page.getByRole('button', { name: 'Why?' }).click();
  await expect(page.getByText('New York time')).toBeVisible();
  await captureState(page, 'missed-day-why');

  await page.getByRole('button', { name: 'Got it' }).click();
  await page.getByRole('button', { name: 'Reply' }).click();
  await captureState(page, 'missed-day-reply');

  await page.getByRole('dialog').getByRole('button', { name: 'Joon' }).click();
  await expect(page.getByRole('button', { name: 'Send reply' })).toBeInViewport();
  await captureState(page, 'missed-day-reply-form');

  await page.getByRole('textbox').fill('Thank you. Tonight for sure!');
  await page.getByRole('button', { name: /^Send/ }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureState(page, 'missed-day-replied');
});

test('several misses', async ({ server, clock, openPhone }) => {
  const { mina, joon } = await createRunningPact(server);
  const habit = { type: 'workout', weeklyTarget: 3, targetMinutes: 30 } as const;
  const pact = await createPact(mina, { title: 'Gym Buddies', habit, roundDays: 7 });
  await joinPact(joon, pact, mina);
  await startRound(mina, pact);
  await clock.advance({ days: 7 });
  const { page } = await openPhone({ user: mina });
  await expect(page.getByText(/3 workouts short/)).toBeVisible();
  await captureState(page, 'missed-day-several');

  await page.getByRole('button', { name: 'Why?' }).first().click();
  await expect(page.getByText('0 of 3 workouts')).toBeVisible();
  await captureState(page, 'missed-day-why-workout');
});

test('loading, failed and empty', async ({ server, openPhone }) => {
  const { page, restart } = await openPhone({ user: await createUser(server, 'Mina') });
  await page.route('**/me/misses', () => {});
  await restart('/missed-day');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'missed-day-loading');

  await page.route('**/me/misses', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await restart('/missed-day');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureState(page, 'missed-day-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('All caught up')).toBeVisible();
  await captureState(page, 'missed-day-empty');
});

import { expect } from '@playwright/test';

import type { Schemas } from '@/shared/api/types';

import { captureSection } from '../steps/captureStates';
import { pressButton } from '../steps/checkIn';
import { confirmMealTime, proposeMealTime } from '../steps/recap';
import { captureState } from '../support/captureState';
import { createFinishedRound } from '../support/finishedRound';
import { test } from '../support/fixtures';

test('picking a meal time', async ({ server, clock, openPhone }) => {
  const { mina, joon, round, recapPath } = await createFinishedRound(server, clock);
  const { page } = await openPhone({ user: mina, path: recapPath });
  await expect(page.getByText('Pick a time to meet')).toBeVisible();
  await captureState(page, 'meal-empty');
  await page.getByRole('button', { name: /^Rank \d+, Joon/ }).click();
  await expect(page.getByText('Thursday 21 January')).toBeVisible();
  await captureState(page, 'recap-why');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();

  await proposeMealTime(page, '2027-01-30 11:00');
  await proposeMealTime(page, '2027-01-31 12:30');
  const { meal } = await joon.api.get<Schemas['Recap']>(`/rounds/${round.id}/recap`);
  for (const { id } of meal.slots) await joon.api.put(`/meal-slots/${id}/pick`);
  await page.getByRole('checkbox').first().click();
  await expect(page.getByText('2 picks')).toBeVisible();
  await captureSection(page, 'When shall we eat?', 'meal-slots');
  await pressButton(page, 'Go with Sat 30 Jan, 11:00');
  await captureState(page, 'meal-slot-options');
  await confirmMealTime(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  await clock.advance({ days: 4 });
  const member = await openPhone({
    user: joon,
    path: recapPath,
  });
  await expect(member.page.getByText(/This round is closed/)).toBeVisible();
  await captureState(member.page, 'meal-confirmed');
});

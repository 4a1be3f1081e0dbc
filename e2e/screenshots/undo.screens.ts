import { expect } from '@playwright/test';

import { pressButton } from '../steps/checkIn';
import { scrollPactDetail } from '../steps/pactDetail';
import { openKeptSheet } from '../steps/undo';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createGroupPact, openChallenge } from '../support/groupPact';
import { createRunningPact } from '../support/runningPact';
import { checkIn } from '../support/scenarios';

test('an undo and its refusal', async ({ server, openPhone }) => {
  const { mina, joon, pact } = await createGroupPact(server);
  const { id: checkInId } = await checkIn(mina, pact);
  const phone = await openPhone({ user: mina });
  const { page } = phone;
  await openKeptSheet(page);
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
  await captureState(page, 'undo-kept-sheet');

  await pressButton(page, 'Undo check-in');
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeInViewport({ ratio: 1 });
  await captureState(page, 'undo-confirm');

  await phone.goOffline();
  await pressButton(page, 'Take it back');
  await expect(page.getByText('0 of 1 kept')).toBeVisible();
  await captureState(page, 'undo-done-offline');

  await openChallenge(joon, checkInId);
  await phone.goOnline();
  await page.getByText(/is still there/).scrollIntoViewIfNeeded();
  await captureState(page, 'undo-refused');

  await openKeptSheet(page);
  await expect(page.getByText(/voting on this one/)).toBeInViewport();
  await captureState(page, 'undo-kept-challenged');
});

test('a slip', async ({ server, clock, openPhone }) => {
  const terms = { title: 'No Sugar January', habit: { type: 'quit' } } as const;
  const { mina, pact } = await createRunningPact(server, terms);
  await clock.set('2027-01-19T20:00:00-05:00');
  await checkIn(mina, pact, { seal: '🌱' });
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await scrollPactDetail(page, 2000);
  await expect(page.getByRole('button', { name: 'I slipped', exact: true })).toBeInViewport();
  await captureState(page, 'undo-feed-entry');

  await page.getByLabel(/Tuesday 19 January: Kept/).click();
  const daySheet = page.getByRole('dialog');
  await expect(daySheet.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
  await captureState(page, 'undo-day-sheet');

  await pressButton(daySheet, 'I slipped');
  await expect(page.getByRole('button', { name: 'No, I held on' })).toBeInViewport({ ratio: 1 });
  await captureState(page, 'undo-slip-confirm');

  await pressButton(page, 'Yes, I slipped');
  await expect(page.getByRole('button', { name: 'Thanks, Mochi' })).toBeInViewport({ ratio: 1 });
  await captureState(page, 'undo-slip-answer');
});

test('a kept check-in after its window, on a small phone', async ({ server, clock, openPhone }) => {
  const habit = { type: 'wake', time: '07:00' } as const;
  const { mina, pact } = await createRunningPact(server, { title: 'Early Birds', habit });
  await clock.set('2027-01-20T06:50:00-05:00');
  await checkIn(mina, pact, { seal: '☀️' });
  const viewport = { width: 320, height: 640 };
  const phone = await openPhone({ user: mina, path: `/pact/${pact.id}`, viewport });
  const { page } = phone;
  const undoButton = page.getByRole('button', { name: /^Kept at .* · Undo$/ });
  await expect(undoButton).toBeVisible();
  await captureState(page, 'undo-action-bar');

  await undoButton.click();
  await clock.advance({ hours: 1 });
  await expect(page.getByText(/can’t be taken back any more/)).toBeInViewport();
  await captureState(page, 'undo-expired');

  await phone.restart();
  await openKeptSheet(page);
  await expect(page.getByText(/yours to keep/)).toBeInViewport();
  await captureState(page, 'undo-kept-closed');
});

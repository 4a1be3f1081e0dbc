import { expect } from '@playwright/test';

import { pressButton } from '../steps/checkIn';
import { declineSystemPrompts } from '../steps/notifications';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';

test('the permission sheet and the reminder settings', async ({ server, clock, openPhone }) => {
  const terms = { title: 'No Sugar January', habit: { type: 'quit' } } as const;
  const { mina, pact } = await createRunningPact(server, terms);
  await clock.set('2027-01-19T21:10:00-05:00');
  const phone = await openPhone({ user: mina, permissions: { push: 'undetermined' } });
  const { page } = phone;
  await expect(page.getByText('Want a reminder?')).toBeVisible();
  await captureState(page, 'reminder-permission');

  await pressButton(page, 'Not now');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'reminder-in-app');

  await phone.restart(`/pact/${pact.id}/manage`);
  await page.getByRole('button', { name: /^Reminder, / }).click();
  const sheet = page.getByRole('dialog', { name: 'Reminder' });
  await expect(sheet).toBeVisible();
  await captureState(page, 'reminder-settings-undetermined');

  await declineSystemPrompts(page);
  await pressButton(sheet, 'Allow');
  await sheet.getByRole('radio', { name: 'My own time' }).click();
  await captureState(page, 'reminder-settings-denied');

  await sheet.getByRole('button', { name: /^Remind me at/ }).click();
  await page.getByRole('textbox', { name: 'Time' }).fill('09:00');
  await page.getByRole('button', { name: 'Done' }).last().click();
  await expect(sheet.getByText(/instead/)).toBeVisible();
  await captureState(page, 'reminder-settings-outside-window');

  await sheet.getByRole('radio', { name: 'Off' }).click();
  await captureState(page, 'reminder-settings-off');
});

test('an Android phone without exact alarms', async ({ server, openPhone }) => {
  const terms = { title: 'Early Birds', habit: { type: 'wake', time: '07:00' } } as const;
  const { mina, pact } = await createRunningPact(server, terms);
  const phone = await openPhone({ user: mina, permissions: { exactAlarms: 'denied' } });
  const { page } = phone;
  await page.getByText(/may be late/).scrollIntoViewIfNeeded();
  await captureState(page, 'reminder-may-be-late');

  await phone.restart(`/pact/${pact.id}/manage`);
  await page.getByRole('button', { name: /^Reminder, / }).click();
  await expect(page.getByText(/Alarms & reminders/)).toBeVisible();
  await captureState(page, 'reminder-settings-inexact');
});

import { expect } from '@playwright/test';

import { pressButton } from '../steps/checkIn';
import { chooseFile, readFixtureText } from '../steps/myData';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createUser } from '../support/scenarios';

test('import and export', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const text = await readFixtureText(user.id);
  const phone = await openPhone({ user, path: '/me' });
  const { page } = phone;
  async function captureText(expectedText, name) {
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureState(page, name);
  }

  await page.getByText('Import my data').scrollIntoViewIfNeeded();
  await captureState(page, 'me-my-data');
  await page.getByText('Import my data').click();
  await captureText(/up to 25 MB/, 'import');
  await chooseFile(page, text.replace('"mood": 5', '"mood": 6'));
  await captureText(/Moods, entry 2/, 'import-invalid');
  await chooseFile(page, text);
  await captureText('What you’ll get', 'import-preview');
  await pressButton(page, 'Add to this phone');
  await captureText('All moved in', 'import-done');

  await phone.restart('/me/import');
  await chooseFile(page, text);
  await captureText('You’re up to date', 'import-up-to-date');
  await chooseFile(page, (await readFixtureText('other')).replace('"2027-01-16"', '"2027-01-15"'));
  await captureText(/another Pawpact account/, 'import-other-account');

  await phone.restart('/me/export');
  await captureText('Starting weights', 'export');
  await page.route('**/me/export', (route) =>
    route.fulfill({ json: { cheers: ['a'.repeat(25_000_000)] } }),
  );
  await pressButton(page, 'Save or share the file');
  await captureText('Moving to a new phone?', 'export-too-large');
  await pressButton(page, 'Not now');
  await page.route('**/me/export', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Failed.' } }),
  );
  await pressButton(page, 'Save or share the file');
  await captureText(/^Something went wrong/, 'export-failed');

  // The page has the same path as the mocked request.
  await page.unrouteAll();
  await phone.restart('/me/export');
  await expect(page.getByText('Starting weights')).toBeVisible();
  await phone.goOffline();
  await captureText(/You’re offline/, 'export-offline');
});

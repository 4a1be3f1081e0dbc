import { expect } from '@playwright/test';

import { openCheckInSheet, pressButton } from '../steps/checkIn';
import { LIBRARY, NEAR_LIBRARY, pinLibrary, setPosition } from '../steps/places';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';

async function openOntimePact({ server, clock, openPhone }, allowManualArrival = false) {
  const { mina, pact } = await createRunningPact(server, {
    title: 'Right on Time',
    habit: { type: 'ontime', time: '09:00', placeName: 'Central Library', allowManualArrival },
  });
  await clock.set('2027-01-19T08:50:00-05:00');
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await expect(page.getByText('Not pinned on this phone yet')).toBeVisible();
  return page;
}

test('place picker', async ({ server, clock, openPhone }) => {
  const page = await openOntimePact({ server, clock, openPhone });
  await setPosition(page, LIBRARY);
  await captureState(page, 'place-unpinned');

  await pressButton(page, 'Pin the place');
  const picker = page.getByRole('dialog');
  // Focusing a field that is still off screen would make the browser scroll the sheet's container.
  await expect(picker.getByLabel('Coordinates')).toBeInViewport({ ratio: 1 });
  await picker.getByLabel('Coordinates').fill('by the river');
  await pressButton(picker, 'Save pin');
  await captureState(page, 'place-picker-error');

  await pressButton(picker, 'Use my location');
  await picker.getByLabel(/^Grid with your pin/).tap({ position: { x: 140, y: 130 } });
  await expect(picker.getByLabel('Coordinates')).toHaveValue(/, -73\.9833/);
  await captureState(page, 'place-picker');

  await pressButton(picker, 'Save pin');
  await expect(picker).toBeHidden();
  await captureState(page, 'place-pinned');
});

test('arrival', async ({ server, clock, openPhone }) => {
  const page = await openOntimePact({ server, clock, openPhone });
  await setPosition(page, NEAR_LIBRARY);
  const sheet = await openCheckInSheet(page);
  await captureState(page, 'arrival-no-pin');

  await pressButton(sheet, 'Pin the place');
  await pinLibrary(page);
  await captureState(page, 'arrival-ready');

  await pressButton(sheet, 'I’m here');
  await expect(sheet.getByText('You’re 300 m away')).toBeVisible();
  await captureState(page, 'arrival-too-far');

  await setPosition(page, LIBRARY, 500);
  await pressButton(sheet, 'Try again');
  await expect(sheet.getByText('The signal is too weak')).toBeVisible();
  await captureState(page, 'arrival-inaccurate');

  await page.context().setGeolocation(null);
  await pressButton(sheet, 'Try again');
  await expect(sheet.getByText('Can’t find you yet')).toBeVisible();
  await captureState(page, 'arrival-no-fix');
});

for (const allowManualArrival of [false, true]) {
  const name = allowManualArrival ? 'arrival-denied-manual' : 'arrival-denied';
  test(name, async ({ server, clock, openPhone }) => {
    const page = await openOntimePact({ server, clock, openPhone }, allowManualArrival);
    await expect((await openCheckInSheet(page)).getByText('Location is off')).toBeVisible();
    await captureState(page, name);
  });
}

test('place picker with location denied', async ({ server, clock, openPhone }) => {
  const page = await openOntimePact({ server, clock, openPhone });
  await pressButton(page, 'Pin the place');
  await expect(page.getByText(/You can still type/)).toBeVisible();
  await captureState(page, 'place-picker-denied');
});

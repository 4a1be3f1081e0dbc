import { expect } from '@playwright/test';

import { openCheckInSheet, pressButton } from '../steps/checkIn';
import {
  addPhoto,
  getPhotoThumbnail,
  listPhotoFileKeys,
  openPhoto,
  waitForDecodedImage,
} from '../steps/photos';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';

test('adding and viewing a photo', async ({ server, openPhone }) => {
  const { mina, pact } = await createRunningPact(server);
  const path = `/pact/${pact.id}`;
  const phone = await openPhone({ user: mina, path, permissions: { camera: 'denied' } });
  const { page } = phone;
  const sheet = await openCheckInSheet(page);
  await pressButton(sheet, 'Add a photo');
  await captureState(page, 'photo-sources');

  await pressButton(sheet, 'Camera');
  await expect(sheet.getByText(/Camera access is off/)).toBeVisible();
  await captureState(page, 'photo-camera-denied');

  await pressButton(sheet, 'Library');
  await waitForDecodedImage(sheet);
  await captureState(page, 'photo-added');

  await pressButton(sheet, 'Check in');
  await expect(sheet).toBeHidden();
  await getPhotoThumbnail(page).scrollIntoViewIfNeeded();
  await waitForDecodedImage(getPhotoThumbnail(page));
  await captureState(page, 'photo-in-feed');

  await openPhoto(page);
  await captureState(page, 'photo-full-screen');

  // The thumbnail has loaded, so only the viewer's own request fails.
  await phone.restart(path);
  await getPhotoThumbnail(page).scrollIntoViewIfNeeded();
  await waitForDecodedImage(getPhotoThumbnail(page));
  await page.route('**/photos/*', (route) => route.abort());
  await getPhotoThumbnail(page).click();
  await expect(page.getByText(/can’t be shown/)).toBeVisible();
  await captureState(page, 'photo-full-screen-failed');

  await phone.restart(path);
  await page.getByText(/photo didn’t load/).scrollIntoViewIfNeeded();
  await captureState(page, 'photo-load-failed');
});

test('a check-in whose photo was lost', async ({ server, openPhone }) => {
  const { mina } = await createRunningPact(server);
  const phone = await openPhone({ user: mina });
  const { page } = phone;
  const sheet = await openCheckInSheet(page);
  await phone.goOffline();
  await addPhoto(sheet);
  await pressButton(sheet, 'Check in');
  await expect(sheet).toBeHidden();
  await page.evaluate(([key]) => localStorage.removeItem(key), await listPhotoFileKeys(page));
  await phone.goOnline();
  await page.getByText(/its photo couldn’t be sent/).scrollIntoViewIfNeeded();
  await captureState(page, 'photo-dropped');
});

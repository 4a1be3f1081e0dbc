import { expect, type Locator, type Page } from '@playwright/test';

import { PHOTO_STORAGE_PREFIX } from '../../dev/browser/controls';
import { pressButton } from './checkIn';

export async function addPhoto(sheet: Locator): Promise<void> {
  await pressButton(sheet, 'Add a photo');
  await pressButton(sheet, 'Library');
  await expect(sheet.getByText('Photo added')).toBeVisible();
}

/** The localStorage keys that stand for the files of queued photos. */
export function listPhotoFileKeys(page: Page): Promise<string[]> {
  return page.evaluate(
    (prefix) => Object.keys(localStorage).filter((key) => key.startsWith(prefix)),
    PHOTO_STORAGE_PREFIX,
  );
}

export async function waitForDecodedImage(scope: Locator): Promise<void> {
  const image = scope.locator('img').last();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

export function getPhotoThumbnail(page: Page): Locator {
  return page.getByRole('button', { name: /^Photo from/ });
}

/** Opens the only photo on the screen and returns the viewer. */
export async function openPhoto(page: Page): Promise<Locator> {
  await getPhotoThumbnail(page).click();
  const viewer = page.getByRole('dialog', { name: /^Photo from/ });
  await waitForDecodedImage(viewer);
  return viewer;
}

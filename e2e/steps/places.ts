import { expect, type Page } from '@playwright/test';

import type { Coordinates } from '@/shared/adapters/Location';

export const LIBRARY: Coordinates = { latitude: 40.75318, longitude: -73.98225 };

/** 300 m north of LIBRARY. */
export const NEAR_LIBRARY: Coordinates = { ...LIBRARY, latitude: 40.755878 };

/** Grants the location permission, which a phone starts without, and moves the phone. */
export async function setPosition(page: Page, position: Coordinates, accuracy = 10): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ ...position, accuracy });
}

/** In the open place picker. */
export async function pinLibrary(page: Page): Promise<void> {
  const picker = page.getByRole('dialog', { name: /^Pin / });
  await picker.getByLabel('Coordinates').fill(`${LIBRARY.latitude}, ${LIBRARY.longitude}`);
  await picker.getByRole('button', { name: 'Save pin' }).click();
  await expect(picker).toBeHidden();
}

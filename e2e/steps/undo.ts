import type { Page } from '@playwright/test';

import { pressButton } from './checkIn';

/** From Home with one kept check-in. */
export async function openKeptSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Your seal for/ }).click();
}

export async function undoFromHome(page: Page): Promise<void> {
  await openKeptSheet(page);
  await pressButton(page, 'Undo check-in');
  await pressButton(page, 'Take it back');
}

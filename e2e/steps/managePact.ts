import type { Locator, Page } from '@playwright/test';

/** Presses the row whose title is `title`. A row's label continues with its caption. */
export async function pressRow(scope: Page | Locator, title: string): Promise<void> {
  await scope.getByRole('button', { name: new RegExp(`^${title}(,|$)`) }).click();
}

/** From Pact Detail. */
export async function openPactSettings(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Pact settings' }).click();
}

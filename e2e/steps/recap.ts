import type { Page } from '@playwright/test';

/** A meal change shows before it is saved, so the screen does not tell when the server has it. */
async function saveMealChange(page: Page, buttonName: string): Promise<void> {
  const saved = page.waitForResponse(
    (response) => response.url().includes('/meal-slots') && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: buttonName }).click();
  await saved;
}

/** On the owner's Recap. `dateTime` is `yyyy-MM-dd HH:mm`. */
export async function proposeMealTime(page: Page, dateTime: string): Promise<void> {
  await page.getByRole('button', { name: /^Suggest a/ }).click();
  await page.getByRole('textbox', { name: 'Date and time' }).fill(dateTime);
  await saveMealChange(page, 'Done');
}

/** In the open sheet of a slot. */
export async function confirmMealTime(page: Page): Promise<void> {
  await saveMealChange(page, 'Confirm this time');
}

import { expect, type Page } from '@playwright/test';

/** On the owner's Recap. `dateTime` is `yyyy-MM-dd HH:mm`. */
export async function proposeMealTime(page: Page, dateTime: string): Promise<void> {
  const slots = page.getByRole('checkbox');
  const button = page.getByRole('button', { name: /^Suggest a/ });
  await expect(button).toBeEnabled();
  const slotCount = await slots.count();
  await button.click();
  await page.getByRole('textbox', { name: 'Date and time' }).fill(dateTime);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(slots).toHaveCount(slotCount + 1);
}

import { expect, type Page } from '@playwright/test';

/** From the open Report and Block rows. */
export async function blockFromMenu(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: `Block ${name}` }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText(`${name} is blocked`)).toBeVisible();
}

/** Reports the app as backgrounded and then as active, as switching apps does. */
export async function backgroundAndResumeApp(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

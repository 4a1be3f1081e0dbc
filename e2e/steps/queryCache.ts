import type { Page } from '@playwright/test';

/** The cache is saved shortly after a response, and a restart must not overtake that write. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expectedText) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.endsWith('query-cache') && value.includes(expectedText),
      ),
    text,
  );
}

import { expect, type Locator, type Page } from '@playwright/test';

/** On Pact Detail. Opens the menu of the newest check-in of `name`, and returns the sheet. */
export async function openCheckInMenu(page: Page, name: string): Promise<Locator> {
  await page
    .getByRole('button', { name: `More about ${name}’s check-in` })
    .first()
    .click();
  return page.getByRole('dialog', { name, exact: true });
}

/** Ends on the Vote screen. */
export async function challengeCheckIn(page: Page, name: string, reason: string): Promise<void> {
  const menu = await openCheckInMenu(page, name);
  await menu.getByRole('button', { name: /^Challenge this check-in/ }).click();
  await page.getByRole('textbox', { name: 'What doesn’t look right?' }).fill(reason);
  await page.getByRole('button', { name: 'Start the vote' }).click();
  await expect(page.getByRole('heading', { name: 'Does this one count?' })).toBeVisible();
}

/** On the Vote screen. */
export async function castVote(page: Page, choice: 'Valid' | 'Invalid'): Promise<void> {
  await page.getByRole('button', { name: choice, exact: true }).click();
  await page.getByRole('button', { name: `Vote ${choice}`, exact: true }).click();
  await expect(page.getByText('Your vote', { exact: true })).toBeVisible();
}

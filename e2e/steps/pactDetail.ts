import { expect, type Locator, type Page } from '@playwright/test';

/** On Pact Detail or Requests. */
export async function approveRequest(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: `Approve ${name}` }).click();
  await expect(page.getByText(`${name} is in!`)).toBeVisible();
}

/** From the owner's Pact Detail, and back to it. Without `roundDays` the default length is kept. */
export async function startRoundFromDetail(page: Page, roundDays?: number): Promise<void> {
  await page.getByRole('button', { name: 'Start round', exact: true }).click();
  if (roundDays) await page.getByRole('radio', { name: `${roundDays} days`, exact: true }).click();
  await page.getByRole('button', { name: /^Start \d+-day round$/ }).click();
  await expect(page.getByText(/^Round \d+ is on!$/)).toBeVisible();
}

/** Opens the cheer sheet on the newest check-in of `name` in the feed, and returns the sheet. */
export async function openCheerSheet(page: Page, name: string): Promise<Locator> {
  await page
    .getByRole('button', { name: `Cheer ${name}` })
    .first()
    .click();
  return page.getByRole('dialog', { name: `Cheer ${name}` });
}

export async function sendCheer(page: Page, name: string, text: string): Promise<void> {
  const sheet = await openCheerSheet(page, name);
  await sheet.getByRole('textbox', { name: 'A few words' }).fill(text);
  await sheet.getByRole('button', { name: 'Send cheer' }).click();
  await expect(sheet).toBeHidden();
}

export async function scrollPactDetail(page: Page, distance: number): Promise<void> {
  await page.getByTestId('pact-detail-list').hover();
  await page.mouse.wheel(0, distance);
}

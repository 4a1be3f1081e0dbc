import { expect, type Page } from '@playwright/test';

/** Goes from Home without pacts, or from the Pacts tab, to Join. `text` is a code or a link. */
export async function enterInviteCode(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Enter a code' }).click();
  await page.getByRole('textbox', { name: 'Invite code or link' }).fill(text);
  await page.getByRole('button', { name: 'Find invite' }).click();
}

/** Sends the request from Join. The screen turns into Pact Detail when the owner approves. */
export async function agreeToRules(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'I agree' }).click();
  // The status shows at once, and the button is enabled when the server has the request.
  await expect(page.getByRole('button', { name: 'Cancel request' })).toBeEnabled();
}

export async function requestToJoinByCode(page: Page, code: string): Promise<void> {
  await enterInviteCode(page, code);
  await agreeToRules(page);
}

export async function waitForApproval(page: Page): Promise<void> {
  await expect(page).toHaveURL(/\/pact\/[^/]+$/);
}

import { expect, type Locator, type Page } from '@playwright/test';

import type { TestServer } from '../support/testServer';

type Profile = { displayName: string; species?: 'Shiba' | 'Cat'; petName?: string };

export function getCodeInput(page: Page): Locator {
  return page.getByLabel('6-digit code');
}

/** Returns the code in the newest message to `email`, once the inbox holds `messageCount`. */
export async function readSignInCode(
  server: TestServer,
  email: string,
  messageCount = 1,
): Promise<string> {
  await expect.poll(() => server.readInbox(email)).toHaveLength(messageCount);
  const [message] = await server.readInbox(email);
  if (!message?.code) throw new Error(`The newest message to ${email} has no code.`);
  return message.code;
}

/** Goes from the sign-in screen to the code step, and returns the code that was mailed. */
export async function requestCode(page: Page, server: TestServer, email: string): Promise<string> {
  const address = email.trim().toLowerCase();
  const previousMessages = await server.readInbox(address);
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  return readSignInCode(server, address, previousMessages.length + 1);
}

export async function signInByEmail(page: Page, server: TestServer, email: string): Promise<void> {
  const code = await requestCode(page, server, email);
  await getCodeInput(page).fill(code);
}

/** Goes from the first onboarding step to the signed-in app. */
export async function finishOnboarding(
  page: Page,
  { displayName, species = 'Shiba', petName = 'Mochi' }: Profile,
): Promise<void> {
  const continueButton = page.getByRole('button', { name: 'Continue', exact: true });
  await page.getByLabel('Your name').fill(displayName);
  await continueButton.click();
  await page.getByRole('radio', { name: species }).click();
  await continueButton.click();
  await page.getByLabel('Pet’s name').fill(petName);
  await continueButton.click();
  await page.getByRole('button', { name: `Hatch ${petName}` }).click();
  await page.getByRole('button', { name: 'Let’s go' }).click();
  await expect(page).not.toHaveURL(/onboarding/);
}

/** Creates an account through the UI, starting on the sign-in screen. */
export async function signUpByEmail(
  page: Page,
  server: TestServer,
  { email, ...profile }: Profile & { email: string },
): Promise<void> {
  await signInByEmail(page, server, email);
  await finishOnboarding(page, profile);
}

/** Signs out from any tab. */
export async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/sign-in$/);
}

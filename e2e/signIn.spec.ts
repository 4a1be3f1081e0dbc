import { expect, type Page } from '@playwright/test';

import {
  finishOnboarding,
  getCodeInput,
  readSignInCode,
  requestCode,
  signInByEmail,
  signOut,
  signUpByEmail,
} from './steps/signIn';
import { test } from './support/fixtures';
import { createUser, signInUser } from './support/scenarios';

const EMAIL = 'sam@example.com';

function expectHomeWithPet(page: Page, petName: string) {
  return expect(page.getByRole('button', { name: `Pet ${petName}` })).toBeVisible();
}

test('a new user signs in by e-mail and hatches a pet', async ({ openPhone, server }) => {
  const { page } = await openPhone();
  await signUpByEmail(page, server, { email: EMAIL, displayName: 'Sam', petName: 'Kuma' });
  await expectHomeWithPet(page, 'Kuma');
});

test('a code pasted with a space is accepted', async ({ openPhone, server }) => {
  await createUser(server, 'Sam', { email: EMAIL });
  const { page } = await openPhone();
  const code = await requestCode(page, server, EMAIL);
  await expect(getCodeInput(page)).toBeFocused();
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );
  await page.keyboard.press('ControlOrMeta+V');
  await expectHomeWithPet(page, 'Mochi');
});

test('case and spaces in an address lead to one account', async ({ openPhone, server, clock }) => {
  const { page } = await openPhone();
  await signUpByEmail(page, server, { email: 'Sam@Example.com ', displayName: 'Sam' });
  await clock.advance({ minutes: 1 });
  const secondPhone = await openPhone();
  await signInByEmail(secondPhone.page, server, EMAIL);
  await expectHomeWithPet(secondPhone.page, 'Mochi');
});

test('the right code works after a wrong one', async ({ openPhone, server }) => {
  await createUser(server, 'Sam', { email: EMAIL });
  const { page } = await openPhone();
  const code = await requestCode(page, server, EMAIL);
  await getCodeInput(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code doesn’t match.')).toBeVisible();
  await page.keyboard.type(code);
  await expectHomeWithPet(page, 'Mochi');
});

test('a new code replaces an expired one', async ({ openPhone, server, clock }) => {
  await createUser(server, 'Sam', { email: EMAIL });
  const { page } = await openPhone();
  const expiredCode = await requestCode(page, server, EMAIL);
  await expect(getCodeInput(page)).toBeVisible();
  await clock.advance({ minutes: 11 });
  await getCodeInput(page).fill(expiredCode);
  await expect(page.getByText('That code has expired')).toBeVisible();
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await getCodeInput(page).fill(await readSignInCode(server, EMAIL, 2));
  await expectHomeWithPet(page, 'Mochi');
});

test('a second Apple sign-in opens Home with the same pet', async ({ openPhone }) => {
  const { page } = await openPhone();
  const appleButton = page.getByRole('button', { name: 'Continue with Apple' });
  await appleButton.click();
  await finishOnboarding(page, { displayName: 'Sam', species: 'Cat', petName: 'Nori' });
  await signOut(page);
  await appleButton.click();
  await expectHomeWithPet(page, 'Nori');
});

test('onboarding resumes after a restart', async ({ openPhone, server }) => {
  const { page, restart } = await openPhone({ user: await signInUser(server, EMAIL) });
  await page.getByLabel('Your name').fill('Sam');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Cat' }).click();
  await restart();
  await expect(page.getByRole('radio', { name: 'Cat' })).toBeChecked();
});

test('sign-out revokes the token', async ({ openPhone, server }) => {
  const user = await createUser(server, 'Sam');
  const { page } = await openPhone({ user });
  await signOut(page);
  await expect(() => expect(user.api.get('/me')).rejects.toThrow('401')).toPass();
});

test('a revoked token returns to sign-in', async ({ openPhone, server }) => {
  const user = await createUser(server, 'Sam');
  const { page } = await openPhone({ user });
  await expectHomeWithPet(page, 'Mochi');
  await user.api.post('/auth/sign-out');
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
});

test('a renamed pet appears on Home', async ({ openPhone, server }) => {
  const { page } = await openPhone({ user: await createUser(server, 'Sam'), path: '/me' });
  await page.getByRole('button', { name: 'Pet’s name' }).click();
  await page.getByRole('textbox', { name: 'Pet’s name' }).fill('Hachi');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expectHomeWithPet(page, 'Hachi');
});

test('the terms link opens the server’s page', async ({ openPhone }) => {
  const { page } = await openPhone();
  const termsPagePromise = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Terms' }).click();
  const termsPage = await termsPagePromise;
  await expect(termsPage.getByRole('heading', { level: 1 })).toContainText('Terms');
});

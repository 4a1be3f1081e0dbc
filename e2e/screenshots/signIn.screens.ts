import { expect } from '@playwright/test';

import { getCodeInput, readSignInCode } from '../steps/signIn';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

const VARIANTS = [
  { suffix: '', email: 'mina@example.com', viewport: undefined },
  {
    suffix: '-small',
    email: 'alexandria.featherstonehaugh@mail.example.com',
    viewport: { width: 320, height: 568 },
  },
];

for (const { suffix, email, viewport } of VARIANTS) {
  test(`sign-in${suffix}`, async ({ openPhone, server, clock }) => {
    const { page, goOffline } = await openPhone({ viewport });
    await expect(page.getByText('Continue with Apple')).toBeVisible();
    await captureState(page, `sign-in${suffix}`);

    await page.getByRole('button', { name: 'Continue with e-mail' }).click();
    const emailInput = page.getByRole('textbox', { name: 'E-mail' });
    const sendButton = page.getByRole('button', { name: 'Send code' });
    await expect(emailInput).toBeVisible();
    await captureState(page, `sign-in-email${suffix}`);

    await emailInput.fill('mina@example');
    await sendButton.click();
    await expect(page.getByText('That address doesn’t look right.')).toBeVisible();
    await captureState(page, `sign-in-email-error${suffix}`);

    await emailInput.fill(email);
    await sendButton.click();
    await getCodeInput(page).fill('482');
    await captureState(page, `sign-in-code${suffix}`);

    const code = await readSignInCode(server, email);
    await clock.advance({ minutes: 1 });
    await getCodeInput(page).fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByText('That code doesn’t match.')).toBeVisible();
    await captureState(page, `sign-in-code-wrong${suffix}`);

    await goOffline();
    await getCodeInput(page).fill(code);
    await expect(page.getByText('We can’t reach Pawpact.')).toBeVisible();
    await captureState(page, `sign-in-code-offline${suffix}`);
  });
}

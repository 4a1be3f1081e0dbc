import { expect } from '@playwright/test';

import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { signInUser } from '../support/scenarios';

const VARIANTS = [
  { suffix: '', displayName: 'Mina', species: 'Shiba', petName: 'Mochi', viewport: undefined },
  {
    suffix: '-small',
    displayName: 'Alexandria Featherstone',
    species: 'Cat',
    petName: 'Sir Whiskerworth',
    viewport: { width: 320, height: 568 },
  },
];

for (const { suffix, displayName, species, petName, viewport } of VARIANTS) {
  test(`onboarding${suffix}`, async ({ openPhone, server }) => {
    const user = await signInUser(server, 'mina@example.com');
    const { page, goOffline, goOnline } = await openPhone({ user, viewport });
    const continueButton = page.getByRole('button', { name: 'Continue' });
    const hatchButton = page.getByRole('button', { name: `Hatch ${petName}` });

    await page.getByLabel('Your name').fill(displayName);
    await captureState(page, `onboarding-name${suffix}`);

    await continueButton.click();
    await page.getByRole('radio', { name: species }).click();
    await captureState(page, `onboarding-species${suffix}`);

    await continueButton.click();
    await page.getByLabel('Pet’s name').fill(petName);
    await captureState(page, `onboarding-pet-name${suffix}`);

    await continueButton.click();
    await expect(hatchButton).toBeVisible();
    await captureState(page, `onboarding-egg${suffix}`);

    await goOffline();
    await hatchButton.click();
    await expect(page.getByText('We can’t reach Pawpact.')).toBeVisible();
    await captureState(page, `onboarding-egg-offline${suffix}`);

    await goOnline();
    await hatchButton.click();
    await expect(page.getByText(`Say hello to ${petName}!`)).toBeVisible();
    await captureState(page, `onboarding-hatched${suffix}`);
  });
}

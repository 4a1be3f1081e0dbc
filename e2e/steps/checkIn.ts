import { expect, type Locator, type Page } from '@playwright/test';

import type { PactType } from '@/features/pact-types/PactTypeDefinition';

import { LIBRARY, pinLibrary, setPosition } from './places';

export async function pressButton(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

/** From Pact Detail, or from Home with one open check-in. Returns the sheet. */
export async function openCheckInSheet(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: /^(Check in|Weigh in|I’m here)(:| ·)/ }).click();
  return page.getByRole('dialog', { name: /^Seal your/ });
}

export async function enterBaseline(sheet: Locator, kilograms: string): Promise<void> {
  await sheet.getByRole('radio', { name: 'kg' }).click();
  await sheet.getByRole('textbox', { name: 'Starting weight' }).fill(kilograms);
  await pressButton(sheet, 'Continue');
}

export async function enterWeight(sheet: Locator, kilograms: string): Promise<void> {
  await sheet.getByRole('textbox', { name: 'Today’s weight' }).fill(kilograms);
}

const submitOneTap = (sheet: Locator) => pressButton(sheet, 'Check in');

const FORM_STEPS: Record<PactType, (sheet: Locator) => Promise<void>> = {
  custom: submitOneTap,
  wake: submitOneTap,
  quit: submitOneTap,
  async workout(sheet) {
    await pressButton(sheet, 'Increase Minutes');
    await pressButton(sheet, 'Check in');
  },
  async weight(sheet) {
    await enterBaseline(sheet, '80');
    await enterWeight(sheet, '78');
    await pressButton(sheet, 'Weigh in');
  },
  async ontime(sheet) {
    await pressButton(sheet, 'Pin the place');
    await pinLibrary(sheet.page());
    await pressButton(sheet, 'I’m here');
  },
};

/**
 * Makes this phone's first check-in to a pact of `type`.
 *
 * workout: the minimum plus 5 minutes. weight: 78 kg from 80 kg. ontime: pins LIBRARY and is there.
 */
export async function checkInToPact(page: Page, type: PactType): Promise<void> {
  if (type === 'ontime') await setPosition(page, LIBRARY);
  const sheet = await openCheckInSheet(page);
  await FORM_STEPS[type](sheet);
  await expect(sheet).toBeHidden();
}

import { expect, type Page } from '@playwright/test';

import type { PactType } from '../../src/features/pact-types/PactTypeDefinition';

type NewPactOptions = {
  /** The habit of a custom pact, the subject of a quit pact or the place of a punctuality pact. */
  text?: string;
  /** Without it the pact is for bragging rights. */
  forfeit?: string;
  /** Operates the open place picker. Without it the place is left unpinned. */
  pinPlace?: (page: Page) => Promise<void>;
};

const TYPE_CHOICES: Record<PactType, string> = {
  wake: 'Wake up early',
  workout: 'Work out',
  quit: 'Give something up',
  weight: 'Lose weight',
  ontime: 'Be on time',
  custom: 'Something else',
};

/** Presses the button named `title`, with or without a caption after it. */
export async function chooseOption(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${title}(,|$)`) }).click();
}

export async function choosePactType(page: Page, type: PactType): Promise<void> {
  await chooseOption(page, TYPE_CHOICES[type]);
}

export async function answerWithText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  await chooseOption(page, 'Continue');
  await expect(page.getByRole('button', { name: `Change answer: ${text}` })).toBeAttached();
}

export async function editAnswer(page: Page, answer: string): Promise<void> {
  await page.getByRole('button', { name: `Change answer: ${answer}` }).click();
}

async function answerRequiredQuestions(
  page: Page,
  type: PactType,
  { text, pinPlace }: NewPactOptions,
): Promise<void> {
  if (type === 'custom') await answerWithText(page, 'Habit', text ?? 'Read 20 pages');
  if (type === 'quit') await answerWithText(page, 'Giving up', text ?? 'Sugar');
  if (type === 'ontime') {
    await chooseOption(page, 'Continue');
    await answerWithText(page, 'Place', text ?? 'The library');
    await chooseOption(page, pinPlace ? 'Pin the place' : 'I’ll pin it later');
    await pinPlace?.(page);
  }
}

/** Confirms the pact, and returns its code from the invite screen. */
export async function confirmPact(page: Page): Promise<string> {
  await chooseOption(page, 'Create pact');
  await expect(page.getByRole('heading', { name: 'Your pact is ready!' })).toBeVisible();
  return page.getByTestId('invite-code').innerText();
}

/**
 * Goes from Home to the invite screen with the suggested setup, and returns the invite code.
 *
 * wake: "Early Birds", 7:00 on weekdays. workout: "Sweat Squad", 3 × 30 minutes.
 * quit: "No Sugar", daily. weight: "Lighter Together", Monday and Thursday.
 * ontime: "Right on Time", 9:00 on weekdays. custom: "Read 20 pages", daily.
 */
export async function createSuggestedPact(
  page: Page,
  type: PactType,
  options: NewPactOptions = {},
): Promise<string> {
  await chooseOption(page, '(Start your first pact|New pact)');
  await choosePactType(page, type);
  await answerRequiredQuestions(page, type, options);
  await chooseOption(page, 'Use this setup');
  await chooseOption(page, options.forfeit ? 'They treat the rest' : 'Bragging rights only');
  if (options.forfeit) await answerWithText(page, 'The treat', options.forfeit);
  return confirmPact(page);
}

/** Goes from the invite screen of a new pact to Pact Detail. */
export async function openCreatedPact(page: Page): Promise<void> {
  await chooseOption(page, 'View pact');
  await expect(page).toHaveURL(/\/pact\/[^/]+$/);
}

import { expect, type Page } from '@playwright/test';

import type { PactType } from '@/features/pact-types/PactTypeDefinition';

import { answerWithText, chooseOption, choosePactType, editAnswer } from '../steps/newPact';
import { captureState } from '../support/captureState';
import { test as baseTest } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { createPact, createUser } from '../support/scenarios';

const test = baseTest.extend<{ phone: Phone }>({
  async phone({ server, openPhone }, use) {
    await use(await openPhone({ user: await createUser(server, 'Mina'), path: '/new-pact' }));
  },
});

/** Captures the current question as new-pact-<name>, then answers it with the button `title`. */
async function captureQuestion(page: Page, name: string, title = 'Continue') {
  await captureState(page, `new-pact-${name}`);
  await chooseOption(page, title);
}

async function captureSuggestionAndTitle(page: Page, type: PactType) {
  await captureQuestion(page, `${type}-suggestion`, 'Set it up my way');
  await captureQuestion(page, `${type}-title`);
}

test('suggested setup', async ({ phone: { page, goOffline } }) => {
  await expect(page.getByText('What shall we keep together?')).toBeVisible();
  await captureQuestion(page, 'type', 'Wake up early');
  await chooseOption(page, 'Use this setup');
  await captureQuestion(page, 'stakes', 'They treat the rest');
  await chooseOption(page, 'Continue');
  await captureState(page, 'new-pact-forfeit-error');
  await page.getByRole('radio', { name: 'Brunch for everyone' }).click();
  await captureQuestion(page, 'forfeit');
  await captureQuestion(page, 'confirm', 'Close');
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await captureQuestion(page, 'discard', 'Keep going');
  await goOffline();
  await chooseOption(page, 'Create pact');
  await expect(page.getByText('I’ve kept all your answers.')).toBeVisible();
  await captureState(page, 'new-pact-failed');
});

test('wake-up and the common questions', async ({ phone: { page } }) => {
  await choosePactType(page, 'wake');
  await captureSuggestionAndTitle(page, 'wake');
  await captureQuestion(page, 'wake-time');
  await captureQuestion(page, 'wake-days');
  await expect(page.getByRole('button', { name: /Holidays off, United States/ })).toBeVisible();
  await captureQuestion(page, 'holidays', 'Use another country’s holidays');
  // Focusing a field that is still off screen makes the browser scroll the sheet's container.
  await expect(page.getByLabel('Country or region')).toBeInViewport();
  await page.getByLabel('Country or region').fill('atlantis');
  await expect(page.getByText('Nothing by that name')).toBeInViewport();
  await captureState(page, 'new-pact-regions-empty');
  await page.getByLabel('Country or region').fill('land');
  await expect(page.getByText('Åland Islands')).toBeInViewport();
  await captureQuestion(page, 'regions', 'Finland');
  await captureQuestion(page, 'round', '7 days');
  await captureQuestion(page, 'members');
  await editAnswer(page, 'Weekdays');
  await page.getByRole('radio', { name: 'Pick days' }).click();
  await captureState(page, 'new-pact-editing');
});

test('workout', async ({ phone: { page } }) => {
  await choosePactType(page, 'workout');
  await captureSuggestionAndTitle(page, 'workout');
  await captureQuestion(page, 'workout-days');
  await captureQuestion(page, 'workout-goal');
});

test('quit', async ({ phone: { page } }) => {
  await choosePactType(page, 'quit');
  await page.getByRole('radio', { name: 'Sugar' }).click();
  await captureQuestion(page, 'quit-subject');
  await captureSuggestionAndTitle(page, 'quit');
  await captureQuestion(page, 'quit-days');
});

test('weight', async ({ phone: { page } }) => {
  await choosePactType(page, 'weight');
  await captureSuggestionAndTitle(page, 'weight');
  await captureQuestion(page, 'weight-days');
});

test('punctuality', async ({ phone: { page } }) => {
  await choosePactType(page, 'ontime');
  await captureQuestion(page, 'ontime-schedule');
  await page.getByRole('radio', { name: 'The library' }).click();
  await captureQuestion(page, 'ontime-place');
  await captureQuestion(page, 'ontime-pin', 'Pin the place');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('37.5665, 126.978');
  await chooseOption(page, 'Save pin');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureSuggestionAndTitle(page, 'ontime');
  await captureQuestion(page, 'ontime-manual', 'Take their word');
});

test('custom', async ({ phone: { page } }) => {
  await choosePactType(page, 'custom');
  await captureState(page, 'new-pact-custom-habit');
  await answerWithText(page, 'Habit', 'Read 20 pages');
  await captureQuestion(page, 'custom-suggestion', 'Set it up my way');
  await captureQuestion(page, 'custom-days');
});

test('the forfeit limit', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  await createPact(user, { stakes: { text: 'Dinner', amountNote: null } });
  const { page } = await openPhone({ user, path: '/new-pact' });
  await choosePactType(page, 'wake');
  await chooseOption(page, 'Use this setup');
  await captureState(page, 'new-pact-forfeit-limit');
});

test('a small phone', async ({ phone: { page } }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await choosePactType(page, 'ontime');
  await page.getByRole('radio', { name: 'Pick days' }).click();
  await captureQuestion(page, 'small-schedule');
  await answerWithText(page, 'Place', 'The north entrance of the old library');
  await chooseOption(page, 'I’ll pin it later');
  await captureState(page, 'new-pact-small-suggestion');
});

import { screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildSession, buildUser } from '@test/builders';
import { answerWithText, confirmPact, mockCreatePact, pressButtons } from '@test/newPactSteps';
import { buyPro, mockReceiptRedemption } from '@test/proSteps';
import { renderApp } from '@test/renderApp';

async function renderAtForfeitLimit() {
  const user = buildUser({ plan: { ...buildUser().plan, canCreateMoneyPact: false } });
  await renderApp('/new-pact', { session: buildSession({ user }) });
  await pressButtons('Wake up early', 'Use this setup');
}

async function renderRoundLengthQuestion() {
  await renderApp('/new-pact');
  await pressButtons('Something else');
  await answerWithText('Habit', 'Read');
  await pressButtons('Set it up my way', 'Continue', 'No step goal', 'Holidays count');
}

async function submitRefusedForfeit() {
  apiMock.onPost('/pacts').reply(402, { code: 'pro_required_money_pact', message: 'Limit.' });
  await renderApp('/new-pact');
  await pressButtons('Wake up early', 'Use this setup', 'They treat the rest');
  await answerWithText('The treat', 'Cake');
  await pressButtons('Create pact');
  await screen.findByText('A treat on every pact');
  mockCreatePact();
}

test('opens the Paywall from a second forfeit', async () => {
  await renderAtForfeitLimit();
  await pressButtons('They treat the rest');
  expect(await screen.findByText('A treat on every pact')).toBeOnTheScreen();
});

test('still offers bragging rights at the forfeit limit', async () => {
  mockCreatePact();
  await renderAtForfeitLimit();
  await pressButtons('Bragging rights only');
  expect((await confirmPact()).terms.stakes).toBeNull();
});

test('offers bragging rights after the server refuses the forfeit', async () => {
  await submitRefusedForfeit();
  await pressButtons('Close', 'Play for bragging rights');
  expect((await confirmPact()).terms.stakes).toBeNull();
});

test('creates the refused pact after a purchase', async () => {
  mockReceiptRedemption();
  await submitRefusedForfeit();
  await buyPro();
  expect((await confirmPact()).terms.stakes).toMatchObject({ text: 'Cake' });
});

test('opens the Paywall from a 90-day round', async () => {
  await renderRoundLengthQuestion();
  await pressButtons('90 days · Pro');
  expect(await screen.findByText('Long enough to stick')).toBeOnTheScreen();
});

test('opens the Paywall from more than 12 members', async () => {
  await renderRoundLengthQuestion();
  await pressButtons('14 days', 'More than 12');
  expect(await screen.findByText('Bring the whole crew')).toBeOnTheScreen();
});

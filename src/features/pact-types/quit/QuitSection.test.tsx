import { screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildGridRow, buildRecap, buildRound, buildStanding } from '@test/builders';
import { buildHabitPact, fillField, pressControl, renderPactDetail } from '@test/renderPactType';

const TWO_ROUNDS = [buildRound(), buildRound({ id: 'round-0', state: 'closed' })];

async function saveAmount(text) {
  await fillField('Amount per day (USD)', text);
  await pressControl('Save');
}

async function startSavings(text, rounds = [buildRound()]) {
  const pact = buildHabitPact({ type: 'quit' });
  await renderPactDetail({ pact, grid: [buildGridRow({ keptCount: 3 })], rounds });
  await pressControl('Set a daily amount');
  await saveAmount(text);
}

test('multiplies the kept days by an amount with a decimal comma', async () => {
  await startSavings('4,5');
  expect(await screen.findByText('$13.50')).toBeOnTheScreen();
});

test('adds the kept days of earlier rounds', async () => {
  const recap = buildRecap({ standings: [buildStanding({ keptCount: 7 })] });
  apiMock.onGet('/rounds/round-0/recap').reply(200, recap);
  await startSavings('5', TWO_ROUNDS);
  expect(await screen.findByText('10 days kept × $5')).toBeOnTheScreen();
});

test('says when an earlier round did not load', async () => {
  await startSavings('5', TWO_ROUNDS);
  expect(await screen.findByText('Earlier rounds aren’t counted yet.')).toBeOnTheScreen();
});

test('applies a changed amount', async () => {
  await startSavings('5');
  await pressControl('Change daily amount');
  await saveAmount('6');
  expect(await screen.findByText('$18')).toBeOnTheScreen();
});

test('explains an ambiguous amount', async () => {
  await startSavings('4,500');
  expect(await screen.findByText(/two decimals at most/)).toBeOnTheScreen();
});

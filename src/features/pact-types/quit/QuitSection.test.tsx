import { screen } from '@testing-library/react-native';

import { buildGridRow } from '@test/builders';
import { buildHabitPact, fillField, pressControl, renderPactDetail } from '@test/renderPactType';

async function saveAmount(text) {
  await fillField('Amount per day (USD)', text);
  await pressControl('Save');
}

async function startSavings(text, earlierKeptCount = 0) {
  const pact = buildHabitPact({ type: 'quit' });
  await renderPactDetail({ pact, grid: [buildGridRow({ keptCount: 3 })], earlierKeptCount });
  await pressControl('Set a daily amount');
  await saveAmount(text);
}

test('multiplies the kept days by an amount with a decimal comma', async () => {
  await startSavings('4,5');
  expect(await screen.findByText('$13.50')).toBeOnTheScreen();
});

test('adds the kept days of earlier rounds', async () => {
  await startSavings('5', 7);
  expect(await screen.findByText('10 days kept × $5')).toBeOnTheScreen();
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

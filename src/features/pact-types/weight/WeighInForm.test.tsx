import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { weightUnitStore } from '@/features/weight/model/weightUnit';
import { buildCheckIn, buildDay, buildPactRound } from '@test/builders';
import {
  buildHabitPact,
  fillField,
  pressControl,
  renderCheckInSheet,
  waitForSentCheckIn,
} from '@test/renderPactType';

const pact = buildHabitPact({ type: 'weight' });

async function enterBaseline(text) {
  await pressControl('kg');
  await fillField('Starting weight', text);
  await pressControl('Continue');
}

async function enterWeights(baselineText, todayText) {
  await renderCheckInSheet(pact);
  await enterBaseline(baselineText);
  await fillField('Today’s weight', todayText);
}

test('previews the percentage while typing', async () => {
  await enterWeights('80', '78,5');
  expect(screen.getByText('−1.9%')).toBeOnTheScreen();
});

test('compares pounds with a baseline in kilograms', async () => {
  await enterWeights('80', '172');
  await pressControl('lb');
  expect(screen.getByText('−2.5%')).toBeOnTheScreen();
});

test('sends the percentage and no weight', async () => {
  await enterWeights('80', '78');
  await pressControl('Weigh in');
  const { id, roundId, date, seal, checkedInAt, ...details } = await waitForSentCheckIn();
  expect(details).toEqual({ weightPctChange: -2.5 });
});

test('writes no weight to the unencrypted storage', async () => {
  await enterWeights('81.37', '79.43');
  await pressControl('Weigh in');
  await waitForSentCheckIn();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toMatch(/81\.37|79\.43/);
});

test('remembers the unit', async () => {
  await enterWeights('80', '78');
  await weightUnitStore.loadUser('user-1');
  expect(weightUnitStore.getValue()).toBe('kg');
});

test('states the plausible range', async () => {
  await renderCheckInSheet(pact);
  await enterBaseline('800');
  expect(await screen.findByText('Type a weight between 25 and 350 kg.')).toBeOnTheScreen();
});

test('refuses a change that the server would refuse', async () => {
  await enterWeights('80', '172');
  await pressControl('Weigh in');
  expect(await screen.findByText(/over 50% from your starting weight/)).toBeOnTheScreen();
});

test('applies a corrected baseline to the typed weight', async () => {
  await enterWeights('88', '78');
  await pressControl(/change starting weight$/);
  await enterBaseline('80');
  expect(await screen.findByText('−2.5%')).toBeOnTheScreen();
});

test('asks again for the baseline on a device without it', async () => {
  const earlierDay = buildDay({ date: '2027-01-18', status: 'kept', checkIn: buildCheckIn() });
  await renderCheckInSheet({ ...pact, round: buildPactRound({ days: [earlierDay, buildDay()] }) });
  expect(await screen.findByText(/Type the same number again/)).toBeOnTheScreen();
});

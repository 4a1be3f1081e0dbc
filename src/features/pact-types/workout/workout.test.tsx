import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildDay, buildFriend, buildGridRow, buildPactRound } from '@test/builders';
import {
  buildHabitPact,
  pressControl,
  renderCheckInSheet,
  renderPactDetail,
  waitForSentCheckIn,
} from '@test/renderPactType';

const pastWeek = { startDate: '2027-01-11', endDate: '2027-01-17', requiredCount: 3 };
const currentWeek = { startDate: '2027-01-18', endDate: '2027-01-24', requiredCount: 3 };

function buildWeeks(pastSessionCount, sessionCount) {
  return [
    { ...pastWeek, sessionCount: pastSessionCount, missCount: 3 - pastSessionCount },
    { ...currentWeek, sessionCount, missCount: 0 },
  ];
}

function buildWorkoutPact(round = {}) {
  const habit = { type: 'workout', weeklyTarget: 3, targetMinutes: 30 };
  return buildHabitPact(habit, { round: buildPactRound({ weeks: buildWeeks(2, 1), ...round }) });
}

function renderSection() {
  const grid = [
    buildGridRow({ weeks: buildWeeks(2, 1) }),
    buildGridRow({ person: buildFriend(), participantId: 'theo', weeks: buildWeeks(1, 2) }),
  ];
  return renderPactDetail({ pact: buildWorkoutPact(), grid });
}

test('sends the chosen minutes', async () => {
  await renderCheckInSheet(buildWorkoutPact());
  await pressControl('Increase Minutes');
  await pressControl('Check in');
  expect(await waitForSentCheckIn()).toMatchObject({ minutes: 35 });
});

test('cannot go under the minimum', async () => {
  await renderCheckInSheet(buildWorkoutPact());
  await screen.findByText('30 or more counts');
  expect(screen.getByLabelText('Decrease Minutes')).toBeDisabled();
});

test('starts from the minutes of the previous workout', async () => {
  const checkIn = buildCheckIn({ minutes: 45 });
  const days = [buildDay({ date: '2027-01-18', status: 'kept', checkIn }), buildDay()];
  await renderCheckInSheet(buildWorkoutPact({ days }));
  await pressControl('Check in');
  expect(await waitForSentCheckIn()).toMatchObject({ minutes: 45 });
});

test('advances the ring on the card and in the sheet', async () => {
  const app = await renderCheckInSheet(buildWorkoutPact());
  await app.setOnline(false);
  await pressControl('Check in');
  const rings = screen.getAllByLabelText('2 of 3 workouts', { includeHiddenElements: true });
  expect(rings).toHaveLength(2);
});

test('says how many workouts remain', async () => {
  await renderSection();
  expect(await screen.findByText('2 to go')).toBeOnTheScreen();
});

test('shows the week of a friend with the earlier shortfall', async () => {
  await renderSection();
  expect(
    await screen.findByLabelText(/^Theo, 2 of 3 workouts, 2 earlier misses/),
  ).toBeOnTheScreen();
});

test('shows the shortfall of a past week as misses', async () => {
  await renderSection();
  await pressControl('Earlier workouts');
  expect(screen.getByText(/That counts as one miss/)).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { buildCheckIn, buildDay, buildPactRound, TODAY } from '@test/builders';
import { buildHabitPact, renderPactDetail } from '@test/renderPactType';

const TOMORROW = '2027-01-20';
const keptMorning = {
  status: 'kept',
  checkIn: buildCheckIn({ checkedInAt: `${TODAY}T06:40:00Z` }),
};

function buildMorning(date, overrides = {}) {
  return buildDay({
    date,
    opensAt: `${date}T04:00:00Z`,
    closesAt: `${date}T07:15:00Z`,
    ...overrides,
  });
}

async function renderAt(time, days = [buildMorning(TODAY), buildMorning(TOMORROW)]) {
  const pact = buildHabitPact({ type: 'wake', time: '07:00' }, { round: buildPactRound({ days }) });
  const app = await renderPactDetail({ pact });
  await screen.findByText('Morning wall');
  await app.setNow(`${TODAY}T${time}Z`);
}

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('counts down to the opening', async () => {
  await renderAt('02:30:00');
  expect(screen.getByRole('timer')).toHaveTextContent(/opens in1 h 30 min$/);
});

test('counts down to the deadline by the second', async () => {
  await renderAt('06:52:00');
  await advanceTimers(1100);
  expect(screen.getByRole('timer')).toHaveTextContent(/Time left to check in22 min 59 s$/);
});

test('moves to the next morning at the deadline', async () => {
  await renderAt('07:14:59');
  await advanceTimers(1100);
  expect(screen.getByText('Tomorrow, from 4:00 until 7:15')).toBeOnTheScreen();
});

test('shows the next morning once today is kept', async () => {
  await renderAt('06:52:00', [buildMorning(TODAY, keptMorning), buildMorning(TOMORROW)]);
  expect(screen.getByText('Tomorrow, from 4:00 until 7:15')).toBeOnTheScreen();
});

test('skips a day off', async () => {
  await renderAt('12:00:00', [
    buildMorning(TOMORROW, { status: 'off' }),
    buildMorning('2027-01-21'),
  ]);
  expect(screen.getByText('1 d 16 h')).toBeOnTheScreen();
});

test('says when the last morning is kept', async () => {
  await renderAt('06:52:00', [buildMorning(TODAY, keptMorning)]);
  expect(screen.getByText('Up at 6:40. That was the round’s last morning.')).toBeOnTheScreen();
});

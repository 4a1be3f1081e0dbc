import fc from 'fast-check';

import { buildDay, buildHome, buildPactRound, NOW, TODAY } from '@test/builders';
import { buildHabitPact } from '@test/renderPactType';

import { buildWidgetTimeline } from './buildWidgetTimeline';
import { getWidgetState } from './getWidgetState';

const DATES = [TODAY, '2027-01-20', '2027-01-21'];

function buildDailyPact(statuses, habit = { type: 'custom' }, weeks = []) {
  const days = statuses.map((status, index) => buildDay({ date: DATES[index], status }));
  return buildHabitPact(habit, { round: buildPactRound({ days, weeks }) });
}

function buildWakePact(statuses) {
  const pact = buildDailyPact(statuses, { type: 'wake', time: '01:00' });
  for (const day of pact.round.days) {
    day.opensAt = new Date(Date.parse(`${day.date}T01:00Z`) - 3 * 3_600_000).toISOString();
    day.closesAt = `${day.date}T01:15:00.000Z`;
  }
  return pact;
}

const buildStreakHome = (pacts) => buildHome({ pacts, streak: { count: 5, lastKeptDate: TODAY } });

function getStateAt(pacts, instant) {
  const { startMs, ...state } = buildWidgetTimeline(buildStreakHome(pacts), new Date(NOW))
    .filter((entry) => entry.startMs <= new Date(instant).getTime())
    .at(-1);
  return state;
}

test.each([
  [`${TODAY}T23:59:59Z`, 5, 'done'],
  ['2027-01-20T00:00:00Z', 5, 'due'],
  ['2027-01-21T00:00:00Z', 0, 'due'],
])('after a check-in, %s shows a streak of %i and %s', (instant, streakCount, todayStatus) => {
  const pact = buildDailyPact(['kept', 'pending', 'pending']);
  expect(getStateAt([pact], instant)).toEqual({ streakCount, todayStatus });
});

test.each([
  ['2027-01-20T01:15:00.000Z', 5, 'due'],
  ['2027-01-20T01:15:00.001Z', 0, 'missed'],
])('around a deadline, %s shows a streak of %i and %s', (instant, streakCount, todayStatus) => {
  const pact = buildWakePact(['kept', 'pending']);
  expect(getStateAt([pact], instant)).toEqual({ streakCount, todayStatus });
});

test('a day off keeps the streak', () => {
  const state = getStateAt([buildDailyPact(['kept', 'off'])], '2027-01-20T12:00Z');
  expect(state).toEqual({ streakCount: 5, todayStatus: 'free' });
});

test('today is not done while another pact is due', () => {
  const pacts = [buildDailyPact(['kept']), buildDailyPact(['pending'])];
  expect(getStateAt(pacts, NOW).todayStatus).toBe('due');
});

test.each([
  ['2027-01-21T23:59Z', 5],
  ['2027-01-22T00:00Z', 0],
])('with a workout week that falls short, the streak at %s is %i', (instant, expected) => {
  const week = { endDate: DATES[2], requiredCount: 2, sessionCount: 1, missCount: 0 };
  const habit = { type: 'workout', weeklyTarget: 2, targetMinutes: 30 };
  const pact = buildDailyPact(['kept', 'pending', 'pending'], habit, [week]);
  expect(getStateAt([pact], instant).streakCount).toBe(expected);
});

test('nothing is due once a workout week’s target is met', () => {
  const week = { startDate: TODAY, endDate: DATES[2], requiredCount: 1, sessionCount: 1 };
  const habit = { type: 'workout', weeklyTarget: 1, targetMinutes: 30 };
  const pact = buildDailyPact(['kept', 'pending', 'pending'], habit, [week]);
  expect(getStateAt([pact], '2027-01-20T12:00:00Z').todayStatus).toBe('free');
});

test('the timeline equals the state computed at any instant', () => {
  const statusesArbitrary = fc.array(fc.constantFrom('kept', 'pending', 'off'), { maxLength: 3 });
  const pactArbitrary = fc.oneof(
    statusesArbitrary.map((statuses) => buildDailyPact(statuses)),
    statusesArbitrary.map(buildWakePact),
  );
  const property = fc.property(
    fc.array(pactArbitrary, { maxLength: 3 }),
    fc.nat(4 * 24 * 60),
    (pacts, elapsedMinutes) => {
      const instant = new Date(Date.parse(NOW) + elapsedMinutes * 60_000);
      expect(getStateAt(pacts, instant)).toEqual(getWidgetState(buildStreakHome(pacts), instant));
    },
  );
  fc.assert(property, { seed: 20270119, numRuns: 150 });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDateRange, DAY_MS } from '../../src/domain/dates.js';
import { getHabitRules, type Habit } from '../../src/domain/habits/registry.js';
import { createSchedule } from '../../src/domain/schedule.js';
import {
  dailyHabitArbitrary,
  dateArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from './arbitraries.js';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 100 };

const roundArbitrary = fc.record({
  startDate: dateArbitrary,
  timeZone: timeZoneArbitrary,
  weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
  /** One element for each date of the round. */
  checkIns: fc.array(fc.boolean(), { minLength: 1, maxLength: 16, size: 'max' }),
});
type Round = typeof roundArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const createWorkout = (weeklyTarget: number): Habit => ({
  type: 'workout',
  weeklyTarget,
  targetMinutes: 30,
});
const workoutArbitrary = fc.integer({ min: 1, max: 7 }).map(createWorkout);
const habitArbitrary = fc.oneof(dailyHabitArbitrary, workoutArbitrary);

function scoreRound(habit: Habit, round: Round, elapsedDays = 30) {
  const { startDate, timeZone, weekdays, checkIns } = round;
  const range = { ...createDateRange(startDate, checkIns.length), holidays: [] };
  const schedule = createSchedule({ habit, days: weekdays }, range, timeZone, new Date(0));
  const days = schedule.map((day, index) => ({
    ...day,
    checkIn: checkIns[index] && !day.offReason ? { status: 'valid' as const } : null,
  }));
  const now = new Date(Date.parse(startDate) + elapsedDays * DAY_MS);
  return getHabitRules(habit).scoreDays(days, startDate, now);
}

test('in a finished daily round, the misses are the due dates without a check-in', () => {
  const property = fc.property(dailyHabitArbitrary, roundArbitrary, (habit, round) => {
    const { days, missedDates } = scoreRound(habit, round);
    const unkeptDays = days.filter(
      (day, index) =>
        round.weekdays.includes(new Date(day.date).getUTCDay()) && !round.checkIns[index],
    );
    expect(missedDates).toEqual(unkeptDays.map((day) => day.date));
  });
  fc.assert(property, OPTIONS);
});

test('misses start at zero and never decrease with time', () => {
  const property = fc.property(habitArbitrary, roundArbitrary, fc.nat(16), (habit, round, days) => {
    const counts = [-1, days, days + 0.5].map((time) => scoreRound(habit, round, time).missCount);
    expect(counts[0]).toBe(0);
    expect(counts).toEqual(counts.toSorted((first, second) => first - second));
  });
  fc.assert(property, OPTIONS);
});

test('checking in on every due date leaves no miss', () => {
  const property = fc.property(habitArbitrary, roundArbitrary, (habit, round) => {
    const checkIns = round.checkIns.map(() => true);
    expect(scoreRound(habit, { ...round, checkIns }).missCount).toBe(0);
  });
  fc.assert(property, OPTIONS);
});

test('in a finished workout round, each required session is kept or missed', () => {
  const property = fc.property(workoutArbitrary, roundArbitrary, (habit, round) => {
    const { weeks, keptCount, missCount } = scoreRound(habit, round);
    expect(keptCount + missCount).toBe(weeks.reduce((sum, week) => sum + week.requiredCount, 0));
  });
  fc.assert(property, OPTIONS);
});

test.each([
  ['a short final week is prorated', 10, EVERY_DAY, [3, 1]],
  ['a week requires no more than its eligible dates', 7, [1, 2], [2]],
])('with a target of 3, %s', (_description, dayCount, weekdays, requiredCounts) => {
  const checkIns = Array(dayCount).fill(false);
  const round = { startDate: '2027-01-11', timeZone: 'UTC', weekdays, checkIns };
  const { weeks } = scoreRound(createWorkout(3), round);
  expect(weeks.map((week) => week.requiredCount)).toEqual(requiredCounts);
});

test.each([
  ['challenged', 'kept'],
  ['rejected', 'missed'],
] as const)('a %s check-in leaves its open day %s', (checkInStatus, status) => {
  const closesAt = new Date('2027-01-11T23:59:59Z');
  const day = { date: '2027-01-11', closesAt, offReason: null, checkIn: { status: checkInStatus } };
  const { days } = getHabitRules({ type: 'custom' }).scoreDays([day], day.date, closesAt);
  expect(days).toMatchObject([{ status }]);
});

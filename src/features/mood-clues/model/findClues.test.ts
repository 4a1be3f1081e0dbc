import { measureClueRate, simulateClueDays } from '@test/simulateClueDays';

import { findClues, getMoodDifference, MIN_MOOD_DAY_COUNT, MIN_SIDE_DAY_COUNT } from './findClues';

const STRONG_TAG = { planted: { kind: 'tag', effect: 2 } };

test.each(['tag', 'pact', 'sleepMinutes', 'stepCount'])('finds a planted %s pattern', (kind) => {
  expect(measureClueRate({ planted: { kind, effect: 1.5 } }, 20)).toBeGreaterThanOrEqual(0.9);
});

test.each([
  ['independent days', {}],
  ['correlated moods and factors', { moodPersistence: 0.6, factorPersistence: 0.6 }],
  ['long runs', { moodPersistence: 0.9, factorPersistence: 0.9 }],
])('rarely reports a clue in noise with %s', (_name, scenario) => {
  expect(measureClueRate(scenario, 100)).toBeLessThanOrEqual(0.05);
});

test('reports a lower mood as a negative difference', () => {
  const [clue] = findClues(simulateClueDays(1, { planted: { kind: 'tag', effect: -2 } })).clues;
  expect(getMoodDifference(clue)).toBeLessThan(0);
});

test('counts the days on both sides', () => {
  const days = simulateClueDays(1, STRONG_TAG);
  const taggedDayCount = days.filter(({ tags }) => tags.includes('exercise')).length;
  expect(findClues(days).clues[0]).toMatchObject({
    present: { dayCount: taggedDayCount },
    absent: { dayCount: days.length - taggedDayCount },
  });
});

test('compares nothing with too few days', () => {
  const days = simulateClueDays(1, STRONG_TAG).slice(0, MIN_MOOD_DAY_COUNT - 1);
  expect(findClues(days).comparisonCount).toBe(0);
});

test('reports no clue with too few days on one side', () => {
  const days = simulateClueDays(1, STRONG_TAG);
  const excessDays = days
    .filter(({ tags }) => tags.includes('exercise'))
    .slice(MIN_SIDE_DAY_COUNT - 1);
  expect(findClues(days.filter((day) => !excessDays.includes(day))).clues).toEqual([]);
});

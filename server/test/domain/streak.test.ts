import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/domain/dates.js';
import { createWeeklyScoringRule, scoreDaily } from '../../src/domain/scoring.js';
import { extendStreak, INITIAL_CHECKPOINT } from '../../src/domain/streak.js';
import { PROPERTY_OPTIONS } from './arbitraries.js';

const START_DATE = '2027-01-01';
const END_DATE = '2027-03-01';
const NOW = new Date(END_DATE);

const scorecardArbitrary = fc
  .record({
    scoreDays: fc.constantFrom(scoreDaily, createWeeklyScoringRule(3)),
    keptFlags: fc.array(
      fc.nat(9).map((digit) => digit > 0),
      { maxLength: 30, size: 'max' },
    ),
  })
  .map(({ scoreDays, keptFlags }) => {
    const days = keptFlags.map((isKept, index) => {
      const date = addDays(START_DATE, index);
      const checkIn = isKept ? { status: 'valid' as const } : null;
      return { date, closesAt: new Date(addDays(date, 1)), offReason: null, checkIn };
    });
    return scoreDays(days, START_DATE, NOW);
  });

test('a checkpoint on any date leaves the streak unchanged', () => {
  const scorecardsArbitrary = fc.array(scorecardArbitrary, { maxLength: 3 });
  fc.assert(
    fc.property(scorecardsArbitrary, fc.nat(35), (scorecards, dayCount) => {
      const throughDate = addDays(START_DATE, dayCount);
      const checkpoint = extendStreak(INITIAL_CHECKPOINT, scorecards, throughDate);
      expect(extendStreak(checkpoint, scorecards, END_DATE)).toEqual(
        extendStreak(INITIAL_CHECKPOINT, scorecards, END_DATE),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/domain/dates.js';
import { createWeeklyScoringRule, scoreDaily } from '../../src/domain/scoring.js';
import { extendStreak, INITIAL_CHECKPOINT } from '../../src/domain/streak.js';
import { PROPERTY_OPTIONS } from './arbitraries.js';

const START_DATE = '2027-01-01';
const END_DATE = '2027-03-01';
const NOW = new Date(END_DATE);

const roundArbitrary = fc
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
    return { pactId: 'pact', roundId: 'round', scorecard: scoreDays(days, START_DATE, NOW) };
  });

test('a checkpoint on any date leaves the streak unchanged', () => {
  const roundsArbitrary = fc.array(roundArbitrary, { maxLength: 3 });
  fc.assert(
    fc.property(roundsArbitrary, fc.nat(35), (rounds, dayCount) => {
      const throughDate = addDays(START_DATE, dayCount);
      const checkpoint = extendStreak(INITIAL_CHECKPOINT, rounds, throughDate);
      expect(extendStreak(checkpoint, rounds, END_DATE)).toEqual(
        extendStreak(INITIAL_CHECKPOINT, rounds, END_DATE),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, getEndOfDate } from '../../src/domain/dates.js';
import type { ScorableDay } from '../../src/domain/days.js';
import { createWeeklyScoringRule, scoreDaily, type ScoringRule } from '../../src/domain/scoring.js';
import { PROPERTY_OPTIONS } from './arbitraries.js';

const START_DATE = '2027-01-11';
const NOW = new Date('2027-03-01');

const DAY_FIELDS = {
  kept: { offReason: null, checkIn: { status: 'valid' } },
  unkept: { offReason: null, checkIn: null },
  unscheduled: { offReason: 'unscheduled', checkIn: null },
  excused: { offReason: 'excused', checkIn: null },
  keptAfterExcusal: { offReason: 'excused', checkIn: { status: 'valid' } },
} satisfies Record<string, Partial<ScorableDay>>;
type DayKind = keyof typeof DAY_FIELDS;

function scoreRound(rule: ScoringRule, kinds: DayKind[]) {
  const days = kinds.map((kind, index) => {
    const date = addDays(START_DATE, index);
    return { date, closesAt: getEndOfDate(date, 'UTC'), ...DAY_FIELDS[kind] };
  });
  return rule(days, START_DATE, NOW);
}

const replaceKind = (kinds: DayKind[], oldKind: DayKind, newKind: DayKind) =>
  kinds.map((kind) => (kind === oldKind ? newKind : kind));

const kindArbitrary = fc.constantFrom<DayKind>('kept', 'unkept', 'unscheduled', 'excused');
const roundArbitrary = fc.array(kindArbitrary, { minLength: 1, maxLength: 16, size: 'max' });
const weeklyRuleArbitrary = fc.integer({ min: 1, max: 7 }).map(createWeeklyScoringRule);
const ruleArbitrary = fc.oneof(fc.constant(scoreDaily), weeklyRuleArbitrary);

test('excusing dates never adds a miss', () => {
  const property = fc.property(ruleArbitrary, roundArbitrary, (rule, kinds) => {
    const { missCount } = scoreRound(rule, replaceKind(kinds, 'excused', 'unkept'));
    expect(scoreRound(rule, kinds).missCount).toBeLessThanOrEqual(missCount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('excusing every unkept date leaves no miss', () => {
  const property = fc.property(ruleArbitrary, roundArbitrary, (rule, kinds) => {
    expect(scoreRound(rule, replaceKind(kinds, 'unkept', 'excused')).missedDates).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("an excused date lowers its workout week's requirement", () => {
  const otherKindsArbitrary = fc.array(kindArbitrary, { minLength: 6, maxLength: 6 });
  const property = fc.property(weeklyRuleArbitrary, otherKindsArbitrary, (rule, otherKinds) => {
    const kinds: DayKind[] = ['excused', ...otherKinds];
    const [week] = scoreRound(rule, kinds).weeks;
    const [fullWeek] = scoreRound(rule, replaceKind(kinds, 'excused', 'unkept')).weeks;
    expect(week?.requiredCount).toBeLessThan(Number(fullWeek?.requiredCount));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('an excused date with a check-in scores like any kept date', () => {
  const property = fc.property(ruleArbitrary, roundArbitrary, (rule, kinds) => {
    const { weeks, keptCount, missCount } = scoreRound(rule, kinds);
    const scorecard = scoreRound(rule, replaceKind(kinds, 'kept', 'keptAfterExcusal'));
    expect(scorecard).toMatchObject({ weeks, keptCount, missCount });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [1, 2],
  [3, 1],
  [5, 0],
])('with %i of 7 dates excused, a target of 3 requires %i', (excusedCount, requiredCount) => {
  const kinds = Array<DayKind>(7).fill('unkept').fill('excused', 0, excusedCount);
  expect(scoreRound(createWeeklyScoringRule(3), kinds).weeks).toMatchObject([{ requiredCount }]);
});

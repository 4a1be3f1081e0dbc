import { buildPact, buildPactRound, TODAY } from '@test/builders';
import { buildMiss } from '@test/outcomeBuilders';

import { describeMissGroup, getMissFacts, groupMisses } from './missGroups';

const describeMisses = (misses: Parameters<typeof groupMisses>[0]) =>
  groupMisses(misses).map(describeMissGroup);

test('merges the missed days of one round in date order', () => {
  expect(describeMisses([buildMiss(), buildMiss({ date: '2027-01-17' })])).toEqual([
    'Read 20 pages had no check-in on Sunday and Monday.',
  ]);
});

test('counts the days when there are too many to name', () => {
  const misses = [15, 16, 17, 18].map((day) => buildMiss({ date: `2027-01-${day}` }));
  expect(describeMisses(misses)).toEqual(['Read 20 pages had no check-in on 4 days.']);
});

test('gives a rejected check-in its own notice', () => {
  const misses = [buildMiss({ kind: 'rejected_check_in' }), buildMiss({ date: '2027-01-17' })];
  expect(describeMisses(misses)).toEqual([
    'Read 20 pages didn’t count on Monday.',
    'Read 20 pages had no check-in on Sunday.',
  ]);
});

test('names a week’s shortfall', () => {
  expect(describeMisses([buildMiss({ kind: 'weekly_shortfall', missCount: 2 })])).toEqual([
    'Read 20 pages was 2 workouts short for the week.',
  ]);
});

test('explains a shortfall by its week’s sessions', () => {
  const week = { startDate: '2027-01-12', endDate: '2027-01-18', requiredCount: 3 };
  const round = buildPactRound({ weeks: [{ ...week, sessionCount: 1, missCount: 2 }] });
  const facts = groupMisses([buildMiss({ kind: 'weekly_shortfall' })]).flatMap((group) =>
    getMissFacts(group, buildPact({ round })),
  );
  expect(facts).toMatchObject([{ name: '12 Jan to 18 Jan', value: '1 of 3 workouts' }]);
});

test('takes no facts from a later round', () => {
  const groups = groupMisses([buildMiss({ roundId: 'round-0', date: TODAY })]);
  expect(groups.flatMap((group) => getMissFacts(group, buildPact()))).toEqual([]);
});

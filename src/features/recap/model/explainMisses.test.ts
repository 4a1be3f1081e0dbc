import { explainMisses } from './explainMisses';

test.each([
  ['missed_day', 1, 'Monday 18 January', 'No check-in came in time.'],
  ['rejected_check_in', 1, 'Monday 18 January', 'The group voted the check-in out.'],
  ['weekly_shortfall', 2, 'Week to Mon 18 Jan', '2 workouts short of the week’s target.'],
] as const)('explains a %s', (kind, missCount, title, reason) => {
  expect(explainMisses([{ date: '2027-01-18', kind, missCount }])).toEqual([{ title, reason }]);
});

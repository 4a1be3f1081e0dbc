import { buildTerms } from '@test/builders';

import { describeDays, getRuleSentences, getScheduleFacts } from './describeTerms';

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[5, 4, 3, 2, 1], 'Weekdays'],
  [[0, 6], 'Weekends'],
  [[0, 1, 4], 'Mon, Thu, Sun'],
])('days %j read as "%s"', (days, expected) => {
  expect(describeDays(buildTerms({ days }))).toBe(expected);
});

test('the days of a workout pact read as "Any day"', () => {
  const habit = { type: 'workout', weeklyTarget: 3, targetMinutes: 30 } as const;
  const facts = getScheduleFacts(buildTerms({ habit, days: [0, 1, 2, 3, 4, 5, 6] }));
  expect(facts).toContainEqual(expect.objectContaining({ name: 'Days', value: 'Any day' }));
});

test('the rules of a no-money pact never say owes or treats', () => {
  expect(getRuleSentences(buildTerms({ stakes: null }), null, []).join()).not.toMatch(/owe|treat/i);
});

test('the rules list the holidays', () => {
  const holidays = [{ date: '2027-01-18', name: 'Martin Luther King Jr. Day' }];
  expect(getRuleSentences(buildTerms(), null, holidays)).toContain(
    'Days off for everyone: Martin Luther King Jr. Day (Mon 18 Jan).',
  );
});

test('the rules state the day off by vote', () => {
  expect(getRuleSentences(buildTerms(), null, []).join()).toContain('Ask for a day off');
});

import { buildPact, NOW } from '@test/builders';
import { buildMoodEntries } from '@test/storedMoods';

import { planReminders } from './planReminders';

function planReviews({ pacts = [], moodEntries = {} }, now = NOW) {
  const { due, pending } = planReminders({ pacts, settings: {}, moodEntries }, new Date(now));
  return [...due, ...pending].filter(({ target }) => target.type === 'route');
}

test('a week with a pact has a reminder on Sunday at 19:00 that opens its review', () => {
  expect(planReviews({ pacts: [buildPact()] })).toMatchObject([
    { fireAt: new Date('2027-01-24T19:00:00Z'), target: { href: '/week/2027-01-18' } },
  ]);
});

test('a week with only a mood has a reminder', () => {
  expect(planReviews({ moodEntries: buildMoodEntries({}) })).toHaveLength(1);
});

test('a week with nothing to review has no reminder', () => {
  expect(planReviews({ moodEntries: buildMoodEntries({ date: '2027-01-17' }) })).toEqual([]);
});

test.each([
  ['2027-01-24T19:15:00Z', 1],
  ['2027-01-25T19:00:01Z', 0],
])('a review’s reminder lasts a day: at %s the plan has %i', (now, expectedCount) => {
  expect(planReviews({ pacts: [buildPact()] }, now)).toHaveLength(expectedCount);
});

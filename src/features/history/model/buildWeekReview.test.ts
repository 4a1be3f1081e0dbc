import { buildCheer, buildFriend } from '@test/builders';
import { buildCalendarDay, buildCalendarEntry } from '@test/calendarBuilders';
import { buildMoodEntries } from '@test/storedMoods';

import { buildWeekReview, hasReviewContent } from './buildWeekReview';

const WEEK_START = '2027-01-18';

function reviewEntries(...entries) {
  return buildWeekReview(WEEK_START, [buildCalendarDay({ entries })], {});
}

test.each([
  ['perfect', ['kept', 'none', 'kept', 'pending']],
  ['strong', ['kept', 'kept', 'kept', 'missed']],
  ['mixed', ['kept', 'missed']],
  ['mixed', ['partial', 'missed']],
  ['hard', ['missed', 'none']],
  ['quiet', ['none', 'pending']],
])('a week is %s with the days %j', (expectedVerdict, outcomes) => {
  const days = outcomes.map((outcome, index) =>
    buildCalendarDay({ date: `2027-01-${18 + index}`, outcome }),
  );
  expect(buildWeekReview(WEEK_START, days, {}).verdict).toBe(expectedVerdict);
});

test('counts the days from Monday to Sunday only', () => {
  const days = [17, 18, 24, 25].map((day) => buildCalendarDay({ date: `2027-01-${day}` }));
  expect(buildWeekReview(WEEK_START, days, {}).keptDayCount).toBe(2);
});

test('counts a workout shortfall as due, and a rest day not', () => {
  const restEntry = buildCalendarEntry({ status: 'rest', checkIn: null });
  const { pacts } = reviewEntries(buildCalendarEntry(), restEntry, { ...restEntry, missCount: 2 });
  expect(pacts).toMatchObject([{ keptCount: 1, dueCount: 3 }]);
});

test('lists each friend once, with the most cheers first', () => {
  const ava = buildFriend({ id: 'user-3', displayName: 'Ava' });
  const cheers = [buildCheer(), buildCheer({ from: ava }), buildCheer({ from: ava })];
  expect(reviewEntries(buildCalendarEntry({ cheers })).supporters).toEqual([
    { person: ava, cheerCount: 2 },
    { person: buildFriend(), cheerCount: 1 },
  ]);
});

test('features no cheer without words', () => {
  const cheers = [buildCheer({ text: '' })];
  expect(reviewEntries(buildCalendarEntry({ cheers })).featuredCheer).toBeNull();
});

test('a mood alone is content', () => {
  expect(hasReviewContent(buildWeekReview(WEEK_START, [], buildMoodEntries({})))).toBe(true);
});

test('a mood of another week is not content', () => {
  const moodEntries = buildMoodEntries({ date: '2027-01-17' });
  expect(hasReviewContent(buildWeekReview(WEEK_START, [], moodEntries))).toBe(false);
});

import { buildMoodEntry } from '@test/storedMoods';

import { getMoodDirection, listDailySlots, listMonthlySlots } from './moodTrend';

test.each([
  [[2, 3, 2, 3, 4, 4, 3, 5], 'rising'],
  [[5, 4, 4, 4, 3, 3, 4, 2], 'falling'],
  [[3, 4, 3, 4, 4, 3, 4, 4], 'steady'],
  [[1, 1, 5, 5], 'tooFew'],
])('the direction of %j is %s', (moods, expected) => {
  expect(getMoodDirection(moods.map((mood) => buildMoodEntry({ mood })))).toBe(expected);
});

test('a leap February has 29 daily slots', () => {
  expect(listDailySlots('2028-02', [])).toHaveLength(29);
});

test('a monthly slot averages its own month', () => {
  const entries = [2, 5].map((mood) => buildMoodEntry({ mood }));
  const slots = listMonthlySlots(['2027-01', '2027-02'], entries);
  expect(slots.map(({ mood }) => mood)).toEqual([3.5, null]);
});

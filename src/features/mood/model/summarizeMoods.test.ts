import { buildMoodEntries, buildMoodEntry } from '@test/storedMoods';

import { listMoodEntries, summarizeMoods } from './summarizeMoods';

test('has no summary without entries', () => {
  expect(summarizeMoods([])).toBeNull();
});

test('counts the days of all five moods', () => {
  const { counts } = summarizeMoods([2, 2, 5].map((mood) => buildMoodEntry({ mood })));
  expect(counts.map(({ dayCount }) => dayCount)).toEqual([0, 2, 0, 0, 1]);
});

test('has no common mood after a tie', () => {
  expect(summarizeMoods([4, 1].map((mood) => buildMoodEntry({ mood }))).commonMood).toBeNull();
});

test('lists the three most frequent tags', () => {
  const tagLists = [['work', 'study', 'family', 'love', 'stress'], ['stress']];
  const { topTags } = summarizeMoods(tagLists.map((tags) => buildMoodEntry({ tags })));
  expect(topTags).toEqual(['stress', 'work', 'study']);
});

test('lists the entries of an inclusive range in date order', () => {
  const dates = ['2027-01-31', '2027-02-01', '2027-01-01', '2026-12-31'];
  const entries = buildMoodEntries(...dates.map((date) => ({ date })));
  const listedDates = listMoodEntries(entries, '2027-01-01', '2027-01-31').map(({ date }) => date);
  expect(listedDates).toEqual(['2027-01-01', '2027-01-31']);
});

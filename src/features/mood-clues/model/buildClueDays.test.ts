import { TODAY } from '@test/builders';
import { buildCalendarDay, buildCalendarEntry } from '@test/calendarBuilders';
import { buildMoodEntry } from '@test/storedMoods';

import { buildClueDays } from './buildClueDays';

test.each([
  ['kept', [true]],
  ['missed', [false]],
  ['rest', [false]],
  ['pending', []],
  ['off', []],
])('a pact day that is %s gives the sides %j', (status, expected) => {
  const calendarDay = buildCalendarDay({ entries: [buildCalendarEntry({ status })] });
  const [day] = buildClueDays([buildMoodEntry()], [calendarDay], {});
  expect(day.pacts.map(({ isKept }) => isKept)).toEqual(expected);
});

test('joins health values by date', () => {
  const health = { [TODAY]: { sleepMinutes: 400, stepCount: null } };
  expect(buildClueDays([buildMoodEntry()], [], health)).toMatchObject([health[TODAY]]);
});

test('leaves a gap in the day indexes for a day without a mood', () => {
  const entries = ['2026-12-31', '2027-01-02'].map((date) => buildMoodEntry({ date }));
  const [first, second] = buildClueDays(entries, [], {});
  expect(second.dayIndex - first.dayIndex).toBe(2);
});

import { buildPactSummary } from '@test/builders';
import { buildTotals } from '@test/calendarBuilders';
import { buildMonthReport } from '@test/proBuilders';

import { describeChange, listHighlights } from './describeReport';

const buildRate = (keptCount, dueCount) => buildTotals({ keptCount, dueCount });
const listTexts = (overrides) =>
  listHighlights(buildMonthReport(overrides)).map(({ text }) => text);
const buildWeekdays = (...rates) =>
  rates.map(([keptCount, dueCount], index) => ({ weekday: index + 1, keptCount, dueCount }));

test.each([
  [buildRate(5, 10), 'Up 30 points from December'],
  [buildRate(81, 100), 'Down 1 point from December'],
  [buildRate(4, 5), 'The same as December'],
  [buildRate(0, 0), undefined],
])('describes the change of the kept rate %#', (previousTotals, expected) => {
  const report = buildMonthReport({ totals: buildRate(8, 10), previousTotals });
  expect(describeChange(report)?.text).toBe(expected);
});

test('names the best and the hardest weekday', () => {
  expect(listTexts({ weekdays: buildWeekdays([3, 4], [4, 4], [1, 4]) })).toEqual([
    'Tuesdays went best, with 4 of 4 kept.',
    'Wednesdays were the trickiest, with 1 of 4 kept.',
  ]);
});

test('names no weekday in a tie', () => {
  expect(listTexts({ weekdays: buildWeekdays([3, 4], [3, 4]) })).toEqual([]);
});

test('names no weekday that was rarely due', () => {
  expect(listTexts({ weekdays: buildWeekdays([1, 1], [3, 4]) })).toEqual([]);
});

test('names the pact with the highest rate', () => {
  const pacts = [
    { pact: buildPactSummary({ title: 'Read' }), totals: buildRate(10, 20) },
    { pact: buildPactSummary({ title: 'Run' }), totals: buildRate(4, 5) },
  ];
  expect(listTexts({ pacts })).toEqual(['Run was your steadiest pact, with 4 of 5 kept.']);
});

test('notes a month without a miss', () => {
  expect(listTexts({ totals: buildRate(5, 5) })).toEqual([expect.stringMatching(/^Not a single/)]);
});

test('notes a longer streak than in the month before', () => {
  const [totals, previousTotals] = [9, 4].map((bestStreak) => buildTotals({ bestStreak }));
  expect(listTexts({ totals, previousTotals })).toEqual([
    'Your best streak ran 9 days, up from 4 the month before.',
  ]);
});

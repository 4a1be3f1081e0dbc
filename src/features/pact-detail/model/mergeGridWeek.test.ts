import { buildDay, buildGridRow, buildRound } from '@test/builders';

import { isGridWeekCurrent, mergeGridWeek } from './mergeGridWeek';

const round = buildRound();
const week = {
  roundId: round.id,
  rows: [{ participantId: 'participant-1', userId: 'user-1', days: [buildDay()] }],
};

test('a day of an outdated week takes its status from the detail', () => {
  const [row] = mergeGridWeek(round, [buildGridRow({ statuses: ['kept'] })], week);
  expect(row.days[0].status).toBe('kept');
});

test.each([
  ['the same statuses', { statuses: ['pending'] }, true],
  ['another status', { statuses: ['kept'] }, false],
  ['a new member', { participantId: 'participant-2' }, false],
])('compares a week with a detail that has %s', (_name, row, expected) => {
  expect(isGridWeekCurrent(round, [buildGridRow(row)], week)).toBe(expected);
});

import { addDays, eachDayOfInterval, isMonday, parseISO } from 'date-fns';
import fc from 'fast-check';

import { toDateString } from '@/shared/time/format';
import { buildFriend, buildGridRow, buildRound } from '@test/builders';

import {
  getNearestWeekStartDate,
  getWeekDates,
  listWeekStartDates,
  sortGridRows,
} from './gridLayout';

test('places every date of a round in one week that starts on Monday', () => {
  fc.assert(
    fc.property(fc.nat(730), fc.nat(89), (startOffset, endOffset) => {
      const start = addDays(parseISO('2027-01-01'), startOffset);
      const end = addDays(start, endOffset);
      const weeks = listWeekStartDates(
        buildRound({ startDate: toDateString(start), endDate: toDateString(end) }),
      ).map(getWeekDates);
      const roundDates = eachDayOfInterval({ start, end }).map(toDateString);
      expect(weeks.flat().filter((date) => roundDates.includes(date))).toEqual(roundDates);
      expect(weeks.every((dates) => isMonday(parseISO(dates[0] ?? '')))).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-01-01', '2027-01-18'],
  ['2027-01-24', '2027-01-18'],
  ['2027-01-25', '2027-01-25'],
  ['2027-03-01', '2027-02-01'],
])('selects for %s the week of %s', (date, expectedDate) => {
  const round = buildRound({ startDate: '2027-01-19', endDate: '2027-02-01' });
  expect(getNearestWeekStartDate(round, date)).toBe(expectedDate);
});

test('sorts the viewer first and those who left last', () => {
  const rows = [
    buildGridRow({ participantId: 'left', person: buildFriend(), hasLeft: true }),
    buildGridRow({ participantId: 'friend', person: buildFriend() }),
    buildGridRow({ participantId: 'viewer' }),
  ];
  expect(sortGridRows(rows, 'user-1').map((row) => row.participantId)).toEqual([
    'viewer',
    'friend',
    'left',
  ]);
});

import { buildCheckIn, buildCheer, TODAY } from '@test/builders';
import { buildCalendarDay, buildCalendarEntry } from '@test/calendarBuilders';

import { describeDayMarks, getDayMarks } from './dayMarks';

function getMarks(...entries) {
  return getDayMarks(TODAY, [buildCalendarDay({ entries })], {});
}

test('a day shows the seal of its first check-in', () => {
  const checkIn = buildCheckIn({ seal: '☀️', checkedInAt: `${TODAY}T06:00:00Z` });
  expect(getMarks(buildCalendarEntry(), buildCalendarEntry({ checkIn })).seal).toBe('☀️');
});

test('a rejected check-in leaves no seal', () => {
  const checkIn = buildCheckIn({ status: 'rejected' });
  expect(getMarks(buildCalendarEntry({ status: 'missed', checkIn })).seal).toBeNull();
});

test('the description counts only the cheers with words', () => {
  const cheers = [buildCheer(), buildCheer({ text: '' })];
  expect(describeDayMarks(getMarks(buildCalendarEntry({ cheers })))).toBe(
    'Tuesday 19 January, kept, 1 message',
  );
});

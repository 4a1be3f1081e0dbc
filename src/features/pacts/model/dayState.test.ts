import { buildDay, TODAY } from '@test/builders';

import { findCurrentDay } from './dayState';

test.each([
  ['earliest', 'a wake-up at 00:00 in UTC+14', '2027-01-18T07:00:00.000Z'],
  ['latest', 'a wake-up at 23:59 in UTC-12', '2027-01-20T12:14:00.000Z'],
])('finds the %s possible window of a date, %s', (_extreme, _example, instant) => {
  const day = buildDay({ date: TODAY, opensAt: instant, closesAt: instant });
  expect(findCurrentDay([day], new Date(instant))).toBe(day);
});

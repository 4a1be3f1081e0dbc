import {
  buildCheckIn,
  buildDay,
  buildPact,
  buildPactRound,
  buildPerson,
  NOW,
  TODAY,
} from '@test/builders';
import { buildDayOffRequest } from '@test/outcomeBuilders';

import type { Day, Schemas } from '@/shared/api/types';

import { describeDates, listRequestableDates } from './dayOffDates';

function listDates(day: Partial<Day>, openRequests: Schemas['DayOffRequest'][] = []) {
  const pact = buildPact({ round: buildPactRound({ days: [buildDay(day)] }) });
  return listRequestableDates(pact, { openRequests, viewerId: 'user-1', now: new Date(NOW) });
}

test.each(['2027-01-18', TODAY, '2027-01-25'])('offers %s', (date) => {
  expect(listDates({ date })).toEqual([date]);
});

test.each<[string, Partial<Day>]>([
  ['a day before yesterday', { date: '2027-01-17', status: 'missed' }],
  ['a kept day', { status: 'kept', checkIn: buildCheckIn() }],
  ['a rejected check-in', { status: 'missed', checkIn: buildCheckIn({ status: 'rejected' }) }],
  ['an excused day', { status: 'off', offReason: 'excused' }],
])('omits %s', (_name, day) => {
  expect(listDates(day)).toEqual([]);
});

test('omits a date in the viewer’s open request', () => {
  expect(listDates({}, [buildDayOffRequest({ person: buildPerson(), dates: [TODAY] })])).toEqual(
    [],
  );
});

test('offers a date in a friend’s open request', () => {
  expect(listDates({}, [buildDayOffRequest({ dates: [TODAY] })])).toEqual([TODAY]);
});

test.each([
  [[TODAY, '2027-01-20'], 'Tue 19 Jan and Wed 20 Jan'],
  [[TODAY, '2027-01-20', '2027-01-22'], '3 days from Tue 19 Jan'],
])('describes %j', (dates, expected) => {
  expect(describeDates(dates)).toBe(expected);
});

import type { Day } from '@/shared/api/types';
import { buildCheckIn, buildDay, buildGridRow, buildPact, buildTerms, NOW } from '@test/builders';

import { explainDay } from './explainDay';

function explainTestDay(day: Partial<Day>, overrides = {}) {
  const context = {
    pact: buildPact(),
    row: buildGridRow(),
    now: new Date(NOW),
    deviceTimeZone: 'UTC',
  };
  return explainDay({ ...context, day: buildDay(day), ...overrides });
}

test.each<[string, Partial<Day>, string]>([
  [
    'a holiday',
    { status: 'off', offReason: 'holiday', holidayName: 'Seollal' },
    'Seollal is a day off',
  ],
  [
    'an unscheduled day',
    { status: 'off', offReason: 'unscheduled' },
    'isn’t one of the pact’s days',
  ],
  ['a day before joining', { status: 'off', offReason: 'not_member' }, 'Joined after this day'],
  ['an excused day', { status: 'off', offReason: 'excused' }, 'voted'],
  ['a day after the pact ended', { status: 'off', offReason: 'ended' }, 'The pact ended'],
  ['a miss', { status: 'missed', closesLabel: '07:15' }, 'No check-in came before 7:15'],
  ['a closed day that is cached as pending', { date: '2027-01-18' }, 'No check-in came'],
  ['an open day', {}, '12 h left'],
  ['a rest day', { status: 'rest' }, 'never a miss'],
  [
    'a late sync',
    { status: 'kept', checkIn: buildCheckIn({ isSyncedLater: true }) },
    'synced later',
  ],
  [
    'a rejected check-in',
    { status: 'missed', checkIn: buildCheckIn({ status: 'rejected' }) },
    'voted',
  ],
])('explains %s', (_name, day, expectedText) => {
  expect(explainTestDay(day).reasons.join(' ')).toContain(expectedText);
});

test('explains a day after the member left', () => {
  const day = { date: '2027-01-21', status: 'off', offReason: 'not_member' } as const;
  expect(explainTestDay(day, { row: buildGridRow({ hasLeft: true }) }).reasons[0]).toContain(
    'No longer in the pact',
  );
});

test('explains a manual arrival', () => {
  const habit = {
    type: 'ontime',
    time: '12:00',
    placeName: 'Library',
    allowManualArrival: true,
  } as const;
  const pact = buildPact({ terms: buildTerms({ habit }) });
  expect(
    explainTestDay({ status: 'kept', checkIn: buildCheckIn() }, { pact }).reasons[1],
  ).toContain('without location');
});

test('gives the window in the member’s zone and on the viewer’s clock', () => {
  const { facts } = explainTestDay({
    timeZone: 'Asia/Seoul',
    opensAt: '2027-01-18T15:00:00.000Z',
    closesAt: '2027-01-19T14:59:59.999Z',
  });
  expect(facts.map(({ value }) => value)).toEqual([
    '0:00 to 23:59',
    'Seoul time',
    'Mon 15:00 to Tue 14:59',
  ]);
});

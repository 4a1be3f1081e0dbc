import type { Day } from '@/shared/api/types';
import { buildCheckIn, buildDay } from '@test/builders';

import { countDaysRunning, getEntryCaption, isManualArrival } from './describeFeedEntry';

const buildDays = (statuses: Day['status'][]) =>
  statuses.map((status, index) => buildDay({ date: `2027-01-${15 + index}`, status }));

test('counts a run across days off', () => {
  expect(countDaysRunning(buildDays(['kept', 'off', 'off', 'kept', 'kept']), '2027-01-19')).toBe(3);
});

test('restarts a run after a miss', () => {
  expect(countDaysRunning(buildDays(['kept', 'missed', 'kept']), '2027-01-17')).toBe(1);
});

test('counts no run for a date outside the round', () => {
  expect(countDaysRunning(buildDays(['kept', 'kept']), '2027-01-25')).toBe(0);
});

test('marks the time of a member in another zone as the viewer’s', () => {
  const days = [buildDay({ timeZone: 'Asia/Seoul' })];
  expect(getEntryCaption({ type: 'custom' }, buildCheckIn(), days, 'UTC')).toBe('12:00 your time');
});

test('does not label a manual check-in of a pact without a place', () => {
  expect(isManualArrival({ type: 'custom' }, buildCheckIn({ source: 'manual' }))).toBe(false);
});

import { getTimeOfDay } from './getTimeOfDay';

test.each([
  ['00:00', 'night'],
  ['04:59', 'night'],
  ['05:00', 'dawn'],
  ['07:59', 'dawn'],
  ['08:00', 'day'],
  ['17:59', 'day'],
  ['18:00', 'dusk'],
  ['20:59', 'dusk'],
  ['21:00', 'night'],
])('%s local time is %s', (time, expected) => {
  expect(getTimeOfDay(new Date(`2027-01-11T${time}:00`))).toBe(expected);
});

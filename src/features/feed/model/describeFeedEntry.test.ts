import { buildCheckIn, buildPactDetail } from '@test/builders';

import {
  countDaysRunning,
  getEntryCaption,
  getEntryContext,
  isManualArrival,
} from './describeFeedEntry';

test('counts a run across days off', () => {
  expect(countDaysRunning(['kept', 'off', 'off', 'kept', 'kept'], 4)).toBe(3);
});

test('restarts a run after a miss', () => {
  expect(countDaysRunning(['kept', 'missed', 'kept'], 2)).toBe(1);
});

test('counts no run for a date of an earlier round', () => {
  expect(countDaysRunning(['kept', 'kept', 'kept'], -2)).toBe(0);
});

test('marks the time of a member in another zone as the viewer’s', () => {
  const context = getEntryContext(buildPactDetail(), buildCheckIn(), 'Asia/Seoul');
  const caption = getEntryCaption({ type: 'custom' }, buildCheckIn(), context);
  expect(caption).toBe('12:00 your time');
});

test('does not label a manual check-in of a pact without a place', () => {
  expect(isManualArrival({ type: 'custom' }, buildCheckIn({ source: 'manual' }))).toBe(false);
});

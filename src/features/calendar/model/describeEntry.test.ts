import { buildCheckIn, buildPactSummary } from '@test/builders';
import { buildCalendarEntry } from '@test/calendarBuilders';

import { describeEntry } from './describeEntry';

const pact = buildPactSummary({ habit: { type: 'workout', weeklyTarget: 3, targetMinutes: 30 } });

test.each([
  ['Kept at 12:00', {}],
  ['Kept at 12:00 · 45 min', { pact, checkIn: buildCheckIn({ minutes: 45 }) }],
  ['Kept at 12:00 · in a vote', { checkIn: buildCheckIn({ status: 'challenged' }) }],
  ['Kept at 12:00 · you’ve left this pact', { isMember: false }],
  [
    'Didn’t count after a vote',
    { status: 'missed', checkIn: buildCheckIn({ status: 'rejected' }) },
  ],
  ['Missed', { status: 'missed', missCount: 1, checkIn: null }],
  ['Still to do', { status: 'pending', checkIn: null }],
  ['Excused by your friends’ vote', { status: 'off', offReason: 'excused', checkIn: null }],
  [
    'Excused by your friends’ vote',
    { status: 'off', offReason: 'excused', checkIn: buildCheckIn({ status: 'rejected' }) },
  ],
  ['Off for the holiday', { status: 'off', offReason: 'holiday', checkIn: null }],
  ['Rest day · week ended 2 sessions short', { pact, status: 'rest', missCount: 2, checkIn: null }],
])('describes an entry as “%s”', (expectedText, overrides) => {
  expect(describeEntry(buildCalendarEntry(overrides), false)).toBe(expectedText);
});

import { buildCheckIn, TODAY } from '@test/builders';
import { buildCalendarDay, buildCalendarEntry } from '@test/calendarBuilders';

import { applyCheckInToDays, applyUndoToDays, getDaySeal } from './calendarDays';

const MISSED_ENTRY = buildCalendarEntry({ status: 'missed', missCount: 1, checkIn: null });

function applyToEntries(entries) {
  return applyCheckInToDays([buildCalendarDay({ outcome: 'missed', entries })], buildCheckIn())[0];
}

test('a late check-in turns a missed day into a kept one', () => {
  expect(applyToEntries([MISSED_ENTRY]).outcome).toBe('kept');
});

test('a check-in beside another pact’s miss gives a partial day', () => {
  const otherEntry = { ...MISSED_ENTRY, roundId: 'round-2' };
  expect(applyToEntries([MISSED_ENTRY, otherEntry]).outcome).toBe('partial');
});

test('a check-in does not replace a rejected one', () => {
  const entry = { ...MISSED_ENTRY, checkIn: buildCheckIn({ status: 'rejected' }) };
  expect(applyToEntries([entry]).outcome).toBe('missed');
});

test('a day shows the seal of its first check-in', () => {
  const entries = [
    buildCalendarEntry(),
    buildCalendarEntry({
      checkIn: buildCheckIn({ seal: '☀️', checkedInAt: `${TODAY}T06:00:00Z` }),
    }),
  ];
  expect(getDaySeal(buildCalendarDay({ entries }))).toBe('☀️');
});

test('a rejected check-in leaves no seal', () => {
  const entries = [{ ...MISSED_ENTRY, checkIn: buildCheckIn({ status: 'rejected' }) }];
  expect(getDaySeal(buildCalendarDay({ entries }))).toBeNull();
});

test('an undo reopens its day on the calendar', () => {
  const [day] = applyUndoToDays([buildCalendarDay()], buildCheckIn());
  expect(day).toMatchObject({ outcome: 'pending', entries: [{ checkIn: null }] });
});

test('an undo leaves the day kept by another pact', () => {
  const otherEntry = buildCalendarEntry({ checkIn: buildCheckIn({ id: 'other' }) });
  const days = [buildCalendarDay({ entries: [buildCalendarEntry(), otherEntry] })];
  expect(applyUndoToDays(days, buildCheckIn())[0].outcome).toBe('kept');
});

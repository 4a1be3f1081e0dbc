import { buildCheckIn, buildCheer } from '@test/builders';
import { buildCalendarDay, buildCalendarEntry } from '@test/calendarBuilders';

import { applyCheckInToDays, applyCheerToDays, applyUndoToDays } from './patchDays';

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

test('an undo reopens its day on the calendar', () => {
  const [day] = applyUndoToDays([buildCalendarDay()], buildCheckIn());
  expect(day).toMatchObject({ outcome: 'pending', entries: [{ checkIn: null }] });
});

test('an undo leaves the day kept by another pact', () => {
  const otherEntry = buildCalendarEntry({ checkIn: buildCheckIn({ id: 'other' }) });
  const days = [buildCalendarDay({ entries: [buildCalendarEntry(), otherEntry] })];
  expect(applyUndoToDays(days, buildCheckIn())[0].outcome).toBe('kept');
});

test('a cheer joins the entry of its round', () => {
  const entries = [buildCalendarEntry(), buildCalendarEntry({ roundId: 'round-2' })];
  const [day] = applyCheerToDays([buildCalendarDay({ entries })], buildCheer());
  expect(day.entries.map(({ cheers }) => cheers.length)).toEqual([1, 0]);
});

test('a cheer that the entry already has is not repeated', () => {
  const days = [buildCalendarDay({ entries: [buildCalendarEntry({ cheers: [buildCheer()] })] })];
  expect(applyCheerToDays(days, buildCheer())).toEqual(days);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, getLocalDate, HOUR_MS } from '../../src/domain/dates.js';
import { createDayWindow, getRoundEnd, getRoundStartDate } from '../../src/domain/schedule.js';
import {
  dailyHabitArbitrary,
  dateArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from './arbitraries.js';

const dayArbitraries = [dailyHabitArbitrary, dateArbitrary, timeZoneArbitrary] as const;

/** An oracle that does not use Temporal. */
const formatDate = (instant: Date, timeZone: string) =>
  instant.toLocaleDateString('sv-SE', { timeZone });

test('an all-day window covers exactly its local date', () => {
  const property = fc.property(dateArbitrary, timeZoneArbitrary, (date, timeZone) => {
    const { opensAt, closesAt } = createDayWindow({ type: 'custom' }, date, timeZone);
    const times = [+opensAt - 1, +opensAt, +closesAt, +closesAt + 1];
    const dates = times.map((time) => formatDate(new Date(time), timeZone));
    expect(dates).toEqual([addDays(date, -1), date, date, addDays(date, 1)]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a window opens before it closes, and closes before the next one opens', () => {
  const property = fc.property(...dayArbitraries, (habit, date, timeZone) => {
    const { opensAt, closesAt } = createDayWindow(habit, date, timeZone);
    const next = createDayWindow(habit, addDays(date, 1), timeZone);
    expect(+opensAt).toBeLessThan(+closesAt);
    expect(+closesAt).toBeLessThan(+next.opensAt);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a round ends after its last date and its last window', () => {
  const property = fc.property(...dayArbitraries, (habit, date, timeZone) => {
    const lastDay = createDayWindow(habit, date, timeZone);
    const endsAt = getRoundEnd([lastDay]);
    expect(+endsAt).toBeGreaterThan(+lastDay.closesAt);
    expect(formatDate(endsAt, timeZone)).toBe(addDays(date, 1));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a round starts on the first date that leaves every member an hour', () => {
  const instantArbitrary = fc.date({
    min: new Date('2027'),
    max: new Date('2029'),
    noInvalidDate: true,
  });
  const arbitraries = [
    dailyHabitArbitrary,
    timeZoneArbitrary,
    timeZoneArbitrary,
    instantArbitrary,
  ] as const;
  const property = fc.property(...arbitraries, (habit, ownerZone, friendZone, now) => {
    const zones = [ownerZone, friendZone];
    const today = getLocalDate(now, ownerZone);
    const hasNotice = (date: string) =>
      zones.every((zone) => +createDayWindow(habit, date, zone).closesAt - +now >= HOUR_MS);
    const expected = [0, 1, 2, 3].map((dayCount) => addDays(today, dayCount)).find(hasNotice);
    expect(getRoundStartDate(habit, zones, today, now)).toBe(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a repeated local time takes the later instant', () => {
  const day = createDayWindow({ type: 'wake', time: '01:30' }, '2027-11-07', 'America/New_York');
  expect(day.closesAt).toEqual(new Date('2027-11-07T01:45:00-05:00'));
});

test('a window that crosses midnight belongs to the date of its set time', () => {
  expect(createDayWindow({ type: 'wake', time: '01:00' }, '2027-01-11', 'UTC')).toMatchObject({
    opensAt: new Date('2027-01-10T22:00:00Z'),
    closesAt: new Date('2027-01-11T01:15:00Z'),
  });
});

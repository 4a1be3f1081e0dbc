import fc from 'fast-check';

import { setSuiteTimeZone } from '@test/timeZone';

import { shiftDate } from './calendarDates';
import { formatWeekRange, getLatestReviewWeek, getReviewTime } from './reviewSchedule';

const OPTIONS = { seed: 20270119, numRuns: 200 };
const instants = fc
  .integer({ min: Date.UTC(2026, 0) / 60_000, max: Date.UTC(2029, 0) / 60_000 })
  .map((minutes) => new Date(minutes * 60_000));

describe.each([
  ['America/New_York', '2027-01-18', '2027-01-24T19:00-05:00'],
  ['America/New_York', '2027-03-08', '2027-03-14T19:00-04:00'],
  ['America/New_York', '2027-11-01', '2027-11-07T19:00-05:00'],
  ['America/Santiago', '2027-08-30', '2027-09-05T19:00-03:00'],
  ['Australia/Lord_Howe', '2027-09-27', '2027-10-03T19:00+11:00'],
  ['Asia/Seoul', '2026-12-28', '2027-01-03T19:00+09:00'],
])('in %s, the week of %s', (timeZone, weekStart, reviewTime) => {
  setSuiteTimeZone(timeZone);

  test('is not available just before 19:00 on Sunday', () => {
    const now = new Date(Date.parse(reviewTime) - 1);
    expect(getLatestReviewWeek(now)).toBe(shiftDate(weekStart, -7));
  });

  test('is available at 19:00 on Sunday', () => {
    expect(getLatestReviewWeek(new Date(reviewTime))).toBe(weekStart);
  });
});

describe.each(['America/New_York', 'America/Santiago', 'Australia/Lord_Howe'])(
  'in %s',
  (timeZone) => {
    setSuiteTimeZone(timeZone);
    const formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'long',
      hour: 'numeric',
      minute: 'numeric',
    });

    test('the latest review has arrived and the next one has not', () => {
      const property = fc.property(instants, (now) => {
        const weekStart = getLatestReviewWeek(now);
        expect(getReviewTime(weekStart).getTime()).toBeLessThanOrEqual(now.getTime());
        expect(getReviewTime(shiftDate(weekStart, 7)).getTime()).toBeGreaterThan(now.getTime());
      });
      fc.assert(property, OPTIONS);
    });

    test('every review arrives on Sunday at 19:00', () => {
      const property = fc.property(instants, (now) => {
        expect(formatter.format(getReviewTime(getLatestReviewWeek(now)))).toBe('Sunday 19:00');
      });
      fc.assert(property, OPTIONS);
    });
  },
);

test.each([
  ['2027-01-11', '11–17 January'],
  ['2026-12-28', '28 Dec – 3 Jan'],
])('formats the week of %s', (weekStart, expectedText) => {
  expect(formatWeekRange(weekStart)).toBe(expectedText);
});

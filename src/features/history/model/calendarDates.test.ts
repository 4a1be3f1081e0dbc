import fc from 'fast-check';

import { LIMITS } from '@/shared/api/limits.gen';
import { setSuiteTimeZone } from '@test/timeZone';

import { buildMonthGrid, getMonthGridRange, isCalendarDate, shiftMonth } from './calendarDates';

const DAY_MS = 24 * 60 * 60 * 1000;

const months = fc
  .nat(12 * 20)
  .map((index) => new Date(Date.UTC(2016, index)).toISOString().slice(0, 7));

function assertForEachMonth(assertMonth) {
  fc.assert(fc.property(months, assertMonth), { seed: 20270119, numRuns: 80 });
}

// In Santiago the clocks change at midnight, so some dates have no 00:00.
describe.each(['UTC', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Auckland'])(
  'in %s',
  (timeZone) => {
    setSuiteTimeZone(timeZone);

    test('the grid has each date of the month once, in order', () => {
      assertForEachMonth((month) => {
        const expectedDates = Array.from({ length: 31 }, (_, index) =>
          new Date(Date.parse(month) + index * DAY_MS).toISOString().slice(0, 10),
        ).filter((date) => date.startsWith(month));
        expect(buildMonthGrid(month).flat().filter(Boolean)).toEqual(expectedDates);
      });
    });

    test('each date is in the column of its weekday, from Monday', () => {
      assertForEachMonth((month) => {
        const cells = buildMonthGrid(month).flat();
        const misplacedDates = cells.filter(
          (date, index) => date && new Date(date).getUTCDay() !== (index + 1) % 7,
        );
        expect(misplacedDates).toEqual([]);
      });
    });

    test('the requested range spans the grid and is within the API’s limit', () => {
      assertForEachMonth((month) => {
        const { from, to } = getMonthGridRange(month);
        const dayCount = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
        expect(dayCount).toBe(buildMonthGrid(month).flat().length);
        expect(dayCount).toBeLessThanOrEqual(LIMITS.calendarDays);
      });
    });
  },
);

test('February 2027 fills exactly four weeks', () => {
  expect(buildMonthGrid('2027-02')).toHaveLength(4);
});

test('shifts a month across the new year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test.each(['', 'today', '2027-02-30', '2027-1-5', '0001-01-01'])(
  'rejects the date “%s”',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

import { expect, test } from 'vitest';
import { listHolidays } from '../../src/domain/holidays.js';

const listHolidayDates = (region: string | null, startDate: string, endDate: string) =>
  listHolidays(region, { startDate, endDate }).map((holiday) => holiday.date);

test('in the US, 18 January is a holiday and 14 February is not', () => {
  expect(listHolidayDates('US', '2027-01-11', '2027-02-14')).toEqual(['2027-01-18']);
});

test('a holiday of several days covers each date', () => {
  const dates = listHolidayDates('KR', '2027-09-01', '2027-09-30');
  expect(dates).toEqual(['2027-09-14', '2027-09-15', '2027-09-16']);
});

test('a range can span two years', () => {
  const dates = listHolidayDates('FR', '2027-12-20', '2028-01-05');
  expect(dates).toEqual(['2027-12-25', '2028-01-01']);
});

test('without a region there are no holidays', () => {
  expect(listHolidayDates(null, '2027-01-01', '2027-12-31')).toEqual([]);
});

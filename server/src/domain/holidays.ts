import Holidays from 'date-holidays';
import {
  createDateRange,
  DAY_MS,
  isInRange,
  listDates,
  type DateRange,
  type LocalDate,
} from './dates.js';

export interface Holiday {
  date: LocalDate;
  name: string;
}

export const HOLIDAY_REGIONS = Object.entries(new Holidays().getCountries('en'))
  .map(([code, name]) => ({ code, name }))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));

export function isHolidayRegion(code: string): boolean {
  return HOLIDAY_REGIONS.some((region) => region.code === code);
}

function computeYearHolidays(region: string, year: number): Holiday[] {
  return new Holidays(region)
    .getHolidays(year, 'en')
    .filter((holiday) => holiday.type === 'public')
    .flatMap(({ date, start, end, name }) => {
      // One entry can span several dates (Korean New Year) or only an evening, which rounds to none.
      const dayCount = Math.round((end.getTime() - start.getTime()) / DAY_MS);
      const dates = listDates(createDateRange(date.slice(0, 10), dayCount));
      return dates.map((holidayDate) => ({ date: holidayDate, name }));
    });
}

// date-holidays takes 1 to 5 ms a call.
const yearCache = new Map<string, Holiday[]>();

function getYearHolidays(region: string, year: number): Holiday[] {
  const key = `${region}:${year}`;
  const holidays = yearCache.get(key) ?? computeYearHolidays(region, year);
  yearCache.set(key, holidays);
  return holidays;
}

/** The public holidays of `region` within `range`, one per date, in date order. */
export function listHolidays(region: string | null, range: DateRange): Holiday[] {
  if (region === null) return [];
  const holidaysByDate = new Map<LocalDate, Holiday>();
  const lastYear = Number(range.endDate.slice(0, 4));
  // A holiday of the previous year can extend into the range.
  for (let year = Number(range.startDate.slice(0, 4)) - 1; year <= lastYear; year++) {
    for (const holiday of getYearHolidays(region, year)) {
      if (isInRange(holiday.date, range)) holidaysByDate.set(holiday.date, holiday);
    }
  }
  return [...holidaysByDate.values()].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
}

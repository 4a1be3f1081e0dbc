// Dates are `YYYY-MM-DD` strings and months are `YYYY-MM` strings. Weeks run from Monday to Sunday.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { toDateString } from '@/shared/time/format';

export const DAYS_PER_WEEK = 7;

/** The API accepts no earlier year. */
export const MIN_YEAR = 1970;

/** Validates a route parameter. */
export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text)) && getYear(text) > MIN_YEAR;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getMonthStart(month: string): string {
  return `${month}-01`;
}

export function shiftDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseISO(date), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(toDateString(addMonths(parseISO(month), monthCount)));
}

export function getWeekStart(date: string): string {
  return toDateString(startOfISOWeek(parseISO(date)));
}

export function getWeekEnd(date: string): string {
  return shiftDate(getWeekStart(date), DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(weekStart, index));
}

/** The first and last dates of the whole weeks that overlap `month`. */
export function getMonthGridRange(month: string): { from: string; to: string } {
  return {
    from: getWeekStart(getMonthStart(month)),
    to: getWeekEnd(toDateString(endOfMonth(parseISO(month)))),
  };
}

/** The weeks of `month`, with null for each date of a neighbouring month. */
export function buildMonthGrid(month: string): (string | null)[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map((monday) =>
    listWeekDates(toDateString(monday)).map((date) => (getMonth(date) === month ? date : null)),
  );
}

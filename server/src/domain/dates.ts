import { Temporal } from 'temporal-polyfill';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date as `YYYY-MM-DD`. Such strings compare chronologically. */
export type LocalDate = string;
/** A calendar month as `YYYY-MM`. */
type Month = string;

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function getUtcDate(instant: Date): LocalDate {
  return instant.toISOString().slice(0, 10);
}

// Date parses `YYYY-MM-DD` as midnight UTC, so calendar arithmetic is independent of the host zone.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(addMilliseconds(new Date(date), dayCount * DAY_MS));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getLaterDate(date: LocalDate, otherDate: LocalDate | null): LocalDate {
  return otherDate !== null && otherDate > date ? otherDate : date;
}

export interface DateRange {
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
}

export function createDateRange(startDate: LocalDate, dayCount: number): DateRange {
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getMonthRange(month: Month): DateRange {
  return createDateRange(`${month}-01`, Temporal.PlainYearMonth.from(month).daysInMonth);
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function listMonths(year: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

function toZonedDateTime(instant: Date, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(timeZone);
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Most requests call this, and the Temporal polyfill takes 10 times as long as a cached format. */
export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  // Zone names ignore case, so this bounds the cache by the number of zones.
  const key = timeZone.toLowerCase();
  // Swedish writes dates as YYYY-MM-DD.
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat('sv', { timeZone });
  dateFormats.set(key, format);
  return format.format(instant);
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  return toZonedDateTime(instant, timeZone).toPlainTime().toString({ smallestUnit: 'minute' });
}

/** A skipped local time moves forward by the gap; a repeated one takes the later instant. */
export function getInstant(date: LocalDate, time: LocalTime, timeZone: string): Date {
  const dateTime = Temporal.PlainDateTime.from(`${date}T${time}`);
  return new Date(
    dateTime.toZonedDateTime(timeZone, { disambiguation: 'later' }).epochMilliseconds,
  );
}

export function getStartOfDate(date: LocalDate, timeZone: string): Date {
  return new Date(Temporal.PlainDate.from(date).toZonedDateTime(timeZone).epochMilliseconds);
}

/** The last millisecond of `date`. */
export function getEndOfDate(date: LocalDate, timeZone: string): Date {
  return addMilliseconds(getStartOfDate(addDays(date, 1), timeZone), -1);
}

export function isTimeZone(name: string): boolean {
  // Temporal also accepts UTC offsets and whole date-times, which are not IANA names.
  if (!/^[a-z][\w+/-]{0,63}$/i.test(name)) return false;
  try {
    toZonedDateTime(new Date(0), name);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

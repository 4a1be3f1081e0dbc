import { addMilliseconds, DAY_MS, getUtcDate, type LocalDate } from './dates.js';

/** A date's windows open and close within this many days of the same UTC date, in every zone. */
const MAX_WINDOW_OFFSET_DAYS = 2;

/** The dates between these two can have an open window. */
export interface DateBounds {
  /** Every window up to this date has closed. */
  closedDate: LocalDate;
  /** No window from this date on has opened. */
  unopenedDate: LocalDate;
}

export function getDateBounds(now: Date): DateBounds {
  const offset = MAX_WINDOW_OFFSET_DAYS * DAY_MS;
  return {
    closedDate: getUtcDate(addMilliseconds(now, -offset)),
    unopenedDate: getUtcDate(addMilliseconds(now, offset)),
  };
}

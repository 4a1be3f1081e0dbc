import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { t } from '../i18n/i18n';

/** The API's `YYYY-MM-DD` form of the device's local date. */
export function toDateString(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/** "6:52", in the device's time zone. */
export function formatTime(instant: string | Date): string {
  return format(instant, 'H:mm');
}

/** "7:00", from the API's `HH:mm`. */
export function formatClockTime(clockTime: string): string {
  return clockTime.replace(/^0/, '');
}

/** Formats a `YYYY-MM-DD` date with a date-fns pattern. The default gives "Tue 19 Jan". */
export function formatDate(date: string, pattern: string = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}

export function formatWeekday(date: string): string {
  return formatDate(date, 'EEEE');
}

/** "Today", "Tomorrow", "Yesterday" or "Tue 19 Jan". */
export function formatRelativeDate(date: string, now: Date): string {
  const dayOffset = differenceInCalendarDays(parseISO(date), now);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === 1) return t('common.tomorrow');
  if (dayOffset === -1) return t('common.yesterday');
  return formatDate(date);
}

/** "23 min", "1 h 5 min" or "9 h" until `instant`, rounded up to the minute. */
export function formatTimeUntil(instant: string, now: Date): string {
  const totalMinutes = Math.max(1, Math.ceil((Date.parse(instant) - now.getTime()) / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.minutes', { minutes });
  if (hours >= 3 || minutes === 0) return t('common.hours', { hours });
  return t('common.hoursAndMinutes', { hours, minutes });
}

/** "New York", from `America/New_York`. */
export function formatTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

import { t } from '@/shared/i18n/i18n';
import { formatDate, toDateString } from '@/shared/time/format';

import { DAYS_PER_WEEK, getMonth, getWeekEnd, getWeekStart, shiftDate } from './calendarDates';

const REVIEW_HOUR = 19;

/** Sunday at 19:00 in the device's time zone. */
export function getReviewTime(weekStart: string): Date {
  return setHours(parseISO(getWeekEnd(weekStart)), REVIEW_HOUR);
}

export function isReviewAvailable(weekStart: string, now: Date): boolean {
  return getReviewTime(weekStart) <= now;
}

/** The Monday of the most recent week whose review is available. */
export function getLatestReviewWeek(now: Date): string {
  const weekStart = getWeekStart(toDateString(now));
  return isReviewAvailable(weekStart, now) ? weekStart : shiftDate(weekStart, -DAYS_PER_WEEK);
}

/** "11–17 January", or "28 Dec – 3 Jan" across two months. */
export function formatWeekRange(weekStart: string): string {
  const weekEnd = getWeekEnd(weekStart);
  if (getMonth(weekStart) === getMonth(weekEnd)) {
    return t('weekReview.range', {
      start: formatDate(weekStart, 'd'),
      end: formatDate(weekEnd, 'd MMMM'),
    });
  }
  return t('weekReview.longRange', {
    start: formatDate(weekStart, 'd MMM'),
    end: formatDate(weekEnd, 'd MMM'),
  });
}

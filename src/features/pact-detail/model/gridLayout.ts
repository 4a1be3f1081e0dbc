import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { parseISO } from 'date-fns/parseISO';

import { getWeekStartDate, type GridRow } from '@/features/pacts/model/gridRows';
import type { Round } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate, toDateString } from '@/shared/time/format';

export const COLLAPSED_ROW_COUNT = 6;

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

export function getWeekDates(weekStartDate: string): string[] {
  return WEEKDAY_OFFSETS.map((offset) => toDateString(addDays(parseISO(weekStartDate), offset)));
}

/** The Monday of each calendar week that the round touches. */
export function listWeekStartDates({ startDate, endDate }: Round): string[] {
  const interval = { start: parseISO(startDate), end: parseISO(endDate) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map((monday) => toDateString(monday));
}

/** The Monday of the round's week that holds `date`, or of its nearest week. */
export function getNearestWeekStartDate({ startDate, endDate }: Round, date: string): string {
  if (date < startDate) return getWeekStartDate(startDate);
  return getWeekStartDate(date > endDate ? endDate : date);
}

/** "11 Jan – 17 Jan", from the first and the last of `dates`. */
export function describeDateRange(dates: readonly string[]): string {
  const labels = dates.map((date) => formatDate(date, 'd MMM'));
  return t('pactDetail.dateRange', { start: labels[0], end: labels.at(-1) });
}

/** The viewer first and those who left last. The server's order is kept otherwise. */
export function sortGridRows(rows: readonly GridRow[], viewerId: string | null): GridRow[] {
  function getSortKey({ person, hasLeft }: GridRow): number {
    if (!person || hasLeft) return 2;
    return person.id === viewerId ? 0 : 1;
  }
  return [...rows].sort((rowA, rowB) => getSortKey(rowA) - getSortKey(rowB));
}

import { addDays, eachWeekOfInterval, parseISO } from 'date-fns';

import type { Round, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate, toDateString } from '@/shared/time/format';

type GridRow = Schemas['GridRow'];

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** The dates, Monday to Sunday, of each calendar week that the round touches. */
export function getRoundWeeks({ startDate, endDate }: Round): string[][] {
  const interval = { start: parseISO(startDate), end: parseISO(endDate) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map((monday) =>
    WEEKDAY_OFFSETS.map((offset) => toDateString(addDays(monday, offset))),
  );
}

/** The index of the week that holds `date`, or of the nearest week. */
export function findWeekIndex(weeks: readonly string[][], date: string): number {
  const index = weeks.findIndex((dates) => dates.some((weekDate) => weekDate >= date));
  return index < 0 ? weeks.length - 1 : index;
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

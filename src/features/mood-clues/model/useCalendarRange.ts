import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDay } from '@/features/history/api/historyApi';
import { getMonth } from '@/features/history/model/calendarDates';
import { getMonthQuery } from '@/features/history/model/historyQueries';
import { toDateString } from '@/shared/time/format';

type CalendarRange = {
  /** Undefined until every month has loaded. A date near a month's end can occur twice. */
  data: CalendarDay[] | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

function combineMonths(queries: UseQueryResult<CalendarDay[]>[]): CalendarRange {
  const isComplete = queries.every(({ data }) => data !== undefined);
  return {
    data: isComplete ? queries.flatMap(({ data }) => data ?? []) : undefined,
    error: queries.find(({ error }) => error !== null)?.error ?? null,
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** Reads whole months through the calendar's cache, so a request reveals no date of a mood. */
export function useCalendarRange(from: string, to: string): CalendarRange {
  const months = eachMonthOfInterval({ start: parseISO(from), end: parseISO(to) });
  return useQueries({
    queries: months.map((start) => getMonthQuery(getMonth(toDateString(start)))),
    combine: combineMonths,
  });
}

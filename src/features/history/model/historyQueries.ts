import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useQueueOverlay } from '@/features/check-ins/model/useQueuedViews';
import { queryClient } from '@/shared/api/queryClient';
import { refreshQueries } from '@/shared/api/refreshQueries';
import type { CheckIn, UndoneCheckIn } from '@/shared/api/types';

import {
  fetchCalendarDays,
  fetchYearSummary,
  type CalendarDay,
  type YearSummary,
} from '../api/historyApi';
import { getMonth, getMonthGridRange, getWeekEnd } from './calendarDates';
import { applyCheckInToDays, applyUndoToDays } from './calendarDays';

const HISTORY_KEY = ['history'];
const MONTHS_KEY = [...HISTORY_KEY, 'month'];
const YEARS_KEY = [...HISTORY_KEY, 'year'];
/** Under the history's key, so that whatever changes the calendar also refreshes the reports. */
export const REPORTS_KEY = [...HISTORY_KEY, 'report'];
const DAYS_OVERLAY = { applyUndo: applyUndoToDays, applyCheckIn: applyCheckInToDays };

/** Covers whole weeks, so that a cached month also serves the reviews of its weeks offline. */
export function getMonthQuery(month: string): UseQueryOptions<CalendarDay[]> {
  const { from, to } = getMonthGridRange(month);
  return { queryKey: [...MONTHS_KEY, month], queryFn: () => fetchCalendarDays(from, to) };
}

/** The days of the whole weeks that overlap `month`, with the unsent changes applied. */
export function useMonthDays(month: string): UseQueryResult<CalendarDay[]> {
  return useQuery({ ...getMonthQuery(month), select: useQueueOverlay(DAYS_OVERLAY) });
}

/** The days of a month that contains the whole week. */
export function useDaysAroundWeek(weekStart: string): UseQueryResult<CalendarDay[]> {
  return useMonthDays(getMonth(getWeekEnd(weekStart)));
}

export function useYearSummary(year: number): UseQueryResult<YearSummary> {
  return useQuery({
    queryKey: [...YEARS_KEY, year],
    queryFn: () => fetchYearSummary(year),
  });
}

export function invalidateHistory(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
}

export function refreshHistory(): void {
  refreshQueries(HISTORY_KEY);
}

/** Writes the viewer's check-in into the cached months, and then refetches the server's scoring. */
export function cacheOwnCheckIn(checkIn: CheckIn): void {
  queryClient.setQueriesData<CalendarDay[]>(
    { queryKey: MONTHS_KEY },
    (days) => days && applyCheckInToDays(days, checkIn),
  );
  void invalidateHistory();
}

/** `pact:update` follows an undo and refetches the server's scoring. */
export function evictCheckIn(undone: UndoneCheckIn): void {
  queryClient.setQueriesData<CalendarDay[]>(
    { queryKey: MONTHS_KEY },
    (days) => days && applyUndoToDays(days, undone),
  );
}

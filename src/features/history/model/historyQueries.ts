import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useQueueOverlay } from '@/features/check-ins/model/useQueuedViews';

import {
  fetchCalendarDays,
  fetchYearSummary,
  type CalendarDay,
  type YearSummary,
} from '../api/historyApi';
import { getMonth, getMonthGridRange, getWeekEnd } from './calendarDates';
import { applyCheckInToDays, applyUndoToDays } from './patchDays';

export const HISTORY_KEY = ['history'];
export const MONTHS_KEY = [...HISTORY_KEY, 'month'];
export const YEARS_KEY = [...HISTORY_KEY, 'year'];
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

export function useYearSummary(year: number, isEnabled: boolean): UseQueryResult<YearSummary> {
  return useQuery({
    queryKey: [...YEARS_KEY, year],
    queryFn: () => fetchYearSummary(year),
    enabled: isEnabled,
  });
}

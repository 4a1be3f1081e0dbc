import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsPro } from '@/features/billing/model/useIsPro';
import { REPORTS_KEY } from '@/features/history/model/historyQueries';
import { hasErrorCode } from '@/shared/api/ApiError';

import {
  fetchMonthReport,
  fetchYearReport,
  type MonthReport,
  type YearReport,
} from '../api/insightsApi';

export function useMonthReport(month: string): UseQueryResult<MonthReport> {
  return useQuery({
    queryKey: [...REPORTS_KEY, 'month', month],
    queryFn: () => fetchMonthReport(month),
    enabled: useIsPro(),
  });
}

export function useYearReport(year: number): UseQueryResult<YearReport> {
  return useQuery({
    queryKey: [...REPORTS_KEY, 'year', year],
    queryFn: () => fetchYearReport(year),
    enabled: useIsPro(),
  });
}

/** The server can learn of a lapse before the cached user does. */
export function isProRefusal(error: Error | null): boolean {
  return hasErrorCode(error, 'pro_required_reports');
}

import { patchQuery } from '@/shared/api/patchQuery';
import { queryClient } from '@/shared/api/queryClient';
import { refreshQueries } from '@/shared/api/refreshQueries';

import type { CalendarDay } from '../api/historyApi';
import { HISTORY_KEY, MONTHS_KEY, REPORTS_KEY, YEARS_KEY } from './historyQueries';

export function invalidateHistory(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
}

export function refreshHistory(): void {
  refreshQueries(HISTORY_KEY);
}

/** Patches the cached months without a request. They are refetched when the calendar next shows. */
export function patchCachedMonths(patchDays: (days: CalendarDay[]) => CalendarDay[]): void {
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: MONTHS_KEY })) {
    patchQuery(queryKey, patchDays);
  }
  void queryClient.invalidateQueries({ queryKey: MONTHS_KEY, refetchType: 'none' });
  refreshQueries(YEARS_KEY);
  refreshQueries(REPORTS_KEY);
}

export function refetchStaleMonths(): void {
  void queryClient.refetchQueries(
    { queryKey: MONTHS_KEY, type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

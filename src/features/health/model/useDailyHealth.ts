import { readDailyHealth, type DailyHealth } from './dailyHealth';
import { useHealthQuery, type HealthQuery } from './useHealthQuery';

/** Steps and sleep by local date, from `from` to `to`, both `YYYY-MM-DD` and inclusive. */
export function useDailyHealth(from: string, to: string): HealthQuery<Record<string, DailyHealth>> {
  return useHealthQuery(['daily', from, to], (health) => readDailyHealth(health, from, to));
}

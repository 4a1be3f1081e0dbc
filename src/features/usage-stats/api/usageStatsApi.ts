import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

type ScreenViews = Schemas['UsageStatsRequest']['screenViews'];

export function sendScreenViews(screenViews: ScreenViews): Promise<void> {
  return callApi('post', '/usage-stats', { body: { screenViews } });
}

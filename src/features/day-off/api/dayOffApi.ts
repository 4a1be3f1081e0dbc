import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function createDayOffRequest(
  body: Schemas['CreateDayOffRequest'],
): Promise<Schemas['DayOffRequest']> {
  return callApi('post', '/day-off-requests', { body });
}

import { callApi } from '@/shared/api/callApi';
import type { CheckIn, Schemas } from '@/shared/api/types';

export function createCheckIn(body: Schemas['CheckInRequest']): Promise<CheckIn> {
  return callApi('post', '/checkins', { body });
}

export function deleteCheckIn(checkInId: string, undoneAt: string): Promise<void> {
  return callApi('delete', '/checkins/{checkInId}', { path: { checkInId }, query: { undoneAt } });
}

import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function fetchRecap(roundId: string): Promise<Schemas['Recap']> {
  return callApi('get', '/rounds/{roundId}/recap', { path: { roundId } });
}

export function startNextRound(roundId: string): Promise<Schemas['Round']> {
  return callApi('post', '/rounds/{roundId}/next', { path: { roundId } });
}

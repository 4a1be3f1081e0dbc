import { callApi } from '@/shared/api/callApi';
import type { Round, Schemas } from '@/shared/api/types';

export type RequestAnswer = 'approve' | 'deny';

export function answerJoinRequest(
  pactId: string,
  userId: string,
  answer: RequestAnswer,
): Promise<void> {
  return callApi('post', `/pacts/{pactId}/requests/{userId}/${answer}`, {
    path: { pactId, userId },
  });
}

export function fetchGridWeek(roundId: string, startDate: string): Promise<Schemas['GridWeek']> {
  return callApi('get', '/rounds/{roundId}/grid', { path: { roundId }, query: { startDate } });
}

export function fetchRoundPreview(
  pactId: string,
  roundDays: number,
): Promise<Schemas['RoundPreview']> {
  return callApi('get', '/pacts/{pactId}/round-preview', {
    path: { pactId },
    query: { roundDays },
  });
}

export function startRound(pactId: string, body: Schemas['StartRoundRequest']): Promise<Round> {
  return callApi('post', '/pacts/{pactId}/rounds', { path: { pactId }, body });
}

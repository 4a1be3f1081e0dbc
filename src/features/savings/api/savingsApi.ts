import { callApi } from '@/shared/api/callApi';

/** How many days `userId` kept in a round. It is 0 for a round before they joined. */
export async function fetchKeptCount(roundId: string, userId: string | null): Promise<number> {
  const { standings } = await callApi('get', '/rounds/{roundId}/recap', { path: { roundId } });
  return standings.find(({ person }) => person?.id === userId)?.keptCount ?? 0;
}

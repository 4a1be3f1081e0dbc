import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function fetchFeedPage(pactId: string, cursor: string | null): Promise<Schemas['FeedPage']> {
  return callApi('get', '/pacts/{pactId}/feed', {
    path: { pactId },
    query: { cursor: cursor ?? undefined },
  });
}

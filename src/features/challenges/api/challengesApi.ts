import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function createChallenge(body: Schemas['ChallengeRequest']): Promise<Schemas['Challenge']> {
  return callApi('post', '/challenges', { body });
}

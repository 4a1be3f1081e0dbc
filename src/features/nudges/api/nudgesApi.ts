import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function createNudge(body: Schemas['NudgeRequest']): Promise<Schemas['Nudge']> {
  return callApi('post', '/nudges', { body });
}

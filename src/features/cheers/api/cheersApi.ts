import { callApi } from '@/shared/api/callApi';
import type { Cheer } from '@/shared/api/types';

export function createCheer({
  id,
  roundId,
  targetUserId,
  date,
  seal,
  text,
}: Cheer): Promise<Cheer> {
  return callApi('post', '/cheers', { body: { id, roundId, targetUserId, date, seal, text } });
}

import type { Cheer } from '@/shared/api/types';

import type { CheerTarget } from './cheerTarget';

export type CheerDraft = {
  seal: string;
  text: string;
  /** Sending the same content again reuses its id, in case only the response was lost. */
  failedCheer?: Pick<Cheer, 'id' | 'seal' | 'text'>;
};

export function getCheerDraftKey({
  roundId,
  date,
  targetUserId,
}: Pick<CheerTarget, 'roundId' | 'date' | 'targetUserId'>): string {
  return ['cheer', roundId, date, targetUserId].join('/');
}

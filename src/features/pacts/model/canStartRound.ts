import { LIMITS } from '@/shared/api/limits.gen';
import type { Pact } from '@/shared/api/types';

import { getPactPresentation } from './getPactPresentation';

export function canStartRound(pact: Pact, now: Date): boolean {
  const { action, secondaryAction } = getPactPresentation(pact, now);
  return [action, secondaryAction].includes('startRound') && pact.memberCount >= LIMITS.minMembers;
}

import type { Pact } from '@/shared/api/types';

/** True for a member of a pact that has started and not ended. */
export function canAskForHelp({ state, membership }: Pact): boolean {
  return state === 'active' && membership === 'active';
}

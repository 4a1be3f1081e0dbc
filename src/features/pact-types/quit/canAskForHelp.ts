import type { Pact } from '@/shared/api/types';

/** True for a member of a quit pact that has started and not ended. */
export function canAskForHelp({ terms, state, membership }: Pact): boolean {
  return terms.habit.type === 'quit' && state === 'active' && membership === 'active';
}

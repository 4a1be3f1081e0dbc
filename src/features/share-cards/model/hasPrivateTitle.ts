import type { Habit } from '@/shared/api/types';

const PRIVATE_PACT_TYPES: Habit['type'][] = ['weight', 'quit'];

/** True when a shared image leaves out the pact's title and type, unless the user turns them on. */
export function hasPrivateTitle({ type }: Habit): boolean {
  return PRIVATE_PACT_TYPES.includes(type);
}

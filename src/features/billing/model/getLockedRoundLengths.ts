import type { User } from '@/shared/api/types';

/** The lengths, in days, that Pro would add to `plan`. */
export function getLockedRoundLengths(plan: User['plan']): number[] {
  return plan.proLimits.roundDays.filter((roundDays) => !plan.roundDays.includes(roundDays));
}

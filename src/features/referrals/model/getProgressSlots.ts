import { LIMITS } from '@/shared/api/limits.gen';
import type { Schemas } from '@/shared/api/types';

export type ProgressSlot = Pick<Schemas['ReferredFriend'], 'person' | 'hasCheckedIn'> | null;

/**
 * One slot for each friend of the goal: those who count, then those yet to check in, then null.
 * `checkedInCount` can include a friend whom `friends` no longer lists.
 */
export function getProgressSlots({
  friends,
  checkedInCount,
}: Schemas['Referrals']): ProgressSlot[] {
  const countedFriends = friends.filter(({ hasCheckedIn }) => hasCheckedIn);
  const waitingFriends = friends.filter(({ hasCheckedIn }) => !hasCheckedIn);
  return Array.from({ length: LIMITS.referralGoal }, (_, index) =>
    index < checkedInCount
      ? (countedFriends[index] ?? { person: null, hasCheckedIn: true })
      : (waitingFriends[index - checkedInCount] ?? null),
  );
}

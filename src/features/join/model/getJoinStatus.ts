import type { Invite } from '../api/joinApi';

export type JoinStatus = 'open' | 'pending' | 'approved' | 'denied' | 'member' | 'full' | 'ended';

/** `wasAwaitingOwner` is true once the screen has shown a request that the user did not cancel. */
export function getJoinStatus(invite: Invite, wasAwaitingOwner: boolean): JoinStatus {
  if (invite.membership === 'active') return wasAwaitingOwner ? 'approved' : 'member';
  if (invite.state === 'ended' || invite.state === 'archived') return 'ended';
  if (invite.membership === 'requested') return 'pending';
  if (invite.isFull) return 'full';
  return wasAwaitingOwner ? 'denied' : 'open';
}

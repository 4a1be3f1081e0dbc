import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { useCancelJoinRequest } from '@/features/pacts/model/useCancelJoinRequest';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { useSocketEvent } from '@/shared/api/socketEvents';

import { requestToJoin, type Invite } from '../api/joinApi';
import { getJoinStatus, type JoinStatus } from './getJoinStatus';
import { cacheInvite, invalidateInvite } from './inviteQuery';

export type JoinRequestControls = {
  status: JoinStatus;
  /** True while `status` is ahead of the server. A second change must wait, to keep their order. */
  isUnsaved: boolean;
  sendRequest: () => void;
  cancelRequest: () => void;
};

/** `isFresh` is false for a cached `invite`, whose request may have been cancelled elsewhere. */
export function useJoinRequest(invite: Invite, isFresh: boolean): JoinRequestControls {
  const { haptics } = useAdapters();
  const cancellation = useCancelJoinRequest(invite.pactId);
  const request = useMutation({
    mutationFn: () => requestToJoin(invite),
    onSuccess: ({ membership }) => {
      cancellation.reset();
      cacheInvite({ ...invite, membership });
      void invalidatePact(invite.pactId);
    },
    // The owner may have answered already, or the pact may have filled up or ended.
    onSettled: () => void invalidateInvite(invite),
  });
  useSocketEvent('pact:update', ({ pactId }) => {
    if (pactId === invite.pactId) void invalidateInvite(invite);
  });

  // The API reports a denied request as no membership, so only the transition reveals a denial.
  const [wasPending, setWasPending] = useState(false);
  if (isFresh && invite.membership === 'requested' && !wasPending) setWasPending(true);
  const isCancelledByUser = cancellation.isPending || cancellation.isSuccess;

  function getMembership(): Invite['membership'] {
    if (request.isPending) return 'requested';
    return cancellation.isPending ? 'none' : invite.membership;
  }

  return {
    status: getJoinStatus(
      { ...invite, membership: getMembership() },
      wasPending && !isCancelledByUser,
    ),
    isUnsaved: request.isPending || cancellation.isPending,
    sendRequest() {
      haptics.playEffect('success');
      request.mutate();
    },
    cancelRequest: () =>
      cancellation.mutate(undefined, {
        onSuccess: () => cacheInvite({ ...invite, membership: 'none' }),
        onSettled: () => void invalidateInvite(invite),
      }),
  };
}

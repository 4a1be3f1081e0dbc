import { useMutation } from '@tanstack/react-query';

import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { useAdapters } from '@/shared/adapters/AdaptersContext';

import { castVote } from '../api/pollsApi';
import { getPollKind, type Poll, type VoteChoice } from './poll';
import { invalidatePolls, updateCachedPoll } from './pollQuery';
import { getLatestTally } from './tally';

/** `pendingChoice` is set until the refetch of the pact shows the vote. */
export function useCastVote(poll: Poll): {
  sendVote: (choice: VoteChoice) => void;
  pendingChoice: VoteChoice | null;
} {
  const { haptics } = useAdapters();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (choice: VoteChoice) => castVote(getPollKind(poll), poll.id, choice),
    onSuccess: (response) => {
      haptics.playEffect('success');
      // Later votes, and the result, can arrive on the socket before this response.
      updateCachedPoll(poll.id, (cached) =>
        cached.resolvedAt === null
          ? { ...response, tally: getLatestTally(cached.tally, response.tally) }
          : cached,
      );
      return invalidatePact(poll.pact.id);
    },
    onError: () => void Promise.all([invalidatePolls(), invalidatePact(poll.pact.id)]),
  });
  return { sendVote: mutate, pendingChoice: isPending ? variables : null };
}

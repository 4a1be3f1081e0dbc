import { useMutation, useMutationState } from '@tanstack/react-query';

import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { useAdapters } from '@/shared/adapters/AdaptersContext';

import { castVote } from '../api/pollsApi';
import { getPollKind, type Poll, type VoteChoice } from './poll';
import { invalidatePolls, updateCachedPoll } from './pollQuery';
import { addVote, getLatestTally } from './tally';

/** `poll` is the poll as it was before the vote. */
type Vote = { poll: Poll; choice: VoteChoice };

const MUTATION_KEY = ['vote'];

/** Returns `poll` with the viewer's vote in flight applied, so a failure needs no rollback. */
export function usePollWithPendingVote(poll: Poll): Poll {
  const vote = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as Vote,
  }).find((pendingVote) => pendingVote.poll.id === poll.id);
  if (!vote || poll.resolvedAt !== null) return poll;

  // A tally from the socket can already include the vote.
  const tally = getLatestTally(addVote(vote.poll.tally, vote.choice), poll.tally);
  return { ...poll, tally, viewerVote: vote.choice, canVote: false };
}

export function useCastVote(poll: Poll): (choice: VoteChoice) => void {
  const { haptics } = useAdapters();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ choice }: Vote) => castVote(getPollKind(poll), poll.id, choice),
    onSuccess: (response) => {
      // Later votes, and the result, can arrive on the socket before this response.
      updateCachedPoll(poll.id, (cached) =>
        cached.resolvedAt === null
          ? { ...response, tally: getLatestTally(cached.tally, response.tally) }
          : cached,
      );
      // The vote stays pending until the pact's own copies of the poll include it.
      return invalidatePact(poll.pact.id);
    },
    onError: () => {
      void invalidatePolls(poll.pact.id);
      void invalidatePact(poll.pact.id);
    },
  });

  return (choice) => {
    haptics.playEffect('success');
    mutate({ poll, choice });
  };
}

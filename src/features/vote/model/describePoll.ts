import { getPollKind, type Poll, type PollState } from '@/features/polls/model/poll';
import { countVotes } from '@/features/polls/model/tally';
import { t } from '@/shared/i18n/i18n';

/** Only a majority changes anything: it rejects a check-in, or approves a day off. */
function getResultKey({ outcome, tally }: Poll): 'changed' | 'noVotes' | 'tie' | 'unchanged' {
  if (outcome === 'rejected' || outcome === 'approved') return 'changed';
  if (countVotes(tally) === 0) return 'noVotes';
  return tally.yesCount === tally.noCount ? 'tie' : 'unchanged';
}

export function describePoll(poll: Poll, state: PollState): { title: string; message: string } {
  const kind = getPollKind(poll);
  const key = state === 'resolved' ? getResultKey(poll) : state;
  return {
    title: t(`votes.${kind}.states.${key}.title`, { name: poll.person.displayName }),
    message: t(`votes.${kind}.states.${key}.message`),
  };
}

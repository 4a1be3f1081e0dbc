import { countVotes } from '@/features/challenges/model/tally';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';

import type { PollState } from './poll';

type Challenge = Schemas['Challenge'];

function getResultKey({ outcome, tally }: Challenge): 'rejected' | 'noVotes' | 'tie' | 'upheld' {
  if (outcome === 'rejected') return 'rejected';
  if (countVotes(tally) === 0) return 'noVotes';
  return tally.yesCount === tally.noCount ? 'tie' : 'upheld';
}

export function describeChallenge(
  challenge: Challenge,
  state: PollState,
): { title: string; message: string } {
  const key = state === 'resolved' ? getResultKey(challenge) : state;
  return {
    title: t(`votes.challenge.states.${key}.title`),
    message: t(`votes.challenge.states.${key}.message`),
  };
}

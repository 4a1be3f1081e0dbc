import type { Schemas } from '@/shared/api/types';

type Tally = Schemas['Tally'];

export function countVotes({ yesCount, noCount }: Tally): number {
  return yesCount + noCount;
}

export function addVote(tally: Tally, choice: Schemas['VoteChoice']): Tally {
  return {
    yesCount: tally.yesCount + Number(choice === 'yes'),
    noCount: tally.noCount + Number(choice === 'no'),
    remainingCount: tally.remainingCount - 1,
  };
}

/** Votes are final, so of two tallies that arrive out of order the later one has more votes. */
export function getLatestTally(cachedTally: Tally, receivedTally: Tally): Tally {
  return countVotes(receivedTally) >= countVotes(cachedTally) ? receivedTally : cachedTally;
}

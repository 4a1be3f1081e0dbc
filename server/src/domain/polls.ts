export const VOTE_CHOICES = ['yes', 'no'] as const;
export type VoteChoice = (typeof VOTE_CHOICES)[number];

export interface Tally {
  yesCount: number;
  noCount: number;
  /** Eligible voters who have not voted. */
  remainingCount: number;
}

function getMajority(yesCount: number, noCount: number, tieResult: VoteChoice): VoteChoice {
  if (yesCount === noCount) return tieResult;
  return yesCount > noCount ? 'yes' : 'no';
}

/**
 * The majority of the votes cast, or null while the remaining voters can still change it. A tie,
 * which includes no votes at all, gives `tieResult`.
 */
export function decidePoll(
  { yesCount, noCount, remainingCount }: Tally,
  { tieResult, hasExpired }: { tieResult: VoteChoice; hasExpired: boolean },
): VoteChoice | null {
  const possibleVoteCount = hasExpired ? 0 : remainingCount;
  const resultIfAllYes = getMajority(yesCount + possibleVoteCount, noCount, tieResult);
  const resultIfAllNo = getMajority(yesCount, noCount + possibleVoteCount, tieResult);
  return resultIfAllYes === resultIfAllNo ? resultIfAllYes : null;
}

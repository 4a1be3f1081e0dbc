import { addMilliseconds, HOUR_MS } from './dates.js';
import { LIMITS } from './limits.js';
import type { VoteChoice } from './polls.js';
import type { RoundState } from './round-states.js';

/** The vote asks whether the check-in is valid. */
export const CHALLENGE_OUTCOMES = { yes: 'upheld', no: 'rejected' } as const;

export function getChallengeOutcome(result: VoteChoice | null): 'open' | 'upheld' | 'rejected' {
  return result ? CHALLENGE_OUTCOMES[result] : 'open';
}

/**
 * The last instant at which an unchallenged check-in can be challenged. Null in a closed round, and
 * for someone who has left, who can neither answer nor gain a miss.
 */
export function getChallengeDeadline(checkIn: {
  receivedAt: Date;
  roundState: RoundState;
  isFromMember: boolean;
}): Date | null {
  if (checkIn.roundState === 'closed' || !checkIn.isFromMember) return null;
  return addMilliseconds(checkIn.receivedAt, LIMITS.challengeHours * HOUR_MS);
}

import { addMilliseconds, HOUR_MS } from './dates.js';
import { LIMITS } from './limits.js';
import type { VoteChoice } from './polls.js';
import type { RoundState } from './round-states.js';

/** The vote asks whether the check-in is valid. */
export const CHALLENGE_OUTCOMES = { yes: 'upheld', no: 'rejected' } as const;

export function getChallengeOutcome(result: VoteChoice | null): 'open' | 'upheld' | 'rejected' {
  return result ? CHALLENGE_OUTCOMES[result] : 'open';
}

/** The last instant at which an unchallenged check-in can be challenged. Null in a closed round. */
export function getChallengeDeadline(checkIn: {
  receivedAt: Date;
  roundState: RoundState;
}): Date | null {
  if (checkIn.roundState === 'closed') return null;
  return addMilliseconds(checkIn.receivedAt, LIMITS.challengeHours * HOUR_MS);
}

import { addMilliseconds, HOUR_MS } from './dates.js';
import { LIMITS } from './limits.js';

export const ROUND_STATES = ['active', 'voting', 'recap', 'closed'] as const;
export type RoundState = (typeof ROUND_STATES)[number];

export interface RoundPhase {
  state: RoundState;
  /** When `state` expires. Null once the round is closed. */
  settlesAt: Date | null;
}

export interface RoundPolls {
  wasAnyOpenAtEnd: boolean;
  /** The latest deadline of the open polls. Null when none is open. */
  lastClosesAt: Date | null;
}

/** Null unless the round is held in voting at `now`. */
function getVotingEnd(endsAt: Date, polls: RoundPolls, now: Date): Date | null {
  const minimumEnd = addMilliseconds(endsAt, LIMITS.voteHours * HOUR_MS);
  if (!polls.wasAnyOpenAtEnd || now >= minimumEnd) return polls.lastClosesAt;
  return polls.lastClosesAt && polls.lastClosesAt > minimumEnd ? polls.lastClosesAt : minimumEnd;
}

/**
 * The phase that `round` must be in at `now`. A round that ends with an open poll is in voting for
 * 24 hours, and any ended round is in voting while a poll is open. Each time that the recap begins,
 * it lasts 72 hours.
 */
export function getRoundPhase(
  round: RoundPhase & { endsAt: Date },
  polls: RoundPolls,
  now: Date,
): RoundPhase {
  const { state, settlesAt, endsAt } = round;
  if (settlesAt === null || (state === 'active' && now < endsAt)) return { state, settlesAt };
  const votingEnd = getVotingEnd(endsAt, polls, now);
  if (votingEnd) return { state: 'voting', settlesAt: votingEnd };
  if (state !== 'recap') {
    return { state: 'recap', settlesAt: addMilliseconds(now, LIMITS.recapHours * HOUR_MS) };
  }
  return now < settlesAt ? { state, settlesAt } : { state: 'closed', settlesAt: null };
}

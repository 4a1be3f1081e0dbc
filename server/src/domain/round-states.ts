import { addMilliseconds, HOUR_MS } from './dates.js';

export const ROUND_STATES = ['active', 'voting', 'recap', 'closed'] as const;
export type RoundState = (typeof ROUND_STATES)[number];

const RECAP_DURATION_MS = 72 * HOUR_MS;

export interface RoundPhase {
  state: RoundState;
  /** When `state` expires. Null once the round is closed. */
  settlesAt: Date | null;
}

/**
 * The phase that follows `phase`, or null while it has not expired. Voting lies between active and
 * recap, for a round that ends with an open challenge.
 */
export function getNextPhase(phase: RoundPhase, now: Date): RoundPhase | null {
  if (phase.settlesAt === null || now < phase.settlesAt) return null;
  if (phase.state === 'recap') return { state: 'closed', settlesAt: null };
  return { state: 'recap', settlesAt: addMilliseconds(now, RECAP_DURATION_MS) };
}

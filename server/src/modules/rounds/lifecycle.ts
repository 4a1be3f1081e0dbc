import { isDeepStrictEqual } from 'node:util';
import { queuePactUpdate, runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { getRoundPhase, type RoundPhase } from '../../domain/round-states.js';
import { runEach } from '../../jobs/run-each.js';
import { cancelRemainingDays } from '../days/queries.js';
import { getRoundPolls } from '../polls/queries.js';
import {
  listDueRounds,
  lockLatestRound,
  lockRound,
  updateActiveRoundEnd,
  updateRoundPhase,
  type RoundRecord,
} from './queries.js';
import { storeScores } from './scores.js';

/** Moves a locked round to the phase that the time and its polls call for, and returns it. */
export async function advanceRound(change: Change, round: RoundRecord): Promise<RoundRecord> {
  const { transaction, now } = change;
  const oldPhase: RoundPhase = { state: round.state, settlesAt: round.settlesAt };
  const phase = getRoundPhase(round, await getRoundPolls(transaction, round), now);
  if (isDeepStrictEqual(phase, oldPhase)) return round;

  if (phase.state === 'recap') await storeScores(change, round);
  await updateRoundPhase(transaction, round.id, phase);
  queuePactUpdate(change, round.pactId);
  return { ...round, ...phase };
}

/** Ends the locked pact's running round now, if it has one, with the days so far. */
export async function endActiveRound(change: Change, pactId: string): Promise<void> {
  const { transaction, now } = change;
  const round = await lockLatestRound(transaction, pactId);
  if (round?.state !== 'active') return;
  const endsAt = round.endsAt < now ? round.endsAt : now;
  await cancelRemainingDays(transaction, { roundId: round.id }, 'ended', now);
  await updateActiveRoundEnd(transaction, round.id, endsAt);
  await advanceRound(change, { ...round, endsAt });
}

export async function settleDueRounds(dependencies: Dependencies): Promise<void> {
  const { pool, clock, logger } = dependencies;
  await runEach(logger, await listDueRounds(pool, clock.now()), ({ id }) =>
    runChange(dependencies, async (change) => {
      const round = await lockRound(change.transaction, id);
      if (round) await advanceRound(change, round);
    }),
  );
}

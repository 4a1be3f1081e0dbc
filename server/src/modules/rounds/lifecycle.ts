import { runTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { getNextPhase } from '../../domain/round-states.js';
import { listDueRounds, lockRound, updateRoundPhase, type RoundRecord } from './queries.js';
import { storeScores } from './scores.js';

/** Moves a locked round to its next state if the current one has expired. Returns whether it did. */
export async function advanceRound(
  transaction: Transaction,
  round: RoundRecord,
  now: Date,
): Promise<boolean> {
  const nextPhase = getNextPhase(round, now);
  if (!nextPhase) return false;
  if (nextPhase.state === 'recap') await storeScores(transaction, round, now);
  await updateRoundPhase(transaction, round.id, nextPhase);
  return true;
}

async function settleRound({ pool, clock, publisher }: Dependencies, id: string): Promise<void> {
  const changedPactId = await runTransaction(pool, async (transaction) => {
    const round = await lockRound(transaction, id);
    return round && (await advanceRound(transaction, round, clock.now())) ? round.pactId : null;
  });
  if (changedPactId) publisher.publishPactUpdate(changedPactId);
}

/** Each round has its own transaction, so one that fails does not hold back the others. */
export async function settleDueRounds(dependencies: Dependencies): Promise<void> {
  const errors: unknown[] = [];
  for (const round of await listDueRounds(dependencies.pool, dependencies.clock.now())) {
    await settleRound(dependencies, round.id).catch((error: unknown) => {
      dependencies.logger.error({ error, roundId: round.id }, 'Settling a round failed');
      errors.push(error);
    });
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} rounds did not settle`);
}

import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import type { Scorecard } from '../../domain/scoring.js';
import { computeStandings, type Score } from '../../domain/standings.js';
import { listDaysByParticipant, type StoredDay } from '../days/queries.js';
import { listParticipants, updateScores, type Participant } from './participant-queries.js';
import { markRoundRevised, type RoundRecord } from './queries.js';

interface ScoredParticipant extends Participant {
  /** Computed from the days and check-ins as they are now. */
  scorecard: Scorecard<StoredDay>;
  /** What counts in the standings: the stored score once there is one. */
  score: Score;
}

type ParticipantScore = Score & { participantId: string };

function toScore({ keptCount, missCount }: Score): Score {
  return { keptCount, missCount };
}

export async function scoreParticipants(
  database: Database,
  round: RoundRecord,
  now: Date,
): Promise<ScoredParticipant[]> {
  const participants = await listParticipants(database, round.id);
  const participantIds = participants.map((participant) => participant.participantId);
  const daysByParticipant = await listDaysByParticipant(database, participantIds);
  const { scoreDays } = getHabitRules(round.habit);
  return participants.map((participant) => {
    const days = daysByParticipant.get(participant.participantId) ?? [];
    const scorecard = scoreDays(days, round.startDate, now);
    return { ...participant, scorecard, score: participant.storedScore ?? toScore(scorecard) };
  });
}

function getVerdict(scores: ParticipantScore[]): { outcome: string; treaterIds: Set<string> } {
  const { outcome, standings } = computeStandings(scores);
  const treaters = standings.filter((standing) => standing.isTreater);
  return { outcome, treaterIds: new Set(treaters.map((treater) => treater.participantId)) };
}

/**
 * Stores the scores of a locked round that has ended, and marks it as revised if that changes who
 * treats. A former member keeps the stored score, because their check-ins no longer exist.
 */
export async function storeScores(
  transaction: Transaction,
  round: RoundRecord,
  now: Date,
): Promise<void> {
  const participants = await scoreParticipants(transaction, round, now);
  const oldScores = participants.map(({ participantId, score }) => ({ participantId, ...score }));
  const newScores = participants.map(({ participantId, person, score, scorecard }) => ({
    participantId,
    ...(person ? toScore(scorecard) : score),
  }));
  await updateScores(transaction, newScores);
  if (!isDeepStrictEqual(getVerdict(oldScores), getVerdict(newScores))) {
    await markRoundRevised(transaction, round.id, now);
  }
}

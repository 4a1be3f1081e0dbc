import { isDeepStrictEqual } from 'node:util';
import type { Change } from '../../change.js';
import type { Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { getLaterDate, type LocalDate } from '../../domain/dates.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { describeMisses } from '../../domain/misses.js';
import type { Scorecard } from '../../domain/scoring.js';
import { computeStandings, type Score } from '../../domain/standings.js';
import { notifyMembers } from '../inbox/notify.js';
import {
  listParticipants,
  updateScores,
  updateTreaters,
  type Participant,
} from './participant-queries.js';
import { markRoundRevised, type RoundRecord } from './queries.js';
import { listScoringDaysByParticipant, type ScoringDay } from './score-queries.js';

export interface ScoredParticipant extends Participant {
  /** Computed from the days and check-ins as they are now. */
  scorecard: Scorecard<ScoringDay>;
  /** What counts in the standings: a former member's stored score, and everyone's from the recap on. */
  score: Score;
}

type ParticipantScore = Score & { participantId: string };

function toScore({ keptCount, missCount }: Score): Score {
  return { keptCount, missCount };
}

/** With `fromDate`, the scorecards omit the earlier days. */
export async function scoreParticipants(
  database: Database,
  round: RoundRecord,
  now: Date,
  fromDate: LocalDate | null = null,
): Promise<ScoredParticipant[]> {
  const participants = await listParticipants(database, round.id);
  const range = { startDate: getLaterDate(round.startDate, fromDate), endDate: round.endDate };
  const daysByParticipant = await listScoringDaysByParticipant(database, round.id, range);
  const { scoreDays } = getHabitRules(round.habit);
  // A round that has returned to voting has stored scores, which a late sync does not update.
  const isProvisional = round.state === 'active' || round.state === 'voting';
  return participants.map((participant) => {
    const days = daysByParticipant.get(participant.participantId) ?? [];
    const scorecard = scoreDays(days, round.startDate, now);
    const storedScore = isProvisional && participant.person ? null : participant.storedScore;
    return { ...participant, scorecard, score: storedScore ?? toScore(scorecard) };
  });
}

function computeTreaters(scores: ParticipantScore[]): { outcome: string; treaterIds: Set<string> } {
  const { outcome, standings } = computeStandings(scores);
  const treaters = standings.filter((standing) => standing.isTreater);
  return { outcome, treaterIds: new Set(treaters.map((treater) => treater.participantId)) };
}

/**
 * Stores the scores of a locked round that has ended. Tells the members the first time, and whenever
 * that changes who treats. A former member keeps the stored score, because their check-ins no
 * longer exist.
 */
export async function storeScores(change: Change, round: RoundRecord): Promise<void> {
  const { transaction, now } = change;
  const participants = await scoreParticipants(transaction, round, now);
  const oldScores = participants.map(({ participantId, storedScore, score }) => ({
    participantId,
    ...(storedScore ?? score),
  }));
  const newScores = participants.map(({ participantId, person, score, scorecard }) => ({
    participantId,
    ...(person ? { ...toScore(scorecard), misses: describeMisses(scorecard) } : score),
  }));
  const newTreaters = computeTreaters(newScores);
  await updateScores(transaction, newScores);
  await updateTreaters(transaction, round.id, [...newTreaters.treaterIds]);

  const { id: roundId, pactId, index: roundIndex } = round;
  if (participants.some((participant) => participant.storedScore === null)) {
    await notifyMembers(change, { pactId }, { type: 'recap_ready', roundId, roundIndex });
  } else if (!isDeepStrictEqual(computeTreaters(oldScores), newTreaters)) {
    await markRoundRevised(transaction, roundId, now);
    await notifyMembers(change, { pactId }, { type: 'recap_revised', roundId, roundIndex });
  }
}

/**
 * Applies a late check-in or undo to the standings of a locked round, during its recap. Afterwards
 * such a change affects only the day and the streak.
 */
export async function reviseScores(change: Change, round: RoundRecord): Promise<void> {
  // The settle job can be up to a minute behind the round's closing.
  const hasExpired = round.settlesAt !== null && change.now >= round.settlesAt;
  if (round.state === 'recap' && !hasExpired) await storeScores(change, round);
}

/** Stores one user's score so far in a locked round, before their check-ins are deleted. */
export async function freezeScore(
  transaction: Transaction,
  round: RoundRecord,
  userId: string,
  now: Date,
): Promise<void> {
  const scores = (await scoreParticipants(transaction, round, now))
    .filter(({ person }) => person?.id === userId)
    .map(({ participantId, score }) => ({ participantId, ...score }));
  await updateScores(transaction, scores);
}

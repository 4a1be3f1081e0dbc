import type { Database } from '../../db/query.js';
import type { DateRange } from '../../domain/dates.js';
import type { ScorableDay } from '../../domain/days.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { listHistoryEntries, type HistoryEntry } from '../../domain/history.js';
import type { Scorecard } from '../../domain/scoring.js';
import { listParticipations, type Participation } from './queries.js';

interface ScoredParticipation extends Participation {
  scorecard: Scorecard<ScorableDay>;
}

export function scoreParticipation(participation: Participation, now: Date): ScoredParticipation {
  const days = participation.days.map(([date, closesAt, offReason, status]) => ({
    date,
    closesAt: new Date(closesAt),
    offReason,
    checkIn: status && { status },
  }));
  const { scoreDays } = getHabitRules(participation.habit);
  return { scorecard: scoreDays(days, participation.roundStartDate, now), ...participation };
}

export async function listScoredParticipations(
  database: Database,
  userId: string,
  range: DateRange,
  now: Date,
): Promise<ScoredParticipation[]> {
  const participations = await listParticipations(database, userId, range);
  return participations.map((participation) => scoreParticipation(participation, now));
}

/** The user's result in every round on every date of `range`. */
export async function listHistory(
  database: Database,
  userId: string,
  range: DateRange,
  now: Date,
): Promise<HistoryEntry[]> {
  return listHistoryEntries(await listScoredParticipations(database, userId, range, now), range);
}

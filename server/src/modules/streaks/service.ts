import type { Database } from '../../db/query.js';
import { getDateBounds, type DateBounds } from '../../domain/date-bounds.js';
import { countDaysBetween } from '../../domain/dates.js';
import type { ScoredRound } from '../../domain/history.js';
import { extendStreak, INITIAL_CHECKPOINT, type Streak } from '../../domain/streak.js';
import { scoreParticipation } from '../history/service.js';
import { getStreakHistory, upsertCheckpoint, type StreakHistory } from './queries.js';

/** A shorter interval makes more reads write. A longer one makes every read score more days. */
const CHECKPOINT_INTERVAL_DAYS = 7;

interface ScoredHistory extends Omit<StreakHistory, 'participations'> {
  participations: ScoredRound[];
}

/** Continues the streak from the user's checkpoint, and stores a newer checkpoint if one is due. */
export async function advanceStreak(
  database: Database,
  userId: string,
  history: ScoredHistory,
  { closedDate, unopenedDate }: DateBounds,
): Promise<Streak> {
  const checkpoint = history.checkpoint ?? INITIAL_CHECKPOINT;
  if (countDaysBetween(checkpoint.throughDate, closedDate) >= CHECKPOINT_INTERVAL_DAYS) {
    const nextCheckpoint = extendStreak(checkpoint, history.participations, closedDate);
    await upsertCheckpoint(database, userId, history.revision, nextCheckpoint);
  }
  const { count, lastKeptDate } = extendStreak(checkpoint, history.participations, unopenedDate);
  return { count, lastKeptDate };
}

export async function getStreak(database: Database, userId: string, now: Date): Promise<Streak> {
  const dates = getDateBounds(now);
  const history = await getStreakHistory(database, userId, dates);
  const participations = history.participations.map((item) => scoreParticipation(item, now));
  return advanceStreak(database, userId, { ...history, participations }, dates);
}

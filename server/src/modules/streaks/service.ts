import type { Database } from '../../db/query.js';
import { countDaysBetween, type DateRange } from '../../domain/dates.js';
import type { ScorableDay } from '../../domain/days.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { listHistoryEntries, type HistoryEntry } from '../../domain/history.js';
import type { Scorecard } from '../../domain/scoring.js';
import {
  extendStreak,
  getEarliestUnopenedDate,
  getLatestClosedDate,
  INITIAL_CHECKPOINT,
  type Streak,
} from '../../domain/streak.js';
import {
  getStreakHistory,
  listParticipations,
  upsertCheckpoint,
  type Participation,
} from './queries.js';

/** A shorter interval makes more reads write. A longer one makes every read score more days. */
const CHECKPOINT_INTERVAL_DAYS = 7;

function scoreParticipation(participation: Participation, now: Date): Scorecard<ScorableDay> {
  const days = participation.days.map(([date, closesAt, offReason, status]) => ({
    date,
    closesAt: new Date(closesAt),
    offReason,
    checkIn: status && { status },
  }));
  return getHabitRules(participation.habit).scoreDays(days, participation.roundStartDate, now);
}

/** Scores only the days after the user's checkpoint, and advances a checkpoint that is due. */
export async function getStreak(database: Database, userId: string, now: Date): Promise<Streak> {
  const closedDate = getLatestClosedDate(now);
  const unopenedDate = getEarliestUnopenedDate(now);
  const history = await getStreakHistory(database, userId, { closedDate, unopenedDate });
  const checkpoint = history.checkpoint ?? INITIAL_CHECKPOINT;
  const scorecards = history.participations.map((item) => scoreParticipation(item, now));

  if (countDaysBetween(checkpoint.throughDate, closedDate) >= CHECKPOINT_INTERVAL_DAYS) {
    const nextCheckpoint = extendStreak(checkpoint, scorecards, closedDate);
    await upsertCheckpoint(database, userId, history.revision, nextCheckpoint);
  }
  const { count, lastKeptDate } = extendStreak(checkpoint, scorecards, unopenedDate);
  return { count, lastKeptDate };
}

/** The user's result in every round on every date of `range`. */
export async function listHistory(
  database: Database,
  userId: string,
  range: DateRange,
  now: Date,
): Promise<HistoryEntry[]> {
  const rounds = (await listParticipations(database, userId, range)).map((item) => ({
    ...item,
    scorecard: scoreParticipation(item, now),
  }));
  return listHistoryEntries(rounds, range);
}

import type { Database } from '../../db/query.js';
import { addDays, getUtcDate, type DateRange, type LocalDate } from '../../domain/dates.js';
import type { ScorableDay } from '../../domain/days.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { listHistoryEntries, type HistoryEntry } from '../../domain/history.js';
import type { Scorecard } from '../../domain/scoring.js';
import { getStreakSegment } from '../../domain/streak.js';
import { getHistoryChunk, type Participation } from './queries.js';

const FIRST_CHUNK_DAYS = 21;

/** A workout week that ends inside a chunk is scored from all of its days. */
const WEEK_MARGIN_DAYS = 6;

/** The date in UTC+14, for a window that opens on the evening before. */
const MAX_DAYS_AHEAD_OF_UTC = 2;

function scoreParticipation(participation: Participation, now: Date): Scorecard<ScorableDay> {
  const days = participation.days.map(([date, closesAt, offReason, status]) => ({
    date,
    closesAt: new Date(closesAt),
    offReason,
    checkIn: status && { status },
  }));
  return getHabitRules(participation.habit).scoreDays(days, participation.roundStartDate, now);
}

/** Reads the history backwards, in chunks that double in length, and stops at the first miss. */
export async function getStreak(
  database: Database,
  userId: string,
  now: Date,
): Promise<{ count: number; lastKeptDate: LocalDate | null }> {
  const keptDates: LocalDate[] = [];
  let endDate: LocalDate | null = addDays(getUtcDate(now), MAX_DAYS_AHEAD_OF_UTC);
  for (let chunkDays = FIRST_CHUNK_DAYS; endDate !== null; chunkDays *= 2) {
    const range: DateRange = { startDate: addDays(endDate, 1 - chunkDays), endDate };
    const chunk = await getHistoryChunk(database, userId, range, WEEK_MARGIN_DAYS);
    const scorecards = chunk.participations.map((item) => scoreParticipation(item, now));
    const segment = getStreakSegment(scorecards, range);
    keptDates.push(...segment.keptDates);
    endDate = segment.isBroken ? null : chunk.previousDate;
  }
  return { count: keptDates.length, lastKeptDate: keptDates[0] ?? null };
}

/** The user's result in every round on every date of `range`, in date order. */
export async function listHistory(
  database: Database,
  userId: string,
  range: DateRange,
  now: Date,
): Promise<HistoryEntry[]> {
  const { participations } = await getHistoryChunk(database, userId, range, WEEK_MARGIN_DAYS);
  const rounds = participations.map((item) => ({
    ...item,
    scorecard: scoreParticipation(item, now),
  }));
  return listHistoryEntries(rounds, range);
}

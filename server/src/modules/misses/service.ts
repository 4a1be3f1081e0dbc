import type { Dependencies } from '../../dependencies.js';
import { addDays, getLocalDate, type DateRange } from '../../domain/dates.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { LIMITS } from '../../domain/limits.js';
import { describeMisses } from '../../domain/misses.js';
import { DAYS_PER_WEEK } from '../../domain/scoring.js';
import { listCheersForDays } from '../cheers/queries.js';
import { listDaysByParticipant } from '../days/queries.js';
import type { Caller } from '../users/caller.js';
import { listParticipations, updateMissesAsSeen } from './queries.js';
import type { Miss, MissKey } from './schemas.js';

type FoundMiss = Omit<Miss, 'messages'> & { participantId: string; isSeen: boolean };

/**
 * The dates that decide the recent misses: those of every workout week that ends on a recent date,
 * and enough later ones to reach an unclosed date in any zone.
 */
export function getScoredRange(viewer: Caller, now: Date): DateRange {
  const today = getLocalDate(now, viewer.timeZone);
  return {
    startDate: addDays(today, -LIMITS.recentMissDays - DAYS_PER_WEEK),
    endDate: addDays(today, DAYS_PER_WEEK),
  };
}

/** Newest first. Those of all members of `pactId`, or without it the viewer's own. */
async function findRecentMisses(
  { pool, clock }: Dependencies,
  viewer: Caller,
  pactId?: string,
): Promise<FoundMiss[]> {
  const now = clock.now();
  const range = getScoredRange(viewer, now);
  const since = addDays(range.startDate, DAYS_PER_WEEK);
  const participations = await listParticipations(pool, viewer.id, since, pactId);
  const participantIds = participations.map(({ participantId }) => participantId);
  const daysByParticipant = await listDaysByParticipant(pool, participantIds, range);
  return participations
    .flatMap(({ roundStartDate, seenDates, ...participation }) => {
      const days = daysByParticipant.get(participation.participantId) ?? [];
      const scorecard = getHabitRules(participation.pact.habit).scoreDays(
        days,
        roundStartDate,
        now,
      );
      return describeMisses(scorecard)
        .filter((miss) => miss.date >= since)
        .map((miss) => ({ ...participation, ...miss, isSeen: seenDates.includes(miss.date) }));
    })
    .sort((first, second) => second.date.localeCompare(first.date));
}

async function findUnseenMisses(dependencies: Dependencies, viewer: Caller): Promise<FoundMiss[]> {
  return (await findRecentMisses(dependencies, viewer)).filter((miss) => !miss.isSeen);
}

async function addMessages(
  { pool }: Dependencies,
  viewer: Caller,
  misses: FoundMiss[],
): Promise<Miss[]> {
  if (misses.length === 0) return [];
  const cheers = await listCheersForDays(pool, viewer.id, misses);
  return misses.map(({ participantId, isSeen, ...miss }) => ({
    ...miss,
    messages: cheers.filter(
      ({ roundId, targetUserId, date }) =>
        roundId === miss.roundId && targetUserId === miss.person.id && date === miss.date,
    ),
  }));
}

export async function listPactMisses(
  dependencies: Dependencies,
  viewer: Caller,
  pactId: string,
): Promise<Miss[]> {
  return addMessages(dependencies, viewer, await findRecentMisses(dependencies, viewer, pactId));
}

export async function listUnseenMisses(
  dependencies: Dependencies,
  viewer: Caller,
): Promise<Miss[]> {
  return addMessages(dependencies, viewer, await findUnseenMisses(dependencies, viewer));
}

export async function hasUnseenMisses(
  dependencies: Dependencies,
  viewer: Caller,
): Promise<boolean> {
  return (await findUnseenMisses(dependencies, viewer)).length > 0;
}

export function markMissesSeen(
  { pool }: Dependencies,
  caller: Caller,
  misses: MissKey[],
): Promise<void> {
  return updateMissesAsSeen(pool, caller.id, misses);
}

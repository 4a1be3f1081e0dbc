import type { Dependencies } from '../../dependencies.js';
import { sumBy } from '../../domain/collections.js';
import { getLocalDate } from '../../domain/dates.js';
import { listChallenges } from '../challenges/views.js';
import { listDayOffRequests } from '../days-off/views.js';
import { listJoinRequests } from '../memberships/queries.js';
import { listSentNudges } from '../nudges/queries.js';
import { listRounds, toRound, type RoundRecord } from '../rounds/queries.js';
import { scoreParticipants } from '../rounds/scores.js';
import { listUpcomingHolidays } from '../rounds/planning.js';
import type { Caller } from '../users/caller.js';
import { getPactActivity, type PactActivity } from './detail-queries.js';
import { getGrid, getWeekStartDate } from './grid.js';
import { listRecentMisses } from './recent-misses.js';
import type { PactDetail } from './schemas.js';
import { getPact } from './views.js';

const WITHOUT_ROUND = {
  grid: [],
  gridWeekStartDate: null,
  earlierKeptCount: 0,
  rounds: [],
  challenges: [],
  dayOffRequests: [],
  sentNudges: [],
  recentMisses: [],
};

/** A round that is still in its vote has no stored score yet, and is scored here. */
async function countKeptDays(
  { pool, clock }: Dependencies,
  viewerId: string,
  rounds: RoundRecord[],
  { keptCounts }: PactActivity,
): Promise<number> {
  let keptCount = sumBy(rounds, ({ id }) => keptCounts[id] ?? 0);
  for (const round of rounds.filter(({ id }) => keptCounts[id] === null)) {
    const participants = await scoreParticipants(pool, round, clock.now());
    keptCount += participants.find(({ person }) => person?.id === viewerId)?.score.keptCount ?? 0;
  }
  return keptCount;
}

export async function getPactDetail(
  dependencies: Dependencies,
  viewer: Caller,
  pactId: string,
): Promise<PactDetail> {
  const { pool, clock } = dependencies;
  const { id: viewerId } = viewer;
  const now = clock.now();
  const pact = await getPact(dependencies, viewer, pactId);
  const [rounds, activity] = await Promise.all([
    listRounds(pool, pactId),
    getPactActivity(pool, viewerId, pactId, now),
  ]);
  const { hasJoinRequests, hasOpenPolls, hasOpenNudges, hiddenUserIds } = activity;
  const [round, ...earlierRounds] = rounds;
  const holidays = listUpcomingHolidays(pact, round, pact.timeZone ?? viewer.timeZone, now);
  const joinRequests =
    pact.isOwner && hasJoinRequests ? await listJoinRequests(pool, viewerId, pactId) : [];
  if (pact.membership === 'requested' || !round) {
    return { pact, holidays, joinRequests, ...WITHOUT_ROUND };
  }

  const today = getLocalDate(now, viewer.timeZone);
  const gridWeekStartDate = getWeekStartDate(round, today);
  const scope = { round, participants: await scoreParticipants(pool, round, now), hiddenUserIds };
  const [grid, recentMisses, challenges, dayOffRequests, sentNudges] = await Promise.all([
    getGrid(dependencies, scope, gridWeekStartDate),
    listRecentMisses(dependencies, { ...scope, viewerId, today, pact, earlierRounds }),
    hasOpenPolls ? listChallenges(dependencies, viewerId, { pactId }) : [],
    hasOpenPolls ? listDayOffRequests(dependencies, viewerId, { pactId }) : [],
    hasOpenNudges ? listSentNudges(pool, { roundId: round.id, fromUserId: viewerId }, now) : [],
  ]);
  return {
    pact,
    holidays,
    joinRequests,
    grid,
    gridWeekStartDate,
    earlierKeptCount: await countKeptDays(dependencies, viewerId, earlierRounds, activity),
    rounds: rounds.map(toRound),
    challenges,
    dayOffRequests,
    sentNudges,
    recentMisses,
  };
}

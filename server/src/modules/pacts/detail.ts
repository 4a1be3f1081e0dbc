import type { Dependencies } from '../../dependencies.js';
import { listHiddenUserIds } from '../blocks/queries.js';
import { listChallenges } from '../challenges/views.js';
import { listDayOffRequests } from '../days-off/views.js';
import { listJoinRequests } from '../memberships/queries.js';
import { listPactMisses } from '../misses/service.js';
import { listSentNudges } from '../nudges/queries.js';
import { listRounds, toRound, type RoundRecord } from '../rounds/queries.js';
import { scoreParticipants } from '../rounds/scores.js';
import { listUpcomingHolidays } from '../rounds/planning.js';
import type { Caller } from '../users/caller.js';
import type { GridRow, PactDetail } from './schemas.js';
import { getPact } from './views.js';

/** Keeps the totals, which the standings show anyway. */
function hideDays(row: GridRow): GridRow {
  const days = row.days.map((day) => ({
    ...day,
    status: 'hidden' as const,
    checkIn: null,
    offReason: day.offReason === 'excused' ? null : day.offReason,
  }));
  return { ...row, days, weeks: [] };
}

async function getGrid(
  { pool, clock }: Dependencies,
  viewer: Caller,
  round: RoundRecord,
): Promise<GridRow[]> {
  const hiddenUserIds = await listHiddenUserIds(pool, [viewer.id]);
  const participants = await scoreParticipants(pool, round, clock.now());
  return participants.map(({ participantId, person, hasLeft, score, scorecard }) => {
    const { days, weeks } = scorecard;
    const row = { participantId, person, hasLeft, ...score, days, weeks };
    return person && hiddenUserIds.includes(person.id) ? hideDays(row) : row;
  });
}

export async function getPactDetail(
  dependencies: Dependencies,
  viewer: Caller,
  pactId: string,
): Promise<PactDetail> {
  const { pool, clock } = dependencies;
  const pact = await getPact(dependencies, viewer, pactId);
  const rounds = await listRounds(pool, pactId);
  const [latestRound] = rounds;
  const timeZone = pact.timeZone ?? viewer.timeZone;
  const holidays = listUpcomingHolidays(pact, latestRound, timeZone, clock.now());
  const joinRequests = pact.isOwner ? await listJoinRequests(pool, viewer.id, pactId) : [];
  if (pact.membership === 'requested' || !latestRound) {
    const activity = { challenges: [], dayOffRequests: [], sentNudges: [], recentMisses: [] };
    return { pact, holidays, joinRequests, grid: [], rounds: [], ...activity };
  }

  const [grid, challenges, dayOffRequests, sentNudges, recentMisses] = await Promise.all([
    getGrid(dependencies, viewer, latestRound),
    listChallenges(dependencies, viewer.id, { pactId }),
    listDayOffRequests(dependencies, viewer.id, { pactId }),
    listSentNudges(pool, { roundId: latestRound.id, fromUserId: viewer.id }, clock.now()),
    listPactMisses(dependencies, viewer, pactId),
  ]);
  const activity = { challenges, dayOffRequests, sentNudges, recentMisses };
  return { pact, holidays, joinRequests, grid, rounds: rounds.map(toRound), ...activity };
}

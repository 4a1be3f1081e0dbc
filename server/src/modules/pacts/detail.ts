import type { Dependencies } from '../../dependencies.js';
import { listJoinRequests } from '../memberships/queries.js';
import { listRounds, toRound } from '../rounds/queries.js';
import { scoreParticipants } from '../rounds/scores.js';
import { listUpcomingHolidays } from '../rounds/service.js';
import type { Caller } from '../users/caller.js';
import type { GridRow, PactDetail } from './schemas.js';
import { getPact } from './views.js';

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
  const holidays = listUpcomingHolidays(pact.terms, latestRound, timeZone, clock.now());
  if (pact.membership === 'requested') {
    return { pact, holidays, joinRequests: [], grid: [], rounds: [] };
  }

  const participants = latestRound ? await scoreParticipants(pool, latestRound, clock.now()) : [];
  const grid = participants.map(({ participantId, person, hasLeft, score, scorecard }): GridRow => {
    return {
      participantId,
      person,
      hasLeft,
      ...score,
      days: scorecard.days,
      weeks: scorecard.weeks,
    };
  });
  const joinRequests = pact.isOwner ? await listJoinRequests(pool, viewer.id, pactId) : [];
  return { pact, holidays, joinRequests, grid, rounds: rounds.map(toRound) };
}

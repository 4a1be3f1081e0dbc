import type { Dependencies } from '../../dependencies.js';
import { sumBy } from '../../domain/collections.js';
import { describeMisses } from '../../domain/misses.js';
import { computeStandings } from '../../domain/standings.js';
import { listHiddenUserIds } from '../blocks/queries.js';
import { listChallenges } from '../challenges/views.js';
import { listDayOffRequests } from '../days-off/views.js';
import { getMeal } from '../meals/queries.js';
import { requireRoundMember } from '../rounds/access.js';
import { toRound } from '../rounds/queries.js';
import { scoreParticipants } from '../rounds/scores.js';
import type { Caller } from '../users/caller.js';
import type { Recap } from './schemas.js';

export async function getRecap(
  dependencies: Dependencies,
  viewer: Caller,
  roundId: string,
): Promise<Recap> {
  const { pool, clock } = dependencies;
  const { round, pact } = await requireRoundMember(pool, roundId, viewer.id);
  const participants = await scoreParticipants(pool, round, clock.now());
  const hiddenUserIds = await listHiddenUserIds(pool, [viewer.id]);
  const { outcome, standings } = computeStandings(
    participants.map(({ participantId, person, hasLeft, score, storedMisses, scorecard }) => {
      const isShown = person !== null && !hiddenUserIds.includes(person.id);
      const misses = isShown ? (storedMisses ?? describeMisses(scorecard)) : null;
      return { participantId, person, hasLeft, ...score, misses };
    }),
  );
  const { id, state, terms, owner } = pact;
  return {
    pact: { id, state, terms, isOwner: owner.id === viewer.id },
    round: toRound(round),
    outcome,
    standings,
    keptCount: sumBy(standings, (standing) => standing.keptCount),
    dueCount: sumBy(standings, (standing) => standing.dueCount),
    revisedAt: round.revisedAt,
    challenges: await listChallenges(dependencies, viewer.id, { roundId }),
    dayOffRequests: await listDayOffRequests(dependencies, viewer.id, { roundId }),
    meal: await getMeal(pool, roundId, viewer.id),
  };
}

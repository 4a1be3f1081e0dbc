import type { Database } from '../../db/query.js';
import type { Dependencies } from '../../dependencies.js';
import { sumBy } from '../../domain/collections.js';
import { describeMisses, type DatedMiss } from '../../domain/misses.js';
import { computeStandings, type Score } from '../../domain/standings.js';
import { listHiddenUserIds } from '../blocks/queries.js';
import { listChallenges } from '../challenges/views.js';
import { listDayOffRequests } from '../days-off/views.js';
import { getMeal } from '../meals/queries.js';
import { requireRoundMember } from '../rounds/access.js';
import { listParticipants, type Participant } from '../rounds/participant-queries.js';
import { toRound, type RoundRecord } from '../rounds/queries.js';
import { scoreParticipants } from '../rounds/scores.js';
import type { Caller } from '../users/caller.js';
import type { Recap } from './schemas.js';

type ParticipantResult = Participant & { score: Score; misses: DatedMiss[] | null };

/** From the recap on, every participant has a stored result, so no day needs to be scored. */
async function listResults(
  database: Database,
  round: RoundRecord,
  now: Date,
): Promise<ParticipantResult[]> {
  if (round.state === 'recap' || round.state === 'closed') {
    return (await listParticipants(database, round.id)).flatMap((participant) => {
      const { storedScore: score, storedMisses: misses } = participant;
      return score ? { ...participant, score, misses } : [];
    });
  }
  return (await scoreParticipants(database, round, now)).map((participant) => ({
    ...participant,
    misses: describeMisses(participant.scorecard),
  }));
}

export async function getRecap(
  dependencies: Dependencies,
  viewer: Caller,
  roundId: string,
): Promise<Recap> {
  const { pool, clock } = dependencies;
  const { round, pact } = await requireRoundMember(pool, roundId, viewer.id);
  const [results, hiddenUserIds, challenges, dayOffRequests, meal] = await Promise.all([
    listResults(pool, round, clock.now()),
    listHiddenUserIds(pool, [viewer.id]),
    listChallenges(dependencies, viewer.id, { roundId }),
    listDayOffRequests(dependencies, viewer.id, { roundId }),
    getMeal(pool, roundId, viewer.id),
  ]);
  const { outcome, standings } = computeStandings(
    results.map(({ participantId, person, hasLeft, score, misses }) => {
      const isShown = person !== null && !hiddenUserIds.includes(person.id);
      return { participantId, person, hasLeft, ...score, misses: isShown ? misses : null };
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
    challenges,
    dayOffRequests,
    meal,
  };
}

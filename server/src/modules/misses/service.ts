import type { Dependencies } from '../../dependencies.js';
import { getLocalDate } from '../../domain/dates.js';
import { getRecentMissStartDate, listUnseenMisses } from '../../domain/misses.js';
import { getDateBounds } from '../../domain/date-bounds.js';
import { listCheersForDays } from '../cheers/queries.js';
import { listScoredParticipations } from '../history/service.js';
import type { Caller } from '../users/caller.js';
import { listPactSummaries, updateMissesAsSeen } from './queries.js';
import type { Miss, MissKey } from './schemas.js';

/** Adds the friends' messages that `viewerId` may see, and sorts the misses newest first. */
export async function addMessages(
  { pool }: Dependencies,
  viewerId: string,
  misses: (Omit<Miss, 'messages'> & { participantId: string })[],
): Promise<Miss[]> {
  if (misses.length === 0) return [];
  const cheers = await listCheersForDays(pool, viewerId, misses);
  return misses
    .map(({ pact, person, roundId, date, kind, missCount }) => {
      const messages = cheers.filter(
        (cheer) =>
          cheer.roundId === roundId && cheer.targetUserId === person.id && cheer.date === date,
      );
      return { pact, person, roundId, date, kind, missCount, messages };
    })
    .sort((first, second) => second.date.localeCompare(first.date));
}

export async function listOwnUnseenMisses(
  dependencies: Dependencies,
  { id, person, timeZone }: Caller,
): Promise<Miss[]> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  const startDate = getRecentMissStartDate(getLocalDate(now, timeZone));
  const range = { startDate, endDate: getDateBounds(now).unopenedDate };
  const participations = await listScoredParticipations(pool, id, range, now);
  const misses = (await listPactSummaries(pool, id)).flatMap((pact) =>
    participations
      .filter(({ pactId }) => pactId === pact.id)
      .flatMap((participation) => {
        const { participantId, roundId } = participation;
        const unseenMisses = listUnseenMisses(participation, startDate);
        return unseenMisses.map((miss) => ({ participantId, roundId, pact, person, ...miss }));
      }),
  );
  return addMessages(dependencies, id, misses);
}

export function markMissesSeen(
  { pool }: Dependencies,
  caller: Caller,
  misses: MissKey[],
): Promise<void> {
  return updateMissesAsSeen(pool, caller.id, misses);
}

import type { Database } from '../../db/query.js';
import { createNotMemberError, requireMember } from '../pacts/access.js';
import type { PactRecord } from '../pacts/queries.js';
import { findRound, type RoundRecord } from './queries.js';

/** Any active member of the pact may read its rounds, including those from before they joined. */
export async function requireRoundMember(
  database: Database,
  roundId: string,
  userId: string,
): Promise<{ round: RoundRecord; pact: PactRecord }> {
  const round = await findRound(database, roundId);
  if (!round) throw createNotMemberError();
  return { round, pact: await requireMember(database, round.pactId, userId) };
}

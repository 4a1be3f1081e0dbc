import type { Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError } from '../../domain/errors.js';
import { isVisible } from '../blocks/queries.js';
import { createNotMemberError, requireMember } from '../pacts/access.js';
import type { PactRecord } from '../pacts/queries.js';
import { findParticipantId } from './participant-queries.js';
import { findRound, lockRound, type RoundRecord } from './queries.js';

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

export async function lockMemberRound(
  transaction: Transaction,
  roundId: string,
  userId: string,
): Promise<{ round: RoundRecord; pact: PactRecord }> {
  const round = await lockRound(transaction, roundId);
  if (!round) throw createNotMemberError();
  return { round, pact: await requireMember(transaction, round.pactId, userId) };
}

/** Null for the caller and for a hidden participant, as for someone outside the round. */
export async function findFriendParticipantId(
  database: Database,
  callerId: string,
  { roundId, targetUserId }: { roundId: string; targetUserId: string },
): Promise<string | null> {
  const isFriend = targetUserId !== callerId && (await isVisible(database, callerId, targetUserId));
  return isFriend ? findParticipantId(database, roundId, targetUserId) : null;
}

/** For a target that `findFriendParticipantId` does not find. */
export function createNotFriendError(code: 'cheer_not_allowed' | 'nudge_not_allowed'): ApiError {
  const message = 'targetUserId: must be another participant of the round';
  return new ApiError(code, message, { field: 'targetUserId' });
}

import { queuePactUpdate, runChange } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { queueRevocation } from '../auth/apple-token-queries.js';
import { sendRevocation } from '../auth/apple-tokens.js';
import { listJoinedUserIds } from '../memberships/queries.js';
import { lockPactsOfUsers } from '../pacts/management-queries.js';
import { advanceRound } from '../rounds/lifecycle.js';
import { findRound, lockUserRounds } from '../rounds/queries.js';
import { freezeScore } from '../rounds/scores.js';
import { deleteUser, hasUser, ownsOpenPact } from './deletion-queries.js';
import { incrementContentVersions } from './queries.js';
import type { AccountStatus } from './schemas.js';

/** The user stays in each round's standings as a former member, with the score so far. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const refreshToken = await runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const pactIds = await lockPactsOfUsers(transaction, [userId]);
    const memberIds = await listJoinedUserIds(transaction, pactIds);
    // Also locks the user's own row.
    await incrementContentVersions(transaction, [userId, ...memberIds]);
    if (await ownsOpenPact(transaction, userId)) {
      throw new ApiError('owned_pacts_open', 'The user owns a recruiting or active pact');
    }
    const allRounds = await lockUserRounds(transaction, userId);
    const rounds = allRounds.filter((round) => round.state !== 'closed');
    for (const round of rounds) await freezeScore(transaction, round, userId, now);
    const queuedToken = await queueRevocation(transaction, userId, now);
    await deleteUser(transaction, userId);

    // A poll about the user is gone, and may have held its round in voting.
    for (const { id } of rounds) {
      const round = await findRound(transaction, id);
      if (round) await advanceRound(change, round);
    }
    change.afterCommit((publisher) => publisher.disconnectUser(userId));
    for (const pactId of pactIds) queuePactUpdate(change, pactId);
    return queuedToken;
  });
  if (refreshToken) await sendRevocation(dependencies, refreshToken);
}

export async function getAccountStatus(
  { pool }: Dependencies,
  userId: string,
): Promise<AccountStatus> {
  return { isDeleted: !(await hasUser(pool, userId)) };
}

import { runChange } from '../../change.js';
import type { Database } from '../../db/query.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import { toPage } from '../../http/cursor.js';
import { createNotMemberError } from '../pacts/access.js';
import type { Caller } from '../users/caller.js';
import { findTreat, listTreats, updateTreatMark } from './queries.js';
import type { Treat, TreatPage, TreatQuery } from './schemas.js';

export async function getTreatPage(
  { pool }: Dependencies,
  caller: Caller,
  query: TreatQuery,
): Promise<TreatPage> {
  const rows = await listTreats(pool, caller.id, query, LIMITS.treatPageSize + 1);
  return toPage(rows, LIMITS.treatPageSize, (treat) => treat.roundEndsAt);
}

async function requireTreat(database: Database, userId: string, treatId: string): Promise<Treat> {
  const treat = await findTreat(database, userId, treatId);
  if (!treat) throw createNotMemberError();
  return treat;
}

/** Any recipient can take the mark back, because the one who set it may have left. */
export function setTreatStatus(
  dependencies: Dependencies,
  caller: Caller,
  { treatId, isDone }: { treatId: string; isDone: boolean },
): Promise<Treat> {
  return runChange(dependencies, async ({ transaction, now, afterCommit }) => {
    const { direction, pact, roundId, treater } = await requireTreat(
      transaction,
      caller.id,
      treatId,
    );
    if (direction === 'owing') {
      throw new ApiError('treat_not_allowed', "Only a recipient can change a treat's status");
    }
    await updateTreatMark(transaction, treatId, isDone ? { doneAt: now, doneBy: caller.id } : null);
    const audience = { pactId: pact.id, userIds: [treater.id] };
    afterCommit((publisher) =>
      publisher.publish(audience, 'treat:update', { pactId: pact.id, roundId }),
    );
    return requireTreat(transaction, caller.id, treatId);
  });
}

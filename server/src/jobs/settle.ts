import type { Dependencies } from '../dependencies.js';
import { deleteExpiredCodes } from '../modules/auth/queries.js';
import { settleDueRounds } from '../modules/rounds/lifecycle.js';
import { revokeExpiredSessions } from '../modules/sessions/service.js';

/** Applies everything that the passage of time has made due. Idempotent, and safe to run twice at once. */
export async function settle(dependencies: Dependencies): Promise<void> {
  await revokeExpiredSessions(dependencies);
  await deleteExpiredCodes(dependencies.pool, dependencies.clock.now());
  await settleDueRounds(dependencies);
}

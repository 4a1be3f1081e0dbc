import type { Dependencies } from '../dependencies.js';
import { sendDueRevocations } from '../modules/auth/apple-tokens.js';
import { deleteExpiredCodes } from '../modules/auth/queries.js';
import { deleteExpiredItems } from '../modules/inbox/queries.js';
import { deleteOrphanPhotos } from '../modules/photos/queries.js';
import { settleDecidedPolls } from '../modules/polls/resolution.js';
import { sendDueReports } from '../modules/reports/delivery.js';
import { settleDueRounds } from '../modules/rounds/lifecycle.js';
import { revokeExpiredSessions } from '../modules/sessions/service.js';
import { runEach } from './run-each.js';

/** Polls come before rounds, because a result can release a round. Outside services come last. */
const STEPS: ((dependencies: Dependencies) => Promise<void>)[] = [
  revokeExpiredSessions,
  settleDecidedPolls,
  settleDueRounds,
  ({ pool, clock }) => deleteExpiredCodes(pool, clock.now()),
  ({ pool, clock }) => deleteOrphanPhotos(pool, clock.now()),
  ({ pool, clock }) => deleteExpiredItems(pool, clock.now()),
  sendDueReports,
  sendDueRevocations,
];

/** Applies everything that the passage of time has made due. Idempotent, and safe to run twice at once. */
export function runSettleJob(dependencies: Dependencies): Promise<void> {
  return runEach(dependencies.logger, STEPS, (step) => step(dependencies));
}

import { executeSql, queryRows, type Database } from '../../db/query.js';
import { PACT_SUMMARY } from '../pacts/summary.js';
import type { Miss, MissKey } from './schemas.js';

/** The pacts that `userId` is in, in the order of joining. */
export async function listPactSummaries(
  database: Database,
  userId: string,
): Promise<Miss['pact'][]> {
  const rows = await queryRows<Pick<Miss, 'pact'>>(
    database,
    `SELECT ${PACT_SUMMARY} AS pact FROM memberships JOIN pacts ON pacts.id = memberships.pact_id
     WHERE user_id = $1 AND status = 'active' ORDER BY joined_at, pacts.id`,
    [userId],
  );
  return rows.map((row) => row.pact);
}

export async function updateMissesAsSeen(
  database: Database,
  userId: string,
  misses: MissKey[],
): Promise<void> {
  await executeSql(
    database,
    `UPDATE round_days SET is_miss_seen = true
     FROM json_to_recordset($2) AS miss ("roundId" uuid, date date)
     JOIN participants ON participants.round_id = miss."roundId" AND participants.user_id = $1
     WHERE round_days.participant_id = participants.id AND round_days.date = miss.date`,
    [userId, JSON.stringify(misses)],
  );
}

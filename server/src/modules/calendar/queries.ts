import { queryRow, queryRows, type Database } from '../../db/query.js';
import type { HistoryEntry } from '../../domain/history.js';
import { PACT_SUMMARY } from '../pacts/summary.js';
import type { HistoryPact } from './schemas.js';

/** The pacts of the user's `entries`, by title. */
export function listHistoryPacts(
  database: Database,
  userId: string,
  entries: HistoryEntry[],
): Promise<HistoryPact[]> {
  return queryRows(
    database,
    `SELECT ${PACT_SUMMARY} AS pact, memberships.status = 'active' AS "isMember"
     FROM pacts JOIN memberships ON memberships.pact_id = pacts.id AND memberships.user_id = $1
     WHERE pacts.id = ANY ($2) ORDER BY pacts.title, pacts.id`,
    [userId, [...new Set(entries.map((entry) => entry.pactId))]],
  );
}

export async function findFirstYear(database: Database, userId: string): Promise<number | null> {
  const text = 'SELECT extract(year FROM min(date)) AS year FROM round_days WHERE user_id = $1';
  return (await queryRow<{ year: number | null }>(database, text, [userId])).year;
}

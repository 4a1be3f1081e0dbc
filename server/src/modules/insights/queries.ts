import { queryRows, type Database } from '../../db/query.js';
import type { DateRange } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import type { Supporter } from './schemas.js';

/** Most cheers first. */
export function listSupporters(
  database: Database,
  userId: string,
  range: DateRange,
): Promise<Supporter[]> {
  return queryRows(
    database,
    `SELECT (SELECT person FROM people WHERE id = from_user_id), count(*)::int AS "cheerCount"
     FROM cheers WHERE target_user_id = $1 AND date BETWEEN $2 AND $3
     GROUP BY from_user_id HAVING is_visible($1, from_user_id)
     ORDER BY "cheerCount" DESC, from_user_id LIMIT $4`,
    [userId, range.startDate, range.endDate, LIMITS.supporterListSize],
  );
}

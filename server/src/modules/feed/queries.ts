import { queryRows, type Database } from '../../db/query.js';
import type { Cursor } from '../../http/cursor.js';
import { CHECK_IN_COLUMNS } from '../check-ins/queries.js';
import type { CheckIn } from '../check-ins/schemas.js';
import type { Person } from '../users/schemas.js';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Newest first, by the device's time. The cursor of the first page is later than any check-in. */
export function listFeedCheckIns(
  database: Database,
  pactId: string,
  cursor: Cursor | undefined,
  limit: number,
): Promise<(CheckIn & { person: Person })[]> {
  return queryRows(
    database,
    `SELECT ${CHECK_IN_COLUMNS}, (SELECT person FROM people WHERE id = check_ins.user_id) AS person
     FROM check_ins
     WHERE pact_id = $1 AND (checked_in_at, id) < ($2, $3)
     ORDER BY checked_in_at DESC, id DESC
     LIMIT $4`,
    [pactId, cursor?.instant ?? 'infinity', cursor?.id ?? NIL_UUID, limit],
  );
}

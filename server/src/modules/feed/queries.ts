import { queryRows, type Database } from '../../db/query.js';
import type { VoteChoice } from '../../domain/polls.js';
import type { RoundState } from '../../domain/round-states.js';
import { getCursorValues, type Cursor } from '../../http/cursor.js';
import { CHECK_IN_COLUMNS } from '../check-ins/queries.js';
import type { CheckIn } from '../check-ins/schemas.js';
import type { Person } from '../users/schemas.js';

export interface FeedRow extends CheckIn {
  person: Person;
  roundState: RoundState;
  poll: { id: string; result: VoteChoice | null } | null;
}

/** Newest first, by the device's time. */
export function listFeedRows(
  database: Database,
  { pactId, viewerId }: { pactId: string; viewerId: string },
  cursor: Cursor | undefined,
  limit: number,
): Promise<FeedRow[]> {
  return queryRows(
    database,
    `SELECT ${CHECK_IN_COLUMNS}, (SELECT person FROM people WHERE id = check_ins.user_id) AS person,
       (SELECT state FROM rounds WHERE id = check_ins.round_id) AS "roundState",
       (SELECT json_build_object('id', polls.id, 'result', polls.result)
        FROM challenges JOIN polls ON polls.id = challenges.poll_id
        WHERE challenges.check_in_id = check_ins.id) AS poll
     FROM check_ins
     WHERE pact_id = $1 AND (checked_in_at, id) < ($3, $4) AND is_visible($2, user_id)
     ORDER BY checked_in_at DESC, id DESC
     LIMIT $5`,
    [pactId, viewerId, ...getCursorValues(cursor), limit],
  );
}

import { queryRow, type Database } from '../../db/query.js';
import type { LocalDate } from '../../domain/dates.js';
import { SELECT_UNREAD_COUNT } from '../inbox/queries.js';
import { SELECT_PET, type PetRow } from '../pets/queries.js';

/** A false flag means that the list is empty. A true one means only that it needs to be read. */
interface HomeSignals extends PetRow {
  unreadCount: number;
  mayHaveJoinRequests: boolean;
  mayHaveHelpRequests: boolean;
  mayHavePolls: boolean;
  mayHaveUnseenMiss: boolean;
}

/**
 * Most of Home's lists are usually empty, and this one statement saves reading each of them. It
 * also carries the pet.
 */
export function getHomeSignals(
  database: Database,
  userId: string,
  times: { now: Date; helpSince: Date; missSince: LocalDate },
): Promise<HomeSignals> {
  return queryRow(
    database,
    `WITH joined AS (SELECT pact_id FROM memberships WHERE user_id = $1 AND status = 'active')
     SELECT pet.*, (${SELECT_UNREAD_COUNT}) AS "unreadCount",
       EXISTS (SELECT FROM pacts JOIN memberships ON memberships.pact_id = pacts.id
         WHERE pacts.owner_id = $1 AND memberships.status = 'requested') AS "mayHaveJoinRequests",
       EXISTS (SELECT FROM joined JOIN help_requests USING (pact_id)
         WHERE created_at > $3) AS "mayHaveHelpRequests",
       EXISTS (SELECT FROM joined JOIN polls USING (pact_id)
         WHERE result IS NULL) AS "mayHavePolls",
       EXISTS (SELECT FROM round_days LEFT JOIN check_ins USING (participant_id, date)
         WHERE round_days.user_id = $1 AND date >= $4 AND NOT is_miss_seen
           AND coalesce(status = 'rejected', off_reason IS NULL AND closes_at < $2)
       ) AS "mayHaveUnseenMiss"
     FROM (${SELECT_PET}) AS pet`,
    [userId, times.now, times.helpSince, times.missSince],
  );
}

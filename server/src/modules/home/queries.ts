import { queryRow, type Database } from '../../db/query.js';
import type { LocalDate } from '../../domain/dates.js';
import type { DateBounds } from '../../domain/date-bounds.js';
import { SELECT_UNREAD_COUNT } from '../inbox/queries.js';
import { CURRENT_OVERVIEWS, type PactOverview } from '../pacts/overview-queries.js';
import { SELECT_PET, type PetRow } from '../pets/queries.js';
import { selectStreakHistory, type StreakHistory } from '../streaks/queries.js';

/** A false flag means that its list is empty. A true one means only that it needs to be read. */
interface HomeSignals {
  mayHaveJoinRequests: boolean;
  mayHaveHelpRequests: boolean;
  mayHaveChallenges: boolean;
  mayHaveDayOffRequests: boolean;
}

interface HomeRow extends PetRow {
  pacts: PactOverview[];
  history: StreakHistory;
  signals: HomeSignals;
  unreadCount: number;
}

const SELECT_SIGNALS = `
  SELECT
    EXISTS (SELECT FROM pacts JOIN memberships ON memberships.pact_id = pacts.id
      WHERE pacts.owner_id = $1 AND memberships.status = 'requested') AS "mayHaveJoinRequests",
    EXISTS (SELECT FROM help_requests
      WHERE pact_id = ANY (joined.ids) AND created_at > $3) AS "mayHaveHelpRequests",
    'challenge' = ANY (open_polls.kinds) AS "mayHaveChallenges",
    'day_off' = ANY (open_polls.kinds) AS "mayHaveDayOffRequests"
  FROM (SELECT array_agg(pact_id) AS ids FROM memberships
        WHERE user_id = $1 AND status = 'active') AS joined,
  LATERAL (SELECT coalesce(array_agg(kind), '{}') AS kinds FROM polls
           WHERE pact_id = ANY (joined.ids) AND result IS NULL) AS open_polls`;

const SELECT_HISTORY = selectStreakHistory({
  closedDate: '$4',
  unopenedDate: '$5',
  includedDate: '$6',
});

const SELECT_HOME = `
  SELECT pet.*, ${CURRENT_OVERVIEWS} AS pacts,
    (SELECT row_to_json(history) FROM (${SELECT_HISTORY}) AS history) AS history,
    (SELECT row_to_json(signals) FROM (${SELECT_SIGNALS}) AS signals) AS signals,
    (${SELECT_UNREAD_COUNT}) AS "unreadCount"
  FROM (${SELECT_PET}) AS pet`;

/** All that a usual Home needs, in one statement. Its other lists are empty most of the time. */
export function getHomeRow(
  database: Database,
  userId: string,
  times: { now: Date; helpSince: Date; missSince: LocalDate; dateBounds: DateBounds },
): Promise<HomeRow> {
  const { now, helpSince, missSince, dateBounds } = times;
  const { closedDate, unopenedDate } = dateBounds;
  const values = [userId, now, helpSince, closedDate, unopenedDate, missSince];
  return queryRow(database, SELECT_HOME, values);
}

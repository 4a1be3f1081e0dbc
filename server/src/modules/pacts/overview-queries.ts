import { queryRows, type Database } from '../../db/query.js';
import type { Round } from '../rounds/schemas.js';
import { PACT_COLUMNS, type PactRecord } from './queries.js';
import type { Pact } from './schemas.js';

export interface PactOverview extends PactRecord {
  membership: Pact['membership'];
  members: Pact['members'];
  /** The latest round. Its instants are strings, because they arrive inside JSON. */
  round:
    | (Omit<Round, 'endsAt' | 'settlesAt'> & {
        endsAt: string;
        settlesAt: string | null;
        ownerHadPro: boolean;
      })
    | null;
  /** The viewer's participant in that round. */
  participantId: string | null;
}

/** `current` is the pacts on Home; `all` adds the ended, archived and requested ones. */
export type PactFilter = 'current' | 'all' | { pactId: string };

const SELECT_OVERVIEWS = `
  SELECT ${PACT_COLUMNS}, viewer.status AS membership, to_json(round) AS round,
    (SELECT id FROM participants WHERE round_id = round.id AND user_id = $1) AS "participantId",
    (SELECT json_agg(
        json_build_object(
          'id', people.id, 'displayName', people.display_name, 'species', people.species,
          'lastKeptDate', (
            SELECT check_ins.date FROM check_ins
            WHERE check_ins.status <> 'rejected' AND check_ins.participant_id =
              (SELECT id FROM participants WHERE round_id = round.id AND user_id = people.id)
              AND (SELECT is_visible($1, people.id))
            ORDER BY check_ins.date DESC LIMIT 1)
        ) ORDER BY memberships.joined_at, people.id)
     FROM memberships JOIN people ON people.id = memberships.user_id
     WHERE memberships.pact_id = pacts.id AND memberships.status = 'active') AS members
  FROM memberships AS viewer
  JOIN pacts ON pacts.id = viewer.pact_id
  JOIN people AS owner ON owner.id = pacts.owner_id
  LEFT JOIN LATERAL (
    SELECT id, index, state, start_date AS "startDate", end_date AS "endDate", ends_at AS "endsAt",
      settles_at AS "settlesAt", owner_had_pro AS "ownerHadPro"
    FROM rounds WHERE pact_id = pacts.id ORDER BY index DESC LIMIT 1
  ) AS round ON true
  WHERE viewer.user_id = $1 AND viewer.status IN ('requested', 'active')`;

const IS_CURRENT = `viewer.status = 'active' AND pacts.state IN ('recruiting', 'active')`;

export function listPactOverviews(
  database: Database,
  viewerId: string,
  filter: PactFilter,
): Promise<PactOverview[]> {
  if (typeof filter === 'object') {
    return queryRows(database, `${SELECT_OVERVIEWS} AND pacts.id = $2`, [viewerId, filter.pactId]);
  }
  const condition = filter === 'current' ? IS_CURRENT : 'true';
  return queryRows(
    database,
    `${SELECT_OVERVIEWS} AND ${condition} ORDER BY viewer.requested_at, pacts.id`,
    [viewerId],
  );
}

import { queryRow, type Database } from '../../db/query.js';
import { selectDays, type UnscoredDay } from '../days/view-queries.js';
import type { Round } from '../rounds/schemas.js';
import type { Person } from '../users/schemas.js';
import { PACT_TERMS } from './queries.js';
import type { Pact } from './schemas.js';

/** The latest round. Its instants are strings, because they arrive inside JSON. */
export interface RoundOverview extends Omit<Round, 'endsAt' | 'settlesAt'> {
  endsAt: string;
  settlesAt: string | null;
  ownerHadPro: boolean;
  /** The viewer's. Null for one who joined after the round had ended. */
  days: UnscoredDay[] | null;
}

export interface PactOverview extends Pick<
  Pact,
  'id' | 'state' | 'terms' | 'timeZone' | 'membership' | 'members'
> {
  owner: Person;
  inviteCode: string;
  round: RoundOverview | null;
}

const SELECT_MEMBERS = `
  SELECT coalesce(json_agg(member), '[]') FROM (
    SELECT people.id, people.display_name AS "displayName", people.species,
      (SELECT date FROM check_ins
       WHERE status <> 'rejected'
         AND participant_id =
           (SELECT id FROM participants WHERE round_id = round.id AND user_id = people.id)
         AND people.id NOT IN (SELECT user_id FROM hidden_pairs WHERE viewer_id = $1)
       ORDER BY date DESC LIMIT 1) AS "lastKeptDate"
    FROM memberships JOIN people ON people.id = memberships.user_id
    WHERE memberships.pact_id = pacts.id AND memberships.status = 'active'
    ORDER BY memberships.joined_at, people.id
  ) AS member`;

const VIEWER_DAYS = selectDays(
  'participant_id = (SELECT id FROM participants WHERE round_id = rounds.id AND user_id = $1)',
);

/** The PactOverviews of the user `$1` that match `condition`, as a JSON array. */
function selectOverviews(condition: string): string {
  return `(
    SELECT coalesce(json_agg(pact), '[]') FROM (
      SELECT pacts.id, pacts.state, ${PACT_TERMS} AS terms, pacts.time_zone AS "timeZone",
        (SELECT person FROM people WHERE id = pacts.owner_id) AS owner,
        pacts.invite_code AS "inviteCode", viewer.status AS membership,
        (${SELECT_MEMBERS}) AS members, row_to_json(round) AS round
      FROM memberships AS viewer
      JOIN pacts ON pacts.id = viewer.pact_id
      LEFT JOIN LATERAL (
        SELECT id, index, state, start_date AS "startDate", end_date AS "endDate",
          ends_at AS "endsAt", settles_at AS "settlesAt", owner_had_pro AS "ownerHadPro",
          ${VIEWER_DAYS} AS days
        FROM rounds WHERE pact_id = pacts.id ORDER BY index DESC LIMIT 1
      ) AS round ON true
      WHERE viewer.user_id = $1 AND viewer.status IN ('requested', 'active') AND ${condition}
      ORDER BY viewer.requested_at, pacts.id
    ) AS pact)`;
}

/** The pacts on Home. */
export const CURRENT_OVERVIEWS = selectOverviews(
  `viewer.status = 'active' AND pacts.state IN ('recruiting', 'active')`,
);
const SELECT_ALL = `SELECT ${selectOverviews('true')} AS pacts`;
const SELECT_ONE = `SELECT ${selectOverviews('pacts.id = $2')} AS pacts`;

/** Includes the ended, archived and requested pacts. `pactId` selects one of them. */
export async function listPactOverviews(
  database: Database,
  viewerId: string,
  pactId?: string,
): Promise<PactOverview[]> {
  const [text, values] = pactId ? [SELECT_ONE, [viewerId, pactId]] : [SELECT_ALL, [viewerId]];
  return (await queryRow<{ pacts: PactOverview[] }>(database, text, values)).pacts;
}

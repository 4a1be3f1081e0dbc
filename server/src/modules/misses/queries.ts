import { execute, queryRows, type Database } from '../../db/query.js';
import type { LocalDate } from '../../domain/dates.js';
import { PACT_SUMMARY } from '../pacts/summary.js';
import type { Miss, MissKey } from './schemas.js';

export interface Participation extends Pick<Miss, 'pact' | 'person' | 'roundId'> {
  participantId: string;
  roundStartDate: LocalDate;
  seenDates: LocalDate[];
}

/** The visible, present members of the rounds that end on or after `$2`. */
const SELECT_PARTICIPATIONS = `
  SELECT participants.id AS "participantId", ${PACT_SUMMARY} AS pact, people.person,
    rounds.id AS "roundId", rounds.start_date AS "roundStartDate",
    ARRAY(SELECT date::text FROM round_days
      WHERE participant_id = participants.id AND date >= $2 AND is_miss_seen) AS "seenDates"
  FROM memberships
  JOIN pacts ON pacts.id = memberships.pact_id
  JOIN rounds ON rounds.pact_id = memberships.pact_id AND rounds.end_date >= $2
  JOIN participants
    ON participants.round_id = rounds.id AND participants.user_id = memberships.user_id
  JOIN people ON people.id = memberships.user_id
  WHERE memberships.status = 'active' AND is_visible($1, memberships.user_id)`;

/** Those of all members of `pactId`, or without it the viewer's own in all pacts. */
export function listParticipations(
  database: Database,
  viewerId: string,
  since: LocalDate,
  pactId?: string,
): Promise<Participation[]> {
  const order = 'ORDER BY memberships.joined_at, participants.id';
  return pactId
    ? queryRows(database, `${SELECT_PARTICIPATIONS} AND memberships.pact_id = $3 ${order}`, [
        viewerId,
        since,
        pactId,
      ])
    : queryRows(database, `${SELECT_PARTICIPATIONS} AND memberships.user_id = $1 ${order}`, [
        viewerId,
        since,
      ]);
}

export async function updateMissesAsSeen(
  database: Database,
  userId: string,
  misses: MissKey[],
): Promise<void> {
  await execute(
    database,
    `UPDATE round_days SET is_miss_seen = true
     FROM json_to_recordset($2) AS miss ("roundId" uuid, date date)
     JOIN participants ON participants.round_id = miss."roundId" AND participants.user_id = $1
     WHERE round_days.participant_id = participants.id AND round_days.date = miss.date`,
    [userId, JSON.stringify(misses)],
  );
}

import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { DateRange } from '../../domain/dates.js';
import type { Cheer, CheerRequest } from './schemas.js';

// checkInId comes from the day, so a message on a missed day follows a check-in that syncs later.
export const SELECT_CHEERS = `
  SELECT cheers.id, cheers.pact_id AS "pactId", cheers.round_id AS "roundId", cheers.date,
    check_ins.id AS "checkInId", cheers.target_user_id AS "targetUserId", people.person AS "from",
    cheers.seal, cheers.text, cheers.created_at AS "createdAt"
  FROM cheers
  JOIN people ON people.id = cheers.from_user_id
  LEFT JOIN check_ins
    ON check_ins.participant_id = cheers.participant_id AND check_ins.date = cheers.date`;

export function findCheer(database: Database, cheerId: string): Promise<Cheer | null> {
  return queryOptionalRow(database, `${SELECT_CHEERS} WHERE cheers.id = $1`, [cheerId]);
}

const VISIBLE_OLDEST_FIRST = `is_visible($1, cheers.from_user_id)
  ORDER BY cheers.created_at, cheers.id`;

export function listCheersForCheckIns(
  database: Database,
  viewerId: string,
  checkInIds: string[],
): Promise<Cheer[]> {
  const text = `${SELECT_CHEERS} WHERE check_ins.id = ANY ($2) AND ${VISIBLE_OLDEST_FIRST}`;
  return queryRows(database, text, [viewerId, checkInIds]);
}

export function listCheersForDays(
  database: Database,
  viewerId: string,
  days: { participantId: string; date: string }[],
): Promise<Cheer[]> {
  return queryRows(
    database,
    `${SELECT_CHEERS}
     WHERE (cheers.participant_id, cheers.date) IN (SELECT * FROM unnest($2::uuid[], $3::date[]))
       AND ${VISIBLE_OLDEST_FIRST}`,
    [viewerId, days.map((day) => day.participantId), days.map((day) => day.date)],
  );
}

export function listReceivedCheers(
  database: Database,
  userId: string,
  range: DateRange,
): Promise<Cheer[]> {
  return queryRows(
    database,
    `${SELECT_CHEERS}
     WHERE cheers.target_user_id = $1 AND cheers.date BETWEEN $2 AND $3 AND ${VISIBLE_OLDEST_FIRST}`,
    [userId, range.startDate, range.endDate],
  );
}

/** Returns false when the id is taken. */
export async function insertCheer(
  database: Database,
  cheer: CheerRequest & { pactId: string; participantId: string; fromUserId: string },
  now: Date,
): Promise<boolean> {
  const { id, pactId, roundId, participantId, date, targetUserId, fromUserId, seal, text } = cheer;
  const rowCount = await executeSql(
    database,
    `INSERT INTO cheers (id, pact_id, round_id, participant_id, date, target_user_id, from_user_id,
       seal, text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING`,
    [id, pactId, roundId, participantId, date, targetUserId, fromUserId, seal, text, now],
  );
  return rowCount > 0;
}

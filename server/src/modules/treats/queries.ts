import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { getCursorValues } from '../../http/cursor.js';
import { PACT_SUMMARY } from '../pacts/summary.js';
import { selectVisiblePerson } from '../users/queries.js';
import type { Treat, TreatQuery } from './schemas.js';

/** The people whom the treaters of `rounds` treat, as the user `$1` sees them. */
const FROM_RECIPIENTS = `
  FROM participants
  JOIN memberships ON memberships.pact_id = rounds.pact_id
    AND memberships.user_id = participants.user_id AND memberships.status = 'active'
  WHERE participants.round_id = rounds.id AND NOT participants.is_treater
    AND is_visible($1, participants.user_id)`;

/**
 * The treats of the user `$1`. Leaving a pact gives up a treat that is owed, but cancels no debt.
 * PostgreSQL evaluates the subqueries of the select list only for the rows of the page.
 */
const SELECT_TREATS = `
  SELECT treater.id, CASE WHEN viewer.is_treater THEN 'owing' ELSE 'owed' END AS direction,
    ${PACT_SUMMARY} AS pact, membership.status = 'active' AS "isMember", pacts.stakes,
    rounds.id AS "roundId", rounds.index AS "roundIndex", rounds.ends_at AS "roundEndsAt",
    rounds.state = 'closed' AS "isFinal",
    (SELECT person FROM people WHERE id = treater.user_id) AS treater,
    (SELECT json_agg((SELECT person FROM people WHERE id = participants.user_id)
       ORDER BY memberships.joined_at, participants.user_id) ${FROM_RECIPIENTS}) AS recipients,
    (SELECT starts_at FROM meal_slots
     WHERE id = rounds.meal_slot_id AND membership.status = 'active') AS "mealTime",
    treater.treat_done_at AS "doneAt", ${selectVisiblePerson('treater.treat_done_by')} AS "doneBy"
  FROM participants AS viewer
  JOIN rounds ON rounds.id = viewer.round_id AND rounds.state IN ('recap', 'closed')
  JOIN pacts ON pacts.id = rounds.pact_id AND pacts.stakes IS NOT NULL
  JOIN memberships AS membership ON membership.pact_id = pacts.id AND membership.user_id = $1
  JOIN participants AS treater ON treater.round_id = rounds.id AND treater.is_treater
  WHERE viewer.user_id = $1 AND treater.user_id IS NOT NULL
    AND CASE WHEN treater.id = viewer.id THEN EXISTS (SELECT ${FROM_RECIPIENTS})
      ELSE NOT viewer.is_treater AND membership.status = 'active' AND is_visible($1, treater.user_id)
    END`;

export function findTreat(
  database: Database,
  viewerId: string,
  treatId: string,
): Promise<Treat | null> {
  return queryOptionalRow(database, `${SELECT_TREATS} AND treater.id = $2`, [viewerId, treatId]);
}

/** Newest first. A null `limit` lists all. */
export function listTreats(
  database: Database,
  viewerId: string,
  { status, cursor }: TreatQuery,
  limit: number | null,
): Promise<Treat[]> {
  return queryRows(
    database,
    `${SELECT_TREATS} AND (rounds.ends_at, treater.id) < ($2, $3)
       AND ($4::text IS NULL OR ($4 = 'done') = (treater.treat_done_at IS NOT NULL))
     ORDER BY rounds.ends_at DESC, treater.id DESC LIMIT $5`,
    [viewerId, ...getCursorValues(cursor), status, limit],
  );
}

/** A null `mark` reopens the treat. Changes nothing when the treat already has that status. */
export async function updateTreatMark(
  transaction: Transaction,
  treatId: string,
  mark: { doneAt: Date; doneBy: string } | null,
): Promise<void> {
  await executeSql(
    transaction,
    `UPDATE participants SET treat_done_at = $2, treat_done_by = $3
     WHERE id = $1 AND (treat_done_at IS NULL) <> ($2::timestamptz IS NULL)`,
    [treatId, mark?.doneAt, mark?.doneBy],
  );
}

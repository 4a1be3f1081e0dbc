import { executeSql, queryRow, type Database } from '../../db/query.js';
import type { DateBounds } from '../../domain/date-bounds.js';
import type { StreakCheckpoint } from '../../domain/streak.js';
import { selectParticipations, type Participation } from '../history/queries.js';

export interface StreakHistory {
  revision: number;
  checkpoint: StreakCheckpoint | null;
  /** The days after the checkpoint, or all days without one. */
  participations: Participation[];
}

/**
 * The StreakHistory of the user `$1`, given the placeholders of its dates. The days reach back to
 * `includedDate` even if the checkpoint is later. A checkpoint after `closedDate`, which a clock that
 * was set back can leave behind, is ignored.
 */
export function selectStreakHistory({
  closedDate,
  unopenedDate,
  includedDate = 'NULL',
}: DateBounds & { includedDate?: string }): string {
  const startDate = `least(coalesce(checkpoint."throughDate" + 1, '-infinity'), ${includedDate})`;
  return `
    SELECT coalesce(stored.revision, 0) AS revision, to_json(checkpoint) AS checkpoint,
      ${selectParticipations(startDate, unopenedDate)} AS participations
    FROM (SELECT) AS one_row
    LEFT JOIN streak_checkpoints AS stored ON stored.user_id = $1
    LEFT JOIN LATERAL (
      SELECT through_date AS "throughDate", count, last_kept_date AS "lastKeptDate"
      WHERE through_date <= ${closedDate}
    ) AS checkpoint ON true`;
}

const SELECT_STREAK_HISTORY = selectStreakHistory({ closedDate: '$2', unopenedDate: '$3' });

export function getStreakHistory(
  database: Database,
  userId: string,
  { closedDate, unopenedDate }: DateBounds,
): Promise<StreakHistory> {
  return queryRow(database, SELECT_STREAK_HISTORY, [userId, closedDate, unopenedDate]);
}

/** Stores nothing if the user's past has changed since `revision` was read, or the user is gone. */
export async function upsertCheckpoint(
  database: Database,
  userId: string,
  revision: number,
  { throughDate, count, lastKeptDate }: StreakCheckpoint,
): Promise<void> {
  await executeSql(
    database,
    `INSERT INTO streak_checkpoints AS stored (user_id, revision, through_date, count, last_kept_date)
     SELECT id, $2, $3, $4, $5 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE SET through_date = $3, count = $4, last_kept_date = $5
     WHERE stored.revision = $2`,
    [userId, revision, throughDate, count, lastKeptDate],
  );
}

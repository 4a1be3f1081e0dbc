import { execute, queryRow, type Database } from '../../db/query.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import type { CheckInStatus, OffReason } from '../../domain/days.js';
import type { Habit } from '../../domain/habits/registry.js';
import { DAYS_PER_WEEK } from '../../domain/scoring.js';
import type { StreakCheckpoint } from '../../domain/streak.js';

export interface Participation {
  pactId: string;
  roundId: string;
  habit: Habit;
  roundStartDate: LocalDate;
  /** Each day is `[date, closesAt, offReason, check-in status]`, in date order. */
  days: [LocalDate, string, OffReason | null, CheckInStatus | null][];
}

/** A workout week that reaches into a range is scored from all of its days. */
const WEEK_MARGIN_DAYS = DAYS_PER_WEEK - 1;

/** The Participations of the user `$1` between two date expressions, as a JSON array. */
function selectParticipations(startDate: string, endDate: string): string {
  return `(
    SELECT coalesce(json_agg(json_build_object(
      'pactId', pacts.id, 'roundId', rounds.id,
      'habit', pacts.habit, 'roundStartDate', rounds.start_date, 'days', history.days
    )), '[]')
    FROM (
      SELECT participant_id, json_agg(json_build_array(date, closes_at, off_reason, (
          SELECT status FROM check_ins
          WHERE participant_id = round_days.participant_id AND date = round_days.date
        )) ORDER BY date) AS days
      FROM round_days
      WHERE user_id = $1 AND date BETWEEN ${startDate} - ${WEEK_MARGIN_DAYS} AND ${endDate}
      GROUP BY participant_id
    ) AS history
    JOIN participants ON participants.id = history.participant_id
    JOIN rounds ON rounds.id = participants.round_id
    JOIN pacts ON pacts.id = rounds.pact_id)`;
}

export async function listParticipations(
  database: Database,
  userId: string,
  range: DateRange,
): Promise<Participation[]> {
  const row = await queryRow<{ participations: Participation[] }>(
    database,
    `SELECT ${selectParticipations('$2::date', `$3::date + ${WEEK_MARGIN_DAYS}`)} AS participations`,
    [userId, range.startDate, range.endDate],
  );
  return row.participations;
}

interface StreakHistory {
  revision: number;
  checkpoint: StreakCheckpoint | null;
  /** The days after the checkpoint, or all days without one. */
  participations: Participation[];
}

/** Ignores a checkpoint that lies after `closedDate`, which a clock set back can leave behind. */
export function getStreakHistory(
  database: Database,
  userId: string,
  dates: { closedDate: LocalDate; unopenedDate: LocalDate },
): Promise<StreakHistory> {
  const startDate = `coalesce(checkpoint."throughDate" + 1, '-infinity')`;
  return queryRow(
    database,
    `SELECT coalesce(stored.revision, 0) AS revision, to_json(checkpoint) AS checkpoint,
       ${selectParticipations(startDate, '$3')} AS participations
     FROM (SELECT) AS one_row
     LEFT JOIN streak_checkpoints AS stored ON stored.user_id = $1
     LEFT JOIN LATERAL (
       SELECT through_date AS "throughDate", count, last_kept_date AS "lastKeptDate"
       WHERE through_date <= $2
     ) AS checkpoint ON true`,
    [userId, dates.closedDate, dates.unopenedDate],
  );
}

/** Stores nothing if the user's past has changed since `revision` was read, or the user is gone. */
export async function upsertCheckpoint(
  database: Database,
  userId: string,
  revision: number,
  { throughDate, count, lastKeptDate }: StreakCheckpoint,
): Promise<void> {
  await execute(
    database,
    `INSERT INTO streak_checkpoints AS stored (user_id, revision, through_date, count, last_kept_date)
     SELECT id, $2, $3, $4, $5 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE SET through_date = $3, count = $4, last_kept_date = $5
     WHERE stored.revision = $2`,
    [userId, revision, throughDate, count, lastKeptDate],
  );
}

import { queryRow, type Database } from '../../db/query.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import type { CheckInStatus, OffReason } from '../../domain/days.js';
import type { Habit } from '../../domain/habits/registry.js';
import { DAYS_PER_WEEK } from '../../domain/scoring.js';

/** A user's days in one round. */
export interface Participation {
  participantId: string;
  pactId: string;
  roundId: string;
  habit: Habit;
  roundStartDate: LocalDate;
  /** Whether the user is still in the pact. */
  isMember: boolean;
  /** The dates whose missed-day screen the user has seen. */
  seenDates: LocalDate[] | null;
  /** Each day is `[date, closesAt in epoch milliseconds, offReason, check-in status]`, in order. */
  days: [LocalDate, number, OffReason | null, CheckInStatus | null][];
}

/** A workout week that reaches into a range is scored from all of its days. */
const WEEK_MARGIN_DAYS = DAYS_PER_WEEK - 1;

/**
 * The Participations of the user `$1` between two date expressions, as a JSON array. A week that
 * continues after `endDate` is incomplete.
 */
export function selectParticipations(startDate: string, endDate: string): string {
  return `(
    SELECT coalesce(json_agg(participation), '[]') FROM (
      SELECT participant_id AS "participantId", rounds.pact_id AS "pactId", rounds.id AS "roundId",
        (SELECT habit FROM pacts WHERE id = rounds.pact_id), rounds.start_date AS "roundStartDate",
        rounds.pact_id IN
          (SELECT pact_id FROM memberships WHERE user_id = $1 AND status = 'active') AS "isMember",
        history."seenDates", history.days
      FROM (
        SELECT participant_id, json_agg(date) FILTER (WHERE is_miss_seen) AS "seenDates",
          json_agg(json_build_array(date, (date_part('epoch', closes_at) * 1000)::bigint, off_reason, (
            SELECT status FROM check_ins
            WHERE participant_id = ordered_days.participant_id AND date = ordered_days.date
          ))) AS days
        FROM (
          SELECT * FROM round_days
          WHERE user_id = $1 AND date BETWEEN ${startDate} - ${WEEK_MARGIN_DAYS} AND ${endDate}
          ORDER BY participant_id, date
        ) AS ordered_days
        GROUP BY participant_id
      ) AS history
      JOIN rounds ON rounds.id = (SELECT round_id FROM participants WHERE id = participant_id)
    ) AS participation)`;
}

const SELECT_RANGE = `
  SELECT ${selectParticipations('$2::date', `$3::date + ${WEEK_MARGIN_DAYS}`)} AS participations`;

export async function listParticipations(
  database: Database,
  userId: string,
  range: DateRange,
): Promise<Participation[]> {
  const values = [userId, range.startDate, range.endDate];
  const row = await queryRow<{ participations: Participation[] }>(database, SELECT_RANGE, values);
  return row.participations;
}

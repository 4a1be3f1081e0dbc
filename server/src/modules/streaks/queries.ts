import { queryRow, type Database } from '../../db/query.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import type { CheckInStatus, OffReason } from '../../domain/days.js';
import type { Habit } from '../../domain/habits/registry.js';

export interface Participation {
  pactId: string;
  roundId: string;
  habit: Habit;
  roundStartDate: LocalDate;
  /** Each day is `[date, closesAt, offReason, check-in status]`, in date order. */
  days: [LocalDate, string, OffReason | null, CheckInStatus | null][];
}

interface HistoryChunk {
  participations: Participation[];
  /** The user's latest stored date before the range. */
  previousDate: LocalDate | null;
}

/** The user's days within `marginDays` of `range`, grouped by round. */
export function getHistoryChunk(
  database: Database,
  userId: string,
  range: DateRange,
  marginDays: number,
): Promise<HistoryChunk> {
  return queryRow(
    database,
    `WITH history AS (
       SELECT participant_id, json_agg(json_build_array(date, closes_at, off_reason, (
           SELECT status FROM check_ins
           WHERE participant_id = round_days.participant_id AND date = round_days.date
         )) ORDER BY date) AS days
       FROM round_days
       WHERE user_id = $1 AND date BETWEEN $2::date - $4::int AND $3::date + $4::int
       GROUP BY participant_id
     )
     SELECT
       coalesce(json_agg(json_build_object(
         'pactId', pacts.id, 'roundId', rounds.id,
         'habit', pacts.habit, 'roundStartDate', rounds.start_date, 'days', history.days
       )), '[]') AS participations,
       (SELECT max(date) FROM round_days WHERE user_id = $1 AND date < $2) AS "previousDate"
     FROM history
     JOIN participants ON participants.id = history.participant_id
     JOIN rounds ON rounds.id = participants.round_id
     JOIN pacts ON pacts.id = rounds.pact_id`,
    [userId, range.startDate, range.endDate, marginDays],
  );
}

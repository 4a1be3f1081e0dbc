import { queryRows, type Database } from '../../db/query.js';
import { listDates, type DateRange, type LocalDate } from '../../domain/dates.js';
import type { CheckInStatus, OffReason, ScorableDay } from '../../domain/days.js';

/** A day with only what scoring and the weight trends read. */
export interface ScoringDay extends ScorableDay {
  checkIn: { status: CheckInStatus; weightPctChange: number | null } | null;
}

/** Keyed by the day's index. It is null when no day has a value. */
type SparseColumn<Value> = Record<number, Value> | null;

/** One participant's days as columns, which cost a fraction of one row per day. */
interface DayColumns {
  participantId: string;
  /** One per date, in milliseconds since the epoch. */
  closingTimes: number[];
  offReasons: SparseColumn<OffReason>;
  checkInIndexes: number[] | null;
  /** Omits the valid ones. */
  checkInStatuses: SparseColumn<CheckInStatus>;
  weightPctChanges: SparseColumn<number>;
}

const SELECT_DAY_COLUMNS = `
  SELECT participants.id AS "participantId", day_columns.*, check_in_columns.*
  FROM participants,
  LATERAL (
    SELECT to_json(array_agg((date_part('epoch', closes_at) * 1000)::bigint)) AS "closingTimes",
      json_object_agg(date - $2, off_reason) FILTER (WHERE off_reason IS NOT NULL) AS "offReasons"
    FROM (SELECT date, closes_at, off_reason FROM round_days
          WHERE participant_id = participants.id AND date >= $2::date ORDER BY date) AS ordered_days
  ) AS day_columns,
  LATERAL (
    SELECT to_json(array_agg(date - $2)) AS "checkInIndexes",
      json_object_agg(date - $2, status) FILTER (WHERE status <> 'valid') AS "checkInStatuses",
      json_object_agg(date - $2, weight_pct_change) FILTER (WHERE weight_pct_change IS NOT NULL)
        AS "weightPctChanges"
    FROM check_ins WHERE participant_id = participants.id AND date >= $2
  ) AS check_in_columns
  WHERE participants.round_id = $1`;

function toScoringDays(columns: DayColumns, dates: LocalDate[]): ScoringDay[] {
  const { closingTimes, offReasons, checkInStatuses, weightPctChanges } = columns;
  const checkInIndexes = new Set(columns.checkInIndexes);
  return dates.map((date, index) => ({
    date,
    closesAt: new Date(closingTimes[index] ?? NaN),
    offReason: offReasons?.[index] ?? null,
    checkIn: checkInIndexes.has(index)
      ? {
          status: checkInStatuses?.[index] ?? 'valid',
          weightPctChange: weightPctChanges?.[index] ?? null,
        }
      : null,
  }));
}

/** Each participant's days in `range`, which must end with the round, in date order. */
export async function listScoringDaysByParticipant(
  database: Database,
  roundId: string,
  range: DateRange,
): Promise<Map<string, ScoringDay[]>> {
  const rows = await queryRows<DayColumns>(database, SELECT_DAY_COLUMNS, [
    roundId,
    range.startDate,
  ]);
  const dates = listDates(range);
  return new Map(rows.map((row) => [row.participantId, toScoringDays(row, dates)]));
}

import { queryRows, type Database } from '../../db/query.js';
import { listDates, type DateRange, type LocalDate } from '../../domain/dates.js';
import type { CheckInStatus, OffReason, ScorableDay } from '../../domain/days.js';

/** A day with only what scoring and the weight trends read. */
export interface LeanDay extends ScorableDay {
  checkIn: { status: CheckInStatus; weightPctChange: number | null } | null;
}

/** One participant's days as parallel arrays, which cost a fraction of one row per day. */
interface DayColumns {
  participantId: string;
  /** One element per date. `closesAt` is in milliseconds since the epoch. */
  days: { closesAt: number[]; offReason: (OffReason | null)[] };
  /** One element per check-in. The arrays are null without any. */
  checkIns: {
    dayIndex: number[] | null;
    status: CheckInStatus[] | null;
    weightPctChange: (number | null)[] | null;
  };
}

const SELECT_DAY_COLUMNS = `
  SELECT id AS "participantId",
    (SELECT json_build_object(
       'closesAt', array_agg((date_part('epoch', closes_at) * 1000)::bigint),
       'offReason', array_agg(off_reason))
     FROM (SELECT closes_at, off_reason FROM round_days
           WHERE participant_id = participants.id AND date >= $2 ORDER BY date) AS ordered_days
    ) AS days,
    (SELECT json_build_object(
       'dayIndex', array_agg(date - $2), 'status', array_agg(status),
       'weightPctChange', array_agg(weight_pct_change))
     FROM check_ins WHERE participant_id = participants.id AND date >= $2
    ) AS "checkIns"
  FROM participants WHERE round_id = $1`;

function toLeanDays({ days, checkIns }: DayColumns, dates: LocalDate[]): LeanDay[] {
  const leanDays: LeanDay[] = dates.map((date, index) => ({
    date,
    closesAt: new Date(days.closesAt[index] ?? NaN),
    offReason: days.offReason[index] ?? null,
    checkIn: null,
  }));
  checkIns.dayIndex?.forEach((dayIndex, index) => {
    const day = leanDays[dayIndex];
    const status = checkIns.status?.[index];
    if (day && status) {
      day.checkIn = { status, weightPctChange: checkIns.weightPctChange?.[index] ?? null };
    }
  });
  return leanDays;
}

/** Each participant's days in `range`, which must lie within the round, in date order. */
export async function listLeanDaysByParticipant(
  database: Database,
  roundId: string,
  range: DateRange,
): Promise<Map<string, LeanDay[]>> {
  const rows = await queryRows<DayColumns>(database, SELECT_DAY_COLUMNS, [
    roundId,
    range.startDate,
  ]);
  const dates = listDates(range);
  return new Map(rows.map((row) => [row.participantId, toLeanDays(row, dates)]));
}

import { formatInstant } from '../../db/instants.js';
import { queryRows, type Database } from '../../db/query.js';
import type { DateRange } from '../../domain/dates.js';
import type { Day } from './schemas.js';

export type UnscoredDay = Omit<Day, 'status'>;

const SELECT_DAY_CHECK_IN = `
  SELECT row_to_json(check_in) FROM (
    SELECT id, seal, ${formatInstant('checked_in_at')} AS "checkedInAt",
      is_synced_later AS "isSyncedLater", status, source, minutes,
      weight_pct_change AS "weightPctChange",
      EXISTS (SELECT FROM challenges WHERE check_in_id = check_ins.id) AS "wasChallenged"
    FROM check_ins WHERE participant_id = round_days.participant_id AND date = round_days.date
  ) AS check_in`;

/** The round_days that match `condition`, as a JSON array of UnscoredDay in date order, or null. */
export function selectDays(condition: string): string {
  return `(
    SELECT json_agg(day) FROM (
      SELECT date, ${formatInstant('opens_at')} AS "opensAt",
        ${formatInstant('closes_at')} AS "closesAt", ${formatInstant('target_at')} AS "targetAt",
        time_zone AS "timeZone", opens_label AS "opensLabel", closes_label AS "closesLabel",
        off_reason AS "offReason", holiday_name AS "holidayName",
        (${SELECT_DAY_CHECK_IN}) AS "checkIn"
      FROM round_days WHERE ${condition} ORDER BY date
    ) AS day)`;
}

const SELECT_DAYS_BY_PARTICIPANT = `
  SELECT participant.id,
    ${selectDays('participant_id = participant.id AND date BETWEEN $2 AND $3')} AS days
  FROM unnest($1::uuid[]) AS participant (id)`;

export async function listUnscoredDaysByParticipant(
  database: Database,
  participantIds: string[],
  range: DateRange,
): Promise<Map<string, UnscoredDay[]>> {
  const rows = await queryRows<{ id: string; days: UnscoredDay[] | null }>(
    database,
    SELECT_DAYS_BY_PARTICIPANT,
    [participantIds, range.startDate, range.endDate],
  );
  return new Map(rows.map(({ id, days }) => [id, days ?? []]));
}

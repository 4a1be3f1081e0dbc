import { executeSql, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { ScorableDay } from '../../domain/days.js';
import type { Habit } from '../../domain/habits/registry.js';
import type { DayWindow, ScheduledDay } from '../../domain/schedule.js';

/** A day as the rules read it. Responses use the days of view-queries.ts. */
type StoredDay = ScorableDay & { opensAt: Date };

/** In date order. */
export function listParticipantDays(
  database: Database,
  participantId: string,
): Promise<StoredDay[]> {
  return queryRows(
    database,
    `SELECT date, opens_at AS "opensAt", closes_at AS "closesAt", off_reason AS "offReason",
       (SELECT json_build_object('status', status) FROM check_ins
        WHERE participant_id = $1 AND date = round_days.date) AS "checkIn"
     FROM round_days WHERE participant_id = $1 ORDER BY date`,
    [participantId],
  );
}

const WINDOW_RECORD = `
  date date, "opensAt" timestamptz, "closesAt" timestamptz, "targetAt" timestamptz,
  "timeZone" text, "opensLabel" text, "closesLabel" text`;

/** Adds each of `userIds` to the round, with the same `days`. One who rejoins keeps their past days. */
export async function insertParticipants(
  transaction: Transaction,
  roundId: string,
  userIds: string[],
  days: ScheduledDay[],
): Promise<void> {
  await executeSql(
    transaction,
    `WITH participant AS (
       INSERT INTO participants (round_id, user_id) SELECT $1, unnest($2::uuid[])
       ON CONFLICT (round_id, user_id) DO UPDATE SET has_left = false
       RETURNING id, user_id
     )
     INSERT INTO round_days (participant_id, user_id, date, opens_at, closes_at, target_at,
       time_zone, opens_label, closes_label, off_reason, holiday_name)
     SELECT participant.id, participant.user_id, day.*
     FROM participant,
       json_to_recordset($3) AS day (${WINDOW_RECORD}, "offReason" text, "holidayName" text)
     ON CONFLICT (participant_id, date) DO UPDATE SET
       opens_at = excluded.opens_at, closes_at = excluded.closes_at, target_at = excluded.target_at,
       time_zone = excluded.time_zone, opens_label = excluded.opens_label,
       closes_label = excluded.closes_label, off_reason = excluded.off_reason,
       holiday_name = excluded.holiday_name, cancelled_at = NULL
     WHERE round_days.off_reason = 'not_member' AND excluded.off_reason IS DISTINCT FROM 'not_member'`,
    [roundId, userIds, JSON.stringify(days)],
  );
}

type ParticipantWindow = DayWindow & { participantId: string };

/** The days of `userId` in `roundIds` that follow the user's own zone. */
export function listMovableDays(
  transaction: Transaction,
  userId: string,
  roundIds: string[],
): Promise<(Pick<ParticipantWindow, 'participantId' | 'date' | 'opensAt'> & { habit: Habit })[]> {
  return queryRows(
    transaction,
    `SELECT participants.id AS "participantId", round_days.date, round_days.opens_at AS "opensAt",
       pacts.habit
     FROM participants
     JOIN round_days ON round_days.participant_id = participants.id
     JOIN rounds ON rounds.id = participants.round_id
     JOIN pacts ON pacts.id = rounds.pact_id
     WHERE participants.user_id = $1 AND rounds.id = ANY ($2) AND pacts.time_zone IS NULL`,
    [userId, roundIds],
  );
}

export async function updateWindows(
  transaction: Transaction,
  windows: ParticipantWindow[],
): Promise<void> {
  await executeSql(
    transaction,
    `UPDATE round_days SET opens_at = day."opensAt", closes_at = day."closesAt",
       target_at = day."targetAt", time_zone = day."timeZone",
       opens_label = day."opensLabel", closes_label = day."closesLabel"
     FROM json_to_recordset($1) AS day (${WINDOW_RECORD}, "participantId" uuid)
     WHERE round_days.participant_id = day."participantId" AND round_days.date = day.date`,
    [JSON.stringify(windows)],
  );
}

export function listLastDays(
  database: Database,
  round: { id: string; endDate: string },
): Promise<Pick<DayWindow, 'date' | 'timeZone' | 'closesAt'>[]> {
  return queryRows(
    database,
    `SELECT DISTINCT date, time_zone AS "timeZone", closes_at AS "closesAt"
     FROM participants JOIN round_days ON round_days.participant_id = participants.id
     WHERE participants.round_id = $1 AND round_days.date = $2
       AND round_days.user_id IS NOT NULL`,
    [round.id, round.endDate],
  );
}

/**
 * Turns off the days that have not closed, for `userId` or for everyone in the round. A check-in made
 * on such a day before `now` still counts, even if it syncs later.
 */
export async function cancelRemainingDays(
  transaction: Transaction,
  scope: { roundId: string; userId?: string },
  offReason: 'not_member' | 'ended',
  now: Date,
): Promise<void> {
  await executeSql(
    transaction,
    `UPDATE round_days SET off_reason = $3, holiday_name = NULL,
       cancelled_at = CASE WHEN off_reason IS NULL THEN $4::timestamptz ELSE cancelled_at END
     FROM participants
     WHERE participants.id = round_days.participant_id AND participants.round_id = $1
       AND participants.user_id = coalesce($2, participants.user_id)
       AND round_days.closes_at >= $4 AND round_days.off_reason IS DISTINCT FROM 'not_member'`,
    [scope.roundId, scope.userId, offReason, now],
  );
}

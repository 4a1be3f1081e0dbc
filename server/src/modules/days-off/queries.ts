import { execute, queryRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { LocalDate } from '../../domain/dates.js';

interface DayOffRecord {
  pollId: string;
  participantId: string;
  dates: LocalDate[];
}

const SELECT_REQUESTS = `
  SELECT poll_id AS "pollId", participant_id AS "participantId", dates::text[]
  FROM day_off_requests`;

export function getDayOffRecord(database: Database, pollId: string): Promise<DayOffRecord> {
  return queryRow(database, `${SELECT_REQUESTS} WHERE poll_id = $1`, [pollId]);
}

export function listDayOffRecords(database: Database, pollIds: string[]): Promise<DayOffRecord[]> {
  return queryRows(database, `${SELECT_REQUESTS} WHERE poll_id = ANY ($1)`, [pollIds]);
}

/** The dates of the participant's open requests. */
export async function listRequestedDates(
  database: Database,
  participantId: string,
): Promise<LocalDate[]> {
  const records = await queryRows<DayOffRecord>(
    database,
    `${SELECT_REQUESTS} JOIN polls ON polls.id = poll_id
     WHERE participant_id = $1 AND polls.result IS NULL`,
    [participantId],
  );
  return records.flatMap((record) => record.dates);
}

export async function insertDayOffRecord(
  transaction: Transaction,
  { pollId, participantId, dates }: DayOffRecord,
): Promise<void> {
  const text = 'INSERT INTO day_off_requests (poll_id, participant_id, dates) VALUES ($1, $2, $3)';
  await execute(transaction, text, [pollId, participantId, dates]);
}

/** Skips a date that has a check-in. One made before `now` still counts, even if it syncs later. */
export async function excuseDays(
  transaction: Transaction,
  { participantId, dates }: DayOffRecord,
  now: Date,
): Promise<void> {
  await execute(
    transaction,
    `UPDATE round_days SET off_reason = 'excused', cancelled_at = $3
     WHERE participant_id = $1 AND date = ANY ($2) AND off_reason IS NULL
       AND NOT EXISTS (SELECT FROM check_ins WHERE participant_id = $1 AND date = round_days.date)`,
    [participantId, dates, now],
  );
}

/** Excuses a date of an approved request that `excuseDays` skipped, once its check-in is deleted. */
export async function excuseApprovedDay(
  transaction: Transaction,
  { roundId, userId, date }: { roundId: string; userId: string; date: LocalDate },
  now: Date,
): Promise<void> {
  const [record] = await queryRows<DayOffRecord>(
    transaction,
    `${SELECT_REQUESTS} JOIN polls ON polls.id = poll_id
     WHERE polls.round_id = $1 AND polls.opened_by = $2 AND polls.result = 'yes' AND $3 = ANY (dates)`,
    [roundId, userId, date],
  );
  if (record) await excuseDays(transaction, { ...record, dates: [date] }, now);
}

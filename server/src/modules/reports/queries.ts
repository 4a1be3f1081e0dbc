import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { ReportDetails } from '../../mail/report-mail.js';
import type { Report, ReportRequest } from './schemas.js';

interface Subject {
  targetId: string;
  excerpt: string;
}

/** Each selects the author and the text of the subject `$1`. */
const SUBJECT_STATEMENTS: Record<ReportRequest['subjectType'], string> = {
  member: 'SELECT id AS "targetId", display_name AS excerpt FROM people WHERE id = $1',
  check_in: `SELECT user_id AS "targetId", concat_ws(' ', seal, date) AS excerpt
    FROM check_ins WHERE id = $1`,
  cheer: `SELECT from_user_id AS "targetId", concat_ws(' ', seal, text) AS excerpt
    FROM cheers WHERE id = $1`,
  help_reply: `SELECT user_id AS "targetId", concat_ws(' ', seal, text) AS excerpt
    FROM help_replies WHERE id = $1`,
};

export function findSubject(database: Database, request: ReportRequest): Promise<Subject | null> {
  return queryOptionalRow(database, SUBJECT_STATEMENTS[request.subjectType], [request.subjectId]);
}

/** Changes nothing when the id is taken. */
export async function insertReport(
  database: Database,
  report: ReportRequest & Subject & { reporterId: string },
  now: Date,
): Promise<void> {
  const { id, reporterId, targetId, subjectType, subjectId, excerpt, reason, details } = report;
  await executeSql(
    database,
    `INSERT INTO reports (id, reporter_id, target_id, subject_type, subject_id, excerpt, reason,
       details, created_at, sends_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9) ON CONFLICT DO NOTHING`,
    [id, reporterId, targetId, subjectType, subjectId, excerpt, reason, details ?? '', now],
  );
}

const SELECT_REPORTS = `
  SELECT id, subject_type AS "subjectType", reason, details, created_at AS "createdAt",
    (SELECT person FROM people WHERE id = target_id) AS person
  FROM reports WHERE reporter_id = $1`;

export function findReport(
  database: Database,
  reporterId: string,
  id: string,
): Promise<Report | null> {
  return queryOptionalRow(database, `${SELECT_REPORTS} AND id = $2`, [reporterId, id]);
}

export function listReports(database: Database, reporterId: string): Promise<Report[]> {
  return queryRows(database, `${SELECT_REPORTS} ORDER BY created_at DESC, id`, [reporterId]);
}

export function listDueReports(database: Database, now: Date): Promise<{ id: string }[]> {
  return queryRows(database, 'SELECT id FROM reports WHERE sends_at <= $1 ORDER BY sends_at', [
    now,
  ]);
}

/** Postpones a due report to `retryAt`, so that no other instance sends it meanwhile. */
export function claimReport(
  database: Database,
  id: string,
  times: { now: Date; retryAt: Date },
): Promise<ReportDetails | null> {
  return queryOptionalRow(
    database,
    `UPDATE reports SET sends_at = $3 WHERE id = $1 AND sends_at <= $2
     RETURNING id, subject_type AS "subjectType", subject_id AS "subjectId", excerpt, reason,
       details, created_at AS "createdAt",
       (SELECT person FROM people WHERE id = reporter_id) AS reporter,
       (SELECT person FROM people WHERE id = target_id) AS target,
       (SELECT jpeg FROM photos WHERE check_in_id = subject_id) AS photo`,
    [id, times.now, times.retryAt],
  );
}

export async function markReportSent(database: Database, id: string): Promise<void> {
  await executeSql(database, 'UPDATE reports SET sends_at = NULL WHERE id = $1', [id]);
}

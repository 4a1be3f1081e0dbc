import type { Dependencies } from '../../dependencies.js';
import { createFieldError, createIdConflictError } from '../../domain/errors.js';
import { listSharedPactIds } from '../memberships/queries.js';
import { createNotMemberError } from '../pacts/access.js';
import type { Caller } from '../users/caller.js';
import { sendReport } from './delivery.js';
import { findReport, findSubject, insertReport, listReports } from './queries.js';
import type { Report, ReportRequest } from './schemas.js';

/** Neither a block nor a removal prevents a report, and the response holds none of the content. */
export async function createReport(
  dependencies: Dependencies,
  caller: Caller,
  request: ReportRequest,
): Promise<Report> {
  const { pool, clock } = dependencies;
  const subject = await findSubject(pool, request);
  if (subject?.targetId === caller.id) {
    throw createFieldError('subjectId', "must not be the caller or the caller's content");
  }
  if (!subject || (await listSharedPactIds(pool, caller.id, subject.targetId)).length === 0) {
    throw createNotMemberError();
  }

  await insertReport(pool, { ...request, ...subject, reporterId: caller.id }, clock.now());
  const report = await findReport(pool, caller.id, request.id);
  if (!report) throw createIdConflictError();
  await sendReport(dependencies, report.id);
  return report;
}

export async function getReportList(
  { pool }: Dependencies,
  caller: Caller,
): Promise<{ reports: Report[] }> {
  return { reports: await listReports(pool, caller.id) };
}

import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, MINUTE_MS } from '../../domain/dates.js';
import { createReportMail } from '../../mail/report-mail.js';
import { claimReport, listDueReports, markReportSent } from './queries.js';

const RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Sends the report if it is due. Returns false when SMTP failed, which leaves it for a retry. */
export async function sendReport(
  { pool, clock, config, mailer, logger }: Dependencies,
  id: string,
): Promise<boolean> {
  const now = clock.now();
  const report = await claimReport(pool, id, {
    now,
    retryAt: addMilliseconds(now, RETRY_DELAY_MS),
  });
  if (!report) return true;
  try {
    await mailer.send(createReportMail(config.OPERATOR_EMAIL, report));
  } catch (error) {
    logger.warn({ error, reportId: id }, 'Sending a report failed, and will be retried');
    return false;
  }
  await markReportSent(pool, id);
  return true;
}

/** Stops at the first failure, because each attempt can take the whole SMTP timeout. */
export async function sendDueReports(dependencies: Dependencies): Promise<void> {
  for (const { id } of await listDueReports(dependencies.pool, dependencies.clock.now())) {
    if (!(await sendReport(dependencies, id))) return;
  }
}

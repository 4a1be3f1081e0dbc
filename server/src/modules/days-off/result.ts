import type { Change } from '../../change.js';
import type { VoteChoice } from '../../domain/polls.js';
import { notifyMembers } from '../inbox/notify.js';
import type { PollRecord } from '../polls/queries.js';
import { excuseDays, getDayOffRecord } from './queries.js';

export async function applyDayOffResult(
  change: Change,
  { id, pactId, subjectId }: PollRecord,
  result: VoteChoice,
): Promise<void> {
  const record = await getDayOffRecord(change.transaction, id);
  const isApproved = result === 'yes';
  if (isApproved) await excuseDays(change.transaction, record, change.now);
  const fields = { personId: subjectId, dayOffRequestId: id, dates: record.dates, isApproved };
  await notifyMembers(change, { pactId }, { type: 'day_off_resolved', ...fields });
}

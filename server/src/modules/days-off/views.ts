import type { Dependencies } from '../../dependencies.js';
import { getDayOffOutcome } from '../../domain/days-off.js';
import { createNotMemberError } from '../pacts/access.js';
import { listPollViews, type PollFilter } from '../polls/view-queries.js';
import { listDayOffRecords } from './queries.js';
import type { DayOffRequest } from './schemas.js';

export async function listDayOffRequests(
  { pool, clock }: Dependencies,
  viewerId: string,
  filter: PollFilter,
): Promise<DayOffRequest[]> {
  const polls = await listPollViews(pool, viewerId, { ...filter, kind: 'day_off' }, clock.now());
  if (polls.length === 0) return [];
  const pollIds = polls.map((poll) => poll.id);
  const records = await listDayOffRecords(pool, pollIds);
  return polls.flatMap(({ result, ...poll }) => {
    const dates = records.find((record) => record.pollId === poll.id)?.dates;
    return dates ? { ...poll, dates, outcome: getDayOffOutcome(result) } : [];
  });
}

export async function getDayOffRequest(
  dependencies: Dependencies,
  viewerId: string,
  pollId: string,
): Promise<DayOffRequest> {
  const [request] = await listDayOffRequests(dependencies, viewerId, { pollId });
  if (!request) throw createNotMemberError();
  return request;
}

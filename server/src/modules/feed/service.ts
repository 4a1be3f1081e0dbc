import type { Dependencies } from '../../dependencies.js';
import { getChallengeDeadline, getChallengeOutcome } from '../../domain/challenges.js';
import { LIMITS } from '../../domain/limits.js';
import { toPage, type Cursor } from '../../http/cursor.js';
import { listCheersForCheckIns } from '../cheers/queries.js';
import type { Cheer } from '../cheers/schemas.js';
import { requireMember } from '../pacts/access.js';
import type { Caller } from '../users/caller.js';
import { listFeedRows, type FeedRow } from './queries.js';
import type { FeedPage } from './schemas.js';

/** `cheers` can include those of other check-ins. */
export function toFeedItem(row: FeedRow, cheers: Cheer[]): FeedPage['items'][number] {
  const { person, poll, roundState, ...checkIn } = row;
  return {
    checkIn,
    person,
    cheers: cheers.filter((cheer) => cheer.checkInId === checkIn.id),
    challenge: poll && { id: poll.id, outcome: getChallengeOutcome(poll.result) },
    challengeableUntil: poll ? null : getChallengeDeadline(row),
  };
}

export async function getFeedPage(
  { pool }: Dependencies,
  viewer: Caller,
  pactId: string,
  cursor: Cursor | undefined,
): Promise<FeedPage> {
  await requireMember(pool, pactId, viewer.id);
  const pageSize = LIMITS.feedPageSize;
  const rows = await listFeedRows(pool, { pactId, viewerId: viewer.id }, cursor, pageSize + 1);
  const { items, nextCursor } = toPage(rows, pageSize, (row) => row.checkedInAt);
  const checkInIds = items.map((row) => row.id);
  const cheers = await listCheersForCheckIns(pool, viewer.id, checkInIds);
  return { items: items.map((row) => toFeedItem(row, cheers)), nextCursor };
}

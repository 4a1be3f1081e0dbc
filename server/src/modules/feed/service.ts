import type { Dependencies } from '../../dependencies.js';
import { LIMITS } from '../../domain/limits.js';
import { encodeCursor, type Cursor } from '../../http/cursor.js';
import { listCheersForCheckIns } from '../cheers/queries.js';
import { requireMember } from '../pacts/access.js';
import type { Caller } from '../users/caller.js';
import { listFeedCheckIns } from './queries.js';
import type { FeedPage } from './schemas.js';

export async function getFeedPage(
  { pool }: Dependencies,
  viewer: Caller,
  pactId: string,
  cursor: Cursor | undefined,
): Promise<FeedPage> {
  await requireMember(pool, pactId, viewer.id);
  // One extra row shows whether another page follows.
  const rows = await listFeedCheckIns(pool, pactId, cursor, LIMITS.feedPageSize + 1);
  const pageRows = rows.slice(0, LIMITS.feedPageSize);
  const checkInIds = pageRows.map((row) => row.id);
  const cheers = await listCheersForCheckIns(pool, checkInIds);
  const lastRow = rows.length > pageRows.length ? pageRows.at(-1) : undefined;
  return {
    items: pageRows.map(({ person, ...checkIn }) => ({
      checkIn,
      person,
      cheers: cheers.filter((cheer) => cheer.checkInId === checkIn.id),
    })),
    nextCursor: lastRow ? encodeCursor({ instant: lastRow.checkedInAt, id: lastRow.id }) : null,
  };
}

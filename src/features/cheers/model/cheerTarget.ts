import type { Cheer, FeedItem } from '@/shared/api/types';

/** The friend's day that a cheer is for. `checkInId` is null for a miss. */
export type CheerTarget = Pick<
  Cheer,
  'pactId' | 'roundId' | 'date' | 'checkInId' | 'targetUserId'
> & {
  targetName: string;
};

export function toCheerTarget({ checkIn, person }: FeedItem): CheerTarget {
  return {
    pactId: checkIn.pactId,
    roundId: checkIn.roundId,
    date: checkIn.date,
    checkInId: checkIn.id,
    targetUserId: person.id,
    targetName: person.displayName,
  };
}

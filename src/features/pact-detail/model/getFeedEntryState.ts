import type { FeedEntryRow } from '@/features/feed/model/buildFeedRows';
import { getEntryContext, type EntryContext } from '@/features/feed/model/describeFeedEntry';
import type { UndoKind } from '@/features/pact-types/PactTypeDefinition';
import { getUndoOffer } from '@/features/pacts/model/getUndoOffer';
import type { FeedItem, Habit, Pact, PactDetail } from '@/shared/api/types';

import { canCheerPerson } from './pactPredicates';

type FeedScope = {
  pact: Pact;
  detail: PactDetail | undefined;
  viewerId: string | null;
  now: Date;
  deviceTimeZone: string;
};

/** What a feed row draws. Each value stays identical when another row changes. */
export type FeedEntryState = EntryContext & {
  item: FeedItem;
  habit: Habit;
  isFirst: boolean;
  isUnsent: boolean;
  canCheer: boolean;
  undoKind: UndoKind | undefined;
};

export function getFeedEntryState(
  { item, isFirst, isUnsent }: FeedEntryRow,
  { pact, detail, viewerId, now, deviceTimeZone }: FeedScope,
): FeedEntryState {
  const undoOffer = item.person.id === viewerId ? getUndoOffer(pact, now) : null;
  // A check-in that survived a vote is valid again, but stays final.
  const canUndo = undoOffer?.checkIn.id === item.checkIn.id && item.challenge === null;
  return {
    ...(detail && getEntryContext(detail, item.checkIn, deviceTimeZone)),
    item,
    habit: pact.terms.habit,
    isFirst,
    isUnsent,
    canCheer: canCheerPerson(pact, item.person, viewerId),
    undoKind: canUndo ? undoOffer.kind : undefined,
  };
}

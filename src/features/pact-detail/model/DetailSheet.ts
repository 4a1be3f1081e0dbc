import type { CheerTarget } from '@/features/cheers/model/cheerTarget';
import type { Cheer, FeedItem, Person } from '@/shared/api/types';

import type { ManageAction } from './manageAction';

/** The sheet that is open over a pact's screen. A day is named by its keys, so the sheet stays live. */
export type DetailSheet =
  | { kind: 'rules' | 'members' | 'rounds' | 'newOwner' | 'ownerLeave' }
  | { kind: 'day'; participantId: string; date: string }
  | { kind: 'cheer'; target: CheerTarget }
  | { kind: 'checkInMenu' | 'challenge'; item: FeedItem }
  | { kind: 'memberMenu'; person: Person }
  | { kind: 'cheerMenu'; cheer: Cheer }
  | { kind: 'confirm'; action: ManageAction };

/** Replaces the open sheet. `null` closes it. */
export type SetDetailSheet = (sheet: DetailSheet | null) => void;

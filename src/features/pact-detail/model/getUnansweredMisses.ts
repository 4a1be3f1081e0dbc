import type { Cheer, PactDetail, Schemas } from '@/shared/api/types';

import { canCheerPerson } from './pactPredicates';

type Miss = Schemas['Miss'];

/** Each friend's latest miss, unless the viewer has left a message on it. Newest first. */
export function getUnansweredMisses(
  { pact, recentMisses }: PactDetail,
  viewerId: string | null,
): Miss[] {
  const isFromViewer = ({ from }: Cheer): boolean => from.id === viewerId;
  return recentMisses.filter(
    (miss) =>
      miss === recentMisses.find(({ person }) => person.id === miss.person.id) &&
      canCheerPerson(pact, miss.person, viewerId) &&
      !miss.messages.some(isFromViewer),
  );
}

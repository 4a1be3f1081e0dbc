import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { checkInQueueStore, isUnsent } from '@/features/check-ins/model/checkInQueue';
import { useUnsentCheckIns, useUnsentUndos } from '@/features/check-ins/model/useQueuedViews';
import { useCheckInSheetStore } from '@/features/pacts/model/checkInSheetStore';

import type { PetReaction } from './getPetGreeting';

const REACTION_LINE_MS = 3500;

/**
 * The latest check-in made on this device, unless it was undone or refused. Each passes through the
 * queue, and a refetch does not.
 */
function useLatestCheckInId(): string | undefined {
  const queuedIds = useUnsentCheckIns().map(({ id }) => id);
  const undoneIds = useUnsentUndos().map(({ id }) => id);
  const refusedIds = checkInQueueStore
    .useValue()
    .filter((entry) => !isUnsent(entry))
    .map(({ request }) => request.id);
  const [knownIds, setKnownIds] = useState(queuedIds);
  const [latestId, setLatestId] = useState<string>();
  const newId = queuedIds.find((id) => !knownIds.includes(id));
  if (newId !== undefined) {
    setKnownIds(queuedIds);
    setLatestId(newId);
  } else if (latestId && [...undoneIds, ...refusedIds].includes(latestId)) {
    setLatestId(undefined);
  }
  return latestId;
}

/** The reaction to a check-in waits until no sheet or screen covers the pet. */
export function usePetReaction(): { reaction: PetReaction; reactToTap: () => void } {
  const [reaction, setReaction] = useState<PetReaction>({ cause: null, count: 0 });
  const isFocused = useIsFocused();
  const isSheetOpen = useCheckInSheetStore((state) => state.pactId !== null);
  const checkInId = useLatestCheckInId();
  const [handledCheckInId, setHandledCheckInId] = useState(checkInId);

  if (isFocused && !isSheetOpen && checkInId && checkInId !== handledCheckInId) {
    setHandledCheckInId(checkInId);
    setReaction({ cause: 'checkIn', count: reaction.count + 1 });
  }

  useEffect(() => {
    if (reaction.cause === null) return;
    const timer = setTimeout(() => setReaction({ ...reaction, cause: null }), REACTION_LINE_MS);
    return () => clearTimeout(timer);
  }, [reaction]);

  const reactToTap = useCallback(
    () => setReaction(({ count }) => ({ cause: 'tap', count: count + 1 })),
    [],
  );

  return { reaction, reactToTap };
}

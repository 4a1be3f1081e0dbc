import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useHome, useUnsentCheckIns } from '@/features/check-ins/model/useQueuedViews';
import { useHasRecoverableMiss } from '@/features/health/model/useHasRecoverableMiss';
import { useIsAnySheetOpen } from '@/shared/ui/openSheets';

import { markMissesSeen } from '../api/missesApi';
import { unseenMissesQuery } from '../model/missQueries';
import { getMissKey, shownMissStore } from '../model/shownMisses';

/**
 * Fetches the unseen misses on mount. It reports those already shown to the server, and opens the
 * screen for the others. A failed request needs no message, because the next mount repeats it.
 */
function MissCheck(): null {
  const query = useQuery({ ...unseenMissesQuery, refetchOnMount: 'always' });
  const isFresh = query.isSuccess && query.isFetchedAfterMount && query.fetchStatus === 'idle';
  const misses = isFresh ? query.data : undefined;
  const { mutate: markSeen } = useMutation({
    mutationFn: markMissesSeen,
    meta: { showsOwnError: true },
  });

  useEffect(() => {
    if (!misses) return;
    const shownKeys = shownMissStore.getValue();
    const shownMisses = misses.filter((miss) => shownKeys.includes(getMissKey(miss)));
    if (shownMisses.length > 0) markSeen(shownMisses);
    if (shownMisses.length < misses.length) router.navigate('/missed-day');
  }, [markSeen, misses]);

  return null;
}

/** Opens the missed-day screen over an idle Home, once neither the queue nor health data can undo a miss. */
export function MissedDayPresenter(): ReactNode {
  const { data: home, dataUpdatedAt } = useHome();
  const isFocused = useIsFocused();
  const isQueueSent = useUnsentCheckIns().length === 0;
  const isSheetOpen = useIsAnySheetOpen();
  const hasRecoverableMiss = useHasRecoverableMiss(home?.pacts ?? []);
  const isFinal = isQueueSent && !hasRecoverableMiss;
  if (!home?.hasUnseenMiss || !isFocused || !isFinal || isSheetOpen) return null;
  // `hasUnseenMiss` can stay true across a new miss, so each update of Home checks again.
  return <MissCheck key={dataUpdatedAt} />;
}

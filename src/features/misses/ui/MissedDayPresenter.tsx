import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useHome, useUnsentCheckIns } from '@/features/check-ins/model/useQueuedViews';
import { useRecoverableMisses } from '@/features/health/model/useRecoverableMisses';
import { useIsAnySheetOpen } from '@/shared/ui/openSheets';

import { markMissesSeen, type Miss } from '../api/missesApi';
import { unseenMissesQuery } from '../model/missQueries';
import { getMissKey, omitMisses, shownMissStore } from '../model/shownMisses';

/**
 * Fetches the unseen misses on mount. It reports those already shown to the server, and opens the
 * screen for the others, except those in `deferredKeys`. A failed request needs no message, because
 * the next mount repeats it.
 */
function MissCheck({ deferredKeys }: { deferredKeys: string[] }): null {
  const query = useQuery({ ...unseenMissesQuery, refetchOnMount: 'always' });
  const isFresh = query.isSuccess && query.isFetchedAfterMount && query.fetchStatus === 'idle';
  const misses = isFresh ? query.data : undefined;
  const { mutate: markSeen } = useMutation({
    mutationFn: markMissesSeen,
    meta: { showsOwnError: true },
  });

  const handleMisses = useEffectEvent((unseenMisses: Miss[]) => {
    const shownKeys = shownMissStore.getValue();
    const shownMisses = unseenMisses.filter((miss) => shownKeys.includes(getMissKey(miss)));
    if (shownMisses.length > 0) markSeen(shownMisses);
    const newMisses = omitMisses(unseenMisses, [...shownKeys, ...deferredKeys]);
    if (newMisses.length > 0) router.navigate('/missed-day');
  });
  useEffect(() => {
    if (misses) handleMisses(misses);
  }, [misses]);

  return null;
}

/** Opens the missed-day screen over an idle Home, for misses that neither the queue nor health data can undo. */
export function MissedDayPresenter(): ReactNode {
  const { data: home, dataUpdatedAt } = useHome();
  const isFocused = useIsFocused();
  const isQueueSent = useUnsentCheckIns().length === 0;
  const isSheetOpen = useIsAnySheetOpen();
  const recoverable = useRecoverableMisses(home?.pacts ?? []);
  const isSettled = isQueueSent && !recoverable.isReading;
  if (!home?.hasUnseenMiss || !isFocused || !isSettled || isSheetOpen) return null;

  const deferredKeys = recoverable.misses.map(getMissKey);
  // `hasUnseenMiss` can stay true across a new miss, so each update of Home checks again.
  return <MissCheck key={[dataUpdatedAt, ...deferredKeys].join()} deferredKeys={deferredKeys} />;
}

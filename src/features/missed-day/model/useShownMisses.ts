import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import type { Miss } from '@/features/misses/api/missesApi';
import { unseenMissesQuery } from '@/features/misses/model/missQueries';
import { getMissKey, recordShownMisses, shownMissStore } from '@/features/misses/model/shownMisses';
import { useUserId } from '@/features/session/model/sessionStore';
import { useSocketEvent } from '@/shared/api/socketEvents';
import { showErrorToast } from '@/shared/ui/toast';

/**
 * The misses that no earlier visit showed, kept live. Each is recorded when it appears, so that
 * every way of leaving counts, a terminated app included.
 */
export function useShownMisses(): UseQueryResult<Miss[]> {
  const userId = useUserId();
  const [earlierKeys] = useState(shownMissStore.getValue);
  const selectNewMisses = useCallback(
    (misses: Miss[]) => misses.filter((miss) => !earlierKeys.includes(getMissKey(miss))),
    [earlierKeys],
  );
  const query = useQuery({ ...unseenMissesQuery, select: selectNewMisses });
  const { data: misses, refetch } = query;

  useEffect(() => {
    if (misses) recordShownMisses(misses).catch(showErrorToast);
  }, [misses]);

  useSocketEvent('pact:update', () => void refetch());
  useSocketEvent('cheer:new', ({ targetUserId }) => {
    if (targetUserId === userId) void refetch();
  });

  return query;
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useRecoverableMisses } from '@/features/health/model/useRecoverableMisses';
import type { Miss } from '@/features/misses/api/missesApi';
import { unseenMissesQuery } from '@/features/misses/model/missQueries';
import {
  getMissKey,
  omitMisses,
  recordShownMisses,
  shownMissStore,
} from '@/features/misses/model/shownMisses';
import { useUserId } from '@/features/session/model/sessionStore';
import { useSocketEvent } from '@/shared/api/socketEvents';
import type { Pact } from '@/shared/api/types';
import { showErrorToast } from '@/shared/ui/toast';

/**
 * The misses that no earlier visit showed and that health data cannot undo, kept live. Each is
 * recorded when it appears, so that every way of leaving counts, a terminated app included.
 */
export function useShownMisses(pacts: readonly Pact[]): UseQueryResult<Miss[]> {
  const userId = useUserId();
  const [earlierKeys] = useState(shownMissStore.getValue);
  const deferredKeys = useRecoverableMisses(pacts).misses.map(getMissKey);
  const query = useQuery({
    ...unseenMissesQuery,
    select: (misses) => omitMisses(misses, [...earlierKeys, ...deferredKeys]),
  });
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

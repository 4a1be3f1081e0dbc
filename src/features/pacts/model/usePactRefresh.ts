import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { queryClient } from '@/shared/api/queryClient';
import { refreshQueries } from '@/shared/api/refreshQueries';
import { useSocketEvent } from '@/shared/api/socketEvents';
import type { Pact } from '@/shared/api/types';
import { toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';

import { getRecapQueryKey, homeQuery, refreshPact } from './pactQueries';
import { usePactEviction } from './usePactEviction';

/** True when the local date changed, or a window opened or closed, after `from` and up to `to`. */
function hasCrossedBoundary(pacts: readonly Pact[], from: Date, to: Date): boolean {
  if (toDateString(from) !== toDateString(to)) return true;
  return pacts
    .flatMap((pact) => pact.round?.days ?? [])
    .flatMap((day) => [Date.parse(day.opensAt), Date.parse(day.closesAt)])
    .some((boundary) => from.getTime() < boundary && boundary <= to.getTime());
}

/** Refetches when the server reports a change, and when time alone changes what is due. */
export function usePactRefresh(): void {
  useSocketEvent('pact:update', ({ pactId }) => refreshPact(pactId));
  useSocketEvent('meal:update', ({ pactId, roundId }) =>
    refreshQueries(getRecapQueryKey(pactId, roundId)),
  );
  usePactEviction();

  const pacts = useQuery(homeQuery).data?.pacts;
  const now = useNow();
  const previousNowRef = useRef(now);
  useEffect(() => {
    if (previousNowRef.current === now) return;
    if (hasCrossedBoundary(pacts ?? [], previousNowRef.current, now)) {
      void queryClient.invalidateQueries();
    }
    previousNowRef.current = now;
  }, [now, pacts]);
}

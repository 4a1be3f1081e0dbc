// Screens read pacts through these hooks, which lay the unsent check-ins over the server's data.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import {
  applyCheckInToDetail,
  applyCheckInToHome,
  applyCheckInToPacts,
} from '@/features/pacts/model/applyCheckIn';
import { getPactDetailQuery, homeQuery, pactListQuery } from '@/features/pacts/model/pactQueries';
import { useUserId } from '@/features/session/model/sessionStore';
import type { CheckIn, Home, Pact, PactDetail } from '@/shared/api/types';

import { checkInQueueStore, listUnsentCheckIns } from './checkInQueue';

export function useUnsentCheckIns(): CheckIn[] {
  const userId = useUserId();
  const entries = checkInQueueStore.useValue();
  return useMemo(() => (userId ? listUnsentCheckIns(entries, userId) : []), [entries, userId]);
}

function useQueueOverlay<Data>(
  applyCheckIn: (data: Data, checkIn: CheckIn, viewerId: string) => Data,
): (data: Data) => Data {
  const checkIns = useUnsentCheckIns();
  return useCallback(
    (data) =>
      checkIns.reduce((result, checkIn) => applyCheckIn(result, checkIn, checkIn.userId), data),
    [applyCheckIn, checkIns],
  );
}

export function useHome(): UseQueryResult<Home> {
  return useQuery({ ...homeQuery, select: useQueueOverlay(applyCheckInToHome) });
}

export function usePactList(): UseQueryResult<Pact[]> {
  return useQuery({ ...pactListQuery, select: useQueueOverlay(applyCheckInToPacts) });
}

export function usePactDetail(pactId: string): UseQueryResult<PactDetail> {
  return useQuery({ ...getPactDetailQuery(pactId), select: useQueueOverlay(applyCheckInToDetail) });
}

/** A current pact from Home's cache, which is there at once and offline. */
export function useHomePact(pactId: string): Pact | undefined {
  return useHome().data?.pacts.find((pact) => pact.id === pactId);
}

// Screens read pacts through these hooks, which lay the unsent changes over the server's data.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { applyCheckInToDetail, applyCheckInToPacts } from '@/features/pacts/model/applyCheckIn';
import { applyUndoToDetail, applyUndoToPacts } from '@/features/pacts/model/applyUndo';
import { getPactDetailQuery, homeQuery, pactListQuery } from '@/features/pacts/model/pactQueries';
import { useUserId } from '@/features/session/model/sessionStore';
import type { CheckIn, Home, Pact, PactDetail, UndoneCheckIn } from '@/shared/api/types';

import { checkInQueueStore, listUnsentCheckIns } from './checkInQueue';
import { applyOverlay, HOME_OVERLAY, type Overlay } from './queueOverlay';
import { listUnsentUndos, undoQueueStore } from './undoQueue';

const PACTS_OVERLAY = { applyUndo: applyUndoToPacts, applyCheckIn: applyCheckInToPacts };
const DETAIL_OVERLAY = { applyUndo: applyUndoToDetail, applyCheckIn: applyCheckInToDetail };

export function useUnsentCheckIns(): CheckIn[] {
  const userId = useUserId();
  const entries = checkInQueueStore.useValue();
  return useMemo(() => (userId ? listUnsentCheckIns(entries, userId) : []), [entries, userId]);
}

export function useUnsentUndos(): UndoneCheckIn[] {
  const entries = undoQueueStore.useValue();
  return useMemo(() => listUnsentUndos(entries), [entries]);
}

/** Returns a query's `select`. `overlay` must be a constant, or every render runs it again. */
export function useQueueOverlay<Data>(overlay: Overlay<Data>): (data: Data) => Data {
  const undos = useUnsentUndos();
  const checkIns = useUnsentCheckIns();
  return useCallback(
    (data) => applyOverlay(data, overlay, { undos, checkIns }),
    [overlay, undos, checkIns],
  );
}

export function useHome(): UseQueryResult<Home> {
  return useQuery({ ...homeQuery, select: useQueueOverlay(HOME_OVERLAY) });
}

export function usePactList(): UseQueryResult<Pact[]> {
  return useQuery({ ...pactListQuery, select: useQueueOverlay(PACTS_OVERLAY) });
}

export function usePactDetail(pactId: string): UseQueryResult<PactDetail> {
  return useQuery({ ...getPactDetailQuery(pactId), select: useQueueOverlay(DETAIL_OVERLAY) });
}

/** A current pact from Home's cache, which is there at once and offline. */
export function useHomePact(pactId: string): Pact | undefined {
  return useHome().data?.pacts.find((pact) => pact.id === pactId);
}

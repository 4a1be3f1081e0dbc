// Screens read pacts through these hooks, which lay the unsent changes over the server's data.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { applyCheckInToDetail, applyCheckInToPacts } from '@/features/pacts/model/applyCheckIn';
import { applyUndoToDetail, applyUndoToPacts } from '@/features/pacts/model/applyUndo';
import { getPactDetailQuery, homeQuery, pactListQuery } from '@/features/pacts/model/pactQueries';
import { useUserId } from '@/features/session/model/sessionStore';
import { queryClient } from '@/shared/api/queryClient';
import type { CheckIn, Home, Pact, PactDetail, UndoneCheckIn } from '@/shared/api/types';

import { checkInQueueStore, listUnsentCheckIns } from './checkInQueue';
import { applyOverlay, HOME_OVERLAY, type Overlay } from './queueOverlay';
import { listUnsentUndos, undoQueueStore } from './undoQueue';

type OwnProgress = Pick<Home, 'streak' | 'pacts'>;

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

function useHomeSelection<Selection>(select: (home: Home) => Selection): UseQueryResult<Selection> {
  const applyQueues = useQueueOverlay(HOME_OVERLAY);
  const selectFromHome = useCallback(
    (home: Home) => select(applyQueues(home)),
    [applyQueues, select],
  );
  return useQuery({ ...homeQuery, select: selectFromHome });
}

function selectOwnProgress({ streak, pacts }: Home): OwnProgress {
  return { streak, pacts: pacts.map((pact) => ({ ...pact, members: [] })) };
}

/** Home's streak and pacts without `members`, so that a friend's check-in does not change it. */
export function useOwnProgress(): UseQueryResult<OwnProgress> {
  return useHomeSelection(selectOwnProgress);
}

/** A current pact from Home's cache, which is there at once and offline. */
export function useHomePact(pactId: string | null): Pact | undefined {
  const findPact = useCallback(
    (home: Home) => home.pacts.find(({ id }) => id === pactId),
    [pactId],
  );
  return useHomeSelection(findPact).data;
}

/** Home has the current pacts, which fill the list until its first response. */
function getCurrentPacts(): Pact[] | undefined {
  const pacts = queryClient.getQueryData(homeQuery.queryKey)?.pacts;
  return pacts?.length ? pacts : undefined;
}

export function usePactList(): UseQueryResult<Pact[]> {
  return useQuery({
    ...pactListQuery,
    placeholderData: getCurrentPacts(),
    select: useQueueOverlay(PACTS_OVERLAY),
  });
}

export function usePactDetail(pactId: string): UseQueryResult<PactDetail> {
  return useQuery({ ...getPactDetailQuery(pactId), select: useQueueOverlay(DETAIL_OVERLAY) });
}

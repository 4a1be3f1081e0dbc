import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { checkInQueueStore } from '@/features/check-ins/model/checkInQueue';
import { useAcceptedUndos } from '@/features/check-ins/model/undoEvents';
import { undoQueueStore } from '@/features/check-ins/model/undoQueue';
import { useUnsentCheckIns } from '@/features/check-ins/model/useQueuedViews';
import { useUserId } from '@/features/session/model/sessionStore';
import { useSocketEvent } from '@/shared/api/socketEvents';
import type { CheckIn, UndoneCheckIn } from '@/shared/api/types';
import { toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';

import { getMonth } from './calendarDates';
import { patchCachedMonths, refreshHistory } from './historyCache';
import { getMonthQuery } from './historyQueries';
import { applyCheckInToDays, applyCheerToDays, applyUndoToDays } from './patchDays';

function cacheOwnCheckIn(checkIn: CheckIn): void {
  patchCachedMonths((days) => applyCheckInToDays(days, checkIn));
  // A late workout can reduce the shortfall that is scored on another date.
  if (checkIn.isSyncedLater) refreshHistory();
}

function evictCheckIn(undone: UndoneCheckIn): void {
  patchCachedMonths((days) => applyUndoToDays(days, undone));
}

/** An accepted check-in leaves the queue. A refused one stays, and an undone one changes queues. */
function useAcceptedCheckInCache(): void {
  const unsentCheckIns = useUnsentCheckIns();
  const previousCheckInsRef = useRef(unsentCheckIns);
  useEffect(() => {
    const queuedIds = [
      ...checkInQueueStore.getValue().map(({ request }) => request.id),
      ...undoQueueStore.getValue().map(({ checkIn }) => checkIn.id),
    ];
    previousCheckInsRef.current
      .filter(({ id }) => !queuedIds.includes(id))
      .forEach(cacheOwnCheckIn);
    previousCheckInsRef.current = unsentCheckIns;
  }, [unsentCheckIns]);
}

/** Keeps the history current, and the current month cached for a first visit that is offline. */
export function useHistorySync(): void {
  const userId = useUserId();
  useQuery(getMonthQuery(getMonth(toDateString(useNow()))));
  useAcceptedCheckInCache();
  useAcceptedUndos(evictCheckIn);

  useSocketEvent('checkin:new', ({ checkIn }) => {
    if (checkIn.userId === userId) cacheOwnCheckIn(checkIn);
  });
  useSocketEvent('cheer:new', (cheer) => {
    if (cheer.targetUserId === userId) patchCachedMonths((days) => applyCheerToDays(days, cheer));
  });
  // This event also follows an undo, and the opening and the result of a vote.
  useSocketEvent('pact:update', refreshHistory);
}

import { useEffect } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { useConnectivity } from '@/shared/api/connectivity';
import { getRetryDelayMs } from '@/shared/api/getRetryDelayMs';

import { checkInQueueStore, isUnsent } from './checkInQueue';
import { sendQueuedCheckIns } from './sendQueuedCheckIns';
import { undoQueueStore } from './undoQueue';

/** Sends the queue whenever it has entries, with backoff that restarts when the network returns. */
export function useQueueSender(): void {
  const { photos } = useAdapters();
  const checkInCount = checkInQueueStore.useValue().filter(isUnsent).length;
  const undoCount = undoQueueStore.useValue().filter(isUnsent).length;
  const isDeviceOnline = useConnectivity((state) => state.isDeviceOnline);
  const isServerReachable = useConnectivity((state) => state.isServerReachable);

  useEffect(() => {
    if (checkInCount + undoCount === 0 || !isDeviceOnline) return;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function attemptSend(failureCount: number): void {
      sendQueuedCheckIns(photos).catch(() => {
        if (isCancelled) return;
        retryTimer = setTimeout(() => attemptSend(failureCount + 1), getRetryDelayMs(failureCount));
      });
    }

    attemptSend(0);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [checkInCount, undoCount, isDeviceOnline, isServerReachable, photos]);
}

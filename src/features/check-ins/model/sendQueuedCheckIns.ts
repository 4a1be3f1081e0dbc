import { cacheCheckIn, invalidatePact } from '@/features/pacts/model/pactQueries';
import { isRefusal } from '@/shared/api/ApiError';

import { createCheckIn } from '../api/checkInsApi';
import {
  checkInQueueStore,
  isUnsent,
  markQueueEntryRefused,
  removeQueueEntry,
  type QueueEntry,
} from './checkInQueue';

async function sendEntry({ request, pactId }: QueueEntry): Promise<void> {
  try {
    const checkIn = await createCheckIn(request);
    cacheCheckIn(checkIn, checkIn.userId);
    await removeQueueEntry(request.id);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await markQueueEntryRefused(request.id, error.code);
  }
  void invalidatePact(pactId);
}

async function drainQueue(): Promise<void> {
  const entry = checkInQueueStore.getValue().find(isUnsent);
  if (!entry) return;
  await sendEntry(entry);
  await drainQueue();
}

let activeDrain: Promise<void> | null = null;

/**
 * Sends the unsent entries in order, and rejects at the first failure that is worth a retry.
 * Concurrent callers share one run.
 */
export function sendQueuedCheckIns(): Promise<void> {
  activeDrain ??= drainQueue().finally(() => {
    activeDrain = null;
  });
  return activeDrain;
}

import { cacheCheckIn, invalidatePact } from '@/features/pacts/model/pactQueries';
import { uploadQueuedPhoto } from '@/features/photos/model/queuedPhotos';
import { useSessionStore } from '@/features/session/model/sessionStore';
import type { PhotoKey, Photos } from '@/shared/adapters/Photos';
import { hasErrorCode, isRefusal } from '@/shared/api/ApiError';
import type { CheckIn } from '@/shared/api/types';

import { createCheckIn } from '../api/checkInsApi';
import {
  checkInQueueStore,
  findQueueEntry,
  isUnsent,
  markQueueEntryRefused,
  removeQueueEntry,
  type QueueEntry,
} from './checkInQueue';
import { recordDroppedPhoto } from './droppedPhotos';
import { sendUndo } from './sendUndo';
import { listUndosOfDay, undoQueueStore } from './undoQueue';

const PHOTO_ERROR_CODES = ['photo_not_uploaded', 'photo_not_allowed'] as const;

/** A photo that is lost or refused is left out, so that the check-in still counts. */
async function createCheckInWithPhoto(
  entry: QueueEntry,
  photos: Photos,
  photoKey: PhotoKey,
): Promise<CheckIn> {
  if (await uploadQueuedPhoto(photos, photoKey)) {
    try {
      return await createCheckIn(entry.request);
    } catch (error) {
      if (!PHOTO_ERROR_CODES.some((code) => hasErrorCode(error, code))) throw error;
    }
  }
  const { photoId, ...request } = entry.request;
  const checkIn = await createCheckIn(request);
  // A resend returns the first result, which may have the photo. An undo deletes it on purpose.
  if (checkIn.photoId === null && findQueueEntry(request.id)) await recordDroppedPhoto(entry);
  return checkIn;
}

async function sendEntry(entry: QueueEntry, photos: Photos, userId: string): Promise<void> {
  const { request, pactId } = entry;
  const photoKey = request.photoId === undefined ? null : { userId, photoId: request.photoId };
  try {
    const checkIn = await (photoKey
      ? createCheckInWithPhoto(entry, photos, photoKey)
      : createCheckIn(request));
    cacheCheckIn(checkIn, checkIn.userId);
    await removeQueueEntry(request.id);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // After a refused undo the first check-in still keeps the day, so its redo needs no notice.
    const isRedundant = error.code === 'already_checked_in' && listUndosOfDay(request).length > 0;
    await (isRedundant
      ? removeQueueEntry(request.id)
      : markQueueEntryRefused(request.id, error.code));
  }
  void invalidatePact(pactId);
  if (photoKey) photos.deleteFile(photoKey);
}

type Send = { checkInId: string; run: () => Promise<void> };

/** Undos go first. A redo waits for the undo of its day, or the server would find the day taken. */
function listReadySends(photos: Photos, userId: string): Send[] {
  const undos = undoQueueStore.getValue().filter(isUnsent);
  const checkIns = checkInQueueStore
    .getValue()
    .filter((entry) => isUnsent(entry) && !listUndosOfDay(entry.request).some(isUnsent));
  return [
    ...undos.map((entry) => ({ checkInId: entry.checkIn.id, run: () => sendUndo(entry) })),
    ...checkIns.map((entry) => ({
      checkInId: entry.request.id,
      run: () => sendEntry(entry, photos, userId),
    })),
  ];
}

/** `skippedErrors` holds, by check-in id, the failures that concern only their own entry. */
async function drainQueue(photos: Photos, skippedErrors: Map<string, unknown>): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  const send = listReadySends(photos, session.userId).find(
    ({ checkInId }) => !skippedErrors.has(checkInId),
  );
  if (!send) {
    const [firstError] = skippedErrors.values();
    if (firstError) throw firstError;
    return;
  }

  try {
    await send.run();
  } catch (error) {
    if (!hasErrorCode(error, 'internal_error')) throw error;
    skippedErrors.set(send.checkInId, error);
  }
  await drainQueue(photos, skippedErrors);
}

let activeDrain: Promise<void> | null = null;

/**
 * Sends both queues in order, and rejects if one is left for a retry. An outage ends the run,
 * but a 500 skips only its entry. Concurrent callers share one run.
 */
export function sendQueuedCheckIns(photos: Photos): Promise<void> {
  activeDrain ??= drainQueue(photos, new Map()).finally(() => {
    activeDrain = null;
  });
  return activeDrain;
}

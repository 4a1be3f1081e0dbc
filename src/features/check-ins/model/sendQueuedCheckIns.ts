import { cacheCheckIn, invalidatePact } from '@/features/pacts/model/pactQueries';
import { uploadQueuedPhoto } from '@/features/photos/model/queuedPhotos';
import { useSessionStore } from '@/features/session/model/sessionStore';
import type { PhotoKey, Photos } from '@/shared/adapters/Photos';
import { hasErrorCode, isRefusal } from '@/shared/api/ApiError';
import type { CheckIn } from '@/shared/api/types';

import { createCheckIn } from '../api/checkInsApi';
import {
  checkInQueueStore,
  isUnsent,
  markQueueEntryRefused,
  removeQueueEntry,
  type QueueEntry,
} from './checkInQueue';
import { recordDroppedPhoto } from './droppedPhotos';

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
  // A resend returns the first result, which may have the photo.
  if (checkIn.photoId === null) await recordDroppedPhoto(entry);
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
    await markQueueEntryRefused(request.id, error.code);
  }
  void invalidatePact(pactId);
  if (photoKey) photos.deleteFile(photoKey);
}

/** `skippedErrors` holds, by check-in id, the failures that concern only their own entry. */
async function drainQueue(photos: Photos, skippedErrors: Map<string, unknown>): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  const entry = checkInQueueStore
    .getValue()
    .filter(isUnsent)
    .find(({ request }) => !skippedErrors.has(request.id));
  if (!entry) {
    const [firstError] = skippedErrors.values();
    if (firstError) throw firstError;
    return;
  }

  try {
    await sendEntry(entry, photos, session.userId);
  } catch (error) {
    if (!hasErrorCode(error, 'internal_error')) throw error;
    skippedErrors.set(entry.request.id, error);
  }
  await drainQueue(photos, skippedErrors);
}

let activeDrain: Promise<void> | null = null;

/**
 * Sends the unsent entries in order, and rejects if one is left for a retry. An outage ends the run,
 * but a 500 skips only its entry. Concurrent callers share one run.
 */
export function sendQueuedCheckIns(photos: Photos): Promise<void> {
  activeDrain ??= drainQueue(photos, new Map()).finally(() => {
    activeDrain = null;
  });
  return activeDrain;
}

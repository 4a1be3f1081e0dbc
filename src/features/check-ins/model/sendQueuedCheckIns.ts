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

async function drainQueue(photos: Photos): Promise<void> {
  const entry = checkInQueueStore.getValue().find(isUnsent);
  const { session } = useSessionStore.getState();
  if (!entry || !session) return;
  await sendEntry(entry, photos, session.userId);
  await drainQueue(photos);
}

let activeDrain: Promise<void> | null = null;

/**
 * Sends the unsent entries in order, and rejects at the first failure that is worth a retry.
 * Concurrent callers share one run.
 */
export function sendQueuedCheckIns(photos: Photos): Promise<void> {
  activeDrain ??= drainQueue(photos).finally(() => {
    activeDrain = null;
  });
  return activeDrain;
}

import { randomUUID } from 'expo-crypto';

import type { PhotoKey, Photos } from '@/shared/adapters/Photos';
import { ApiError, hasErrorCode, isRefusal } from '@/shared/api/ApiError';

import { PHOTO_FIELD_NAME, uploadPhoto } from '../api/photosApi';

const PAYLOAD_TOO_LARGE_STATUS = 413;

/** Stores a picked photo until its upload, and returns its id. */
export function queuePhoto(photos: Photos, userId: string, uri: string): string {
  const photoId = randomUUID();
  try {
    photos.saveFile({ userId, photoId }, uri);
  } catch (error) {
    console.warn(`Photo ${photoId} was not stored, so its check-in is sent without it.`, error);
  }
  return photoId;
}

/** A proxy's size limit and a crash on this file would block the queue for good if they were retried. */
function isPermanentFailure(error: unknown): boolean {
  const isTooLarge = error instanceof ApiError && error.status === PAYLOAD_TOO_LARGE_STATUS;
  return isTooLarge || hasErrorCode(error, 'internal_error') || isRefusal(error);
}

/** Resolves to false when the photo is lost or refused. Rejects when a retry can succeed. */
export async function uploadQueuedPhoto(photos: Photos, key: PhotoKey): Promise<boolean> {
  const uri = photos.findFileUri(key);
  if (uri === null) return false;
  try {
    await uploadPhoto(key.photoId, await photos.createFormData(PHOTO_FIELD_NAME, uri));
    return true;
  } catch (error) {
    if (isPermanentFailure(error)) return false;
    throw error;
  }
}

/** For account deletion. Sign-out keeps the files, like the queue that they belong to. */
export function eraseQueuedPhotos(photos: Photos, userId: string): void {
  photos.deleteUserFiles(userId);
}

import type { Photos } from '@/shared/adapters/Photos';

import { findQueueEntry, removeQueueEntry } from './checkInQueue';
import { dismissDroppedPhoto } from './droppedPhotos';
import { enqueueUndo, type UndoEntry } from './undoQueue';

/**
 * Takes the check-in out of the queue and queues its undo. The undo is sent even for a check-in
 * that was still queued, because an earlier attempt can have arrived without its response.
 */
export async function undoCheckIn(
  entry: Omit<UndoEntry, 'refusalCode'>,
  photos: Photos,
): Promise<void> {
  const { id, userId } = entry.checkIn;
  const photoId = findQueueEntry(id)?.request.photoId;
  await Promise.all([removeQueueEntry(id), enqueueUndo(entry), dismissDroppedPhoto(id)]);
  if (photoId !== undefined) photos.deleteFile({ userId, photoId });
}

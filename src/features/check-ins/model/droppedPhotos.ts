import { createUserStore } from '@/shared/storage/createUserStore';

import type { QueueEntry } from './checkInQueue';

/** The check-ins that counted without their photo, until the user dismisses the notice. */
export const droppedPhotoStore = createUserStore<QueueEntry[]>('dropped-photos', []);

export function dismissDroppedPhoto(checkInId: string): Promise<void> {
  return droppedPhotoStore.updateValue((entries) =>
    entries.filter(({ request }) => request.id !== checkInId),
  );
}

export function recordDroppedPhoto(entry: QueueEntry): Promise<void> {
  return droppedPhotoStore.updateValue((entries) => [
    ...entries.filter(({ request }) => request.id !== entry.request.id),
    entry,
  ]);
}

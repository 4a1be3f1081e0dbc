import type { ApiError } from '@/shared/api/ApiError';
import type { UndoneCheckIn } from '@/shared/api/types';
import { createUserStore } from '@/shared/storage/createUserStore';

import { isUnsent } from './checkInQueue';

export type UndoEntry = {
  checkIn: UndoneCheckIn;
  /** The device time, which lets the server accept the undo after its window has closed. */
  undoneAt: string;
  /** Stored here because a refusal can outlive the user's access to the pact. */
  pactTitle: string;
  /** Set once the server has refused the undo. The entry then waits to be dismissed. */
  refusalCode: ApiError['code'] | null;
};

/** Every undo goes through this durable queue, online and offline. */
export const undoQueueStore = createUserStore<UndoEntry[]>('undo-queue', []);

export function listUnsentUndos(entries: readonly UndoEntry[]): UndoneCheckIn[] {
  return entries.filter(isUnsent).map(({ checkIn }) => checkIn);
}

/** A second attempt replaces the refused entry of the same check-in. */
export function enqueueUndo(entry: Omit<UndoEntry, 'refusalCode'>): Promise<void> {
  return undoQueueStore.updateValue((entries) => [
    ...entries.filter(({ checkIn }) => checkIn.id !== entry.checkIn.id),
    { ...entry, refusalCode: null },
  ]);
}

export function removeUndoEntry(checkInId: string): Promise<void> {
  return undoQueueStore.updateValue((entries) =>
    entries.filter(({ checkIn }) => checkIn.id !== checkInId),
  );
}

export function markUndoRefused(checkInId: string, refusalCode: ApiError['code']): Promise<void> {
  return undoQueueStore.updateValue((entries) =>
    entries.map((entry) => (entry.checkIn.id === checkInId ? { ...entry, refusalCode } : entry)),
  );
}

export function listUndosOfDay({ roundId, date }: { roundId: string; date: string }): UndoEntry[] {
  return undoQueueStore
    .getValue()
    .filter(({ checkIn }) => checkIn.roundId === roundId && checkIn.date === date);
}

import { cacheUndo, invalidatePact } from '@/features/pacts/model/pactQueries';
import { isRefusal } from '@/shared/api/ApiError';

import { deleteCheckIn } from '../api/checkInsApi';
import { emitAcceptedUndo } from './undoEvents';
import { markUndoRefused, removeUndoEntry, type UndoEntry } from './undoQueue';

/** A refused undo no longer hides its check-in. Rejects when a retry can succeed. */
export async function sendUndo({ checkIn, undoneAt }: UndoEntry): Promise<void> {
  try {
    await deleteCheckIn(checkIn.id, undoneAt);
    cacheUndo(checkIn, checkIn.userId);
    emitAcceptedUndo(checkIn);
    await removeUndoEntry(checkIn.id);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await markUndoRefused(checkIn.id, error.code);
  }
  void invalidatePact(checkIn.pactId);
}

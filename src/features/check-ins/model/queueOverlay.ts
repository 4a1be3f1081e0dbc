import { applyCheckInToHome } from '@/features/pacts/model/applyCheckIn';
import { applyUndoToHome } from '@/features/pacts/model/applyUndo';
import type { CheckIn, Home, UndoneCheckIn } from '@/shared/api/types';

import { checkInQueueStore, listUnsentCheckIns } from './checkInQueue';
import { listUnsentUndos, undoQueueStore } from './undoQueue';

/** How one kind of cached response shows the viewer's unsent changes. */
export type Overlay<Data> = {
  applyUndo: (data: Data, undone: UndoneCheckIn, viewerId: string) => Data;
  applyCheckIn: (data: Data, checkIn: CheckIn, viewerId: string) => Data;
};

type UnsentChanges = { undos: readonly UndoneCheckIn[]; checkIns: readonly CheckIn[] };

export const HOME_OVERLAY: Overlay<Home> = {
  applyUndo: applyUndoToHome,
  applyCheckIn: applyCheckInToHome,
};

/** Undos come first, in the order of sending, so that a redo finds its day empty. */
export function applyOverlay<Data>(
  data: Data,
  { applyUndo, applyCheckIn }: Overlay<Data>,
  { undos, checkIns }: UnsentChanges,
): Data {
  return checkIns.reduce(
    (result, checkIn) => applyCheckIn(result, checkIn, checkIn.userId),
    undos.reduce((result, undone) => applyUndo(result, undone, undone.userId), data),
  );
}

/** What `useHome` shows, for code that runs without a UI. */
export function applyQueuesToHome(home: Home, userId: string): Home {
  return applyOverlay(home, HOME_OVERLAY, {
    undos: listUnsentUndos(undoQueueStore.getValue()),
    checkIns: listUnsentCheckIns(checkInQueueStore.getValue(), userId),
  });
}

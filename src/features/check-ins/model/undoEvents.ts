import { useEffect } from 'react';

import { useSocketEvent } from '@/shared/api/socketEvents';
import type { UndoneCheckIn } from '@/shared/api/types';

type UndoListener = (undone: UndoneCheckIn) => void;

const listeners = new Set<UndoListener>();

export function emitAcceptedUndo(undone: UndoneCheckIn): void {
  listeners.forEach((listener) => listener(undone));
}

/**
 * Calls `listener` for each undo that the server has accepted, from anyone. The viewer's own can
 * arrive twice: with the response, and through the socket if that is connected.
 */
export function useAcceptedUndos(listener: UndoListener): void {
  useSocketEvent('checkin:undone', listener);
  useEffect(() => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listener]);
}

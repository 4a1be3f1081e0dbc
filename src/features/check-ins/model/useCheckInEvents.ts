import { cacheCheckIn, cacheUndo, refreshPact } from '@/features/pacts/model/pactQueries';
import { useUserId } from '@/features/session/model/sessionStore';
import { useSocketEvent } from '@/shared/api/socketEvents';

/** Shows live check-ins and undos on cards and grids. */
export function useCheckInEvents(): void {
  const userId = useUserId();
  useSocketEvent('checkin:new', ({ checkIn }) => {
    if (userId) cacheCheckIn(checkIn, userId);
    // A late check-in can undo a miss, and only the server scores misses.
    if (checkIn.isSyncedLater) refreshPact(checkIn.pactId);
  });
  useSocketEvent('checkin:undone', (undone) => {
    if (userId) cacheUndo(undone, userId);
  });
}

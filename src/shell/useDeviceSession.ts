import { useEffect } from 'react';

import { clearNotifications } from '@/features/reminders/model/syncReminders';
import { useSessionStore } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';

/** Enables the background task while signed in, and clears what the system holds once signed out. */
export function useDeviceSession(): void {
  const { backgroundTask, photos, push, widget } = useAdapters();
  const isRestored = useSessionStore((state) => state.isRestored);
  const isSignedIn = useSessionStore((state) => state.session !== null);

  useEffect(() => {
    if (!isRestored) return;
    const updates = isSignedIn
      ? [backgroundTask.enable()]
      : [
          backgroundTask.disable(),
          clearNotifications(push),
          photos.clearImageCache(),
          widget.clear(),
        ];
    Promise.all(updates).catch((error: unknown) => {
      console.warn('Applying the session to the device failed. The next launch retries it.', error);
    });
  }, [backgroundTask, isRestored, isSignedIn, photos, push, widget]);
}

import { useEffect } from 'react';

import { useOwnProgress } from '@/features/check-ins/model/useQueuedViews';
import { useUserId } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';

import { updateWidget } from './updateWidget';

/** Updates the widget whenever Home is fetched or the queue changes it. */
export function useWidgetSync(): void {
  const { clock, widget } = useAdapters();
  const userId = useUserId();
  const { data: progress, dataUpdatedAt } = useOwnProgress();

  useEffect(() => {
    if (userId === null) return;
    updateWidget(widget, userId, clock.getNow()).catch((error: unknown) => {
      console.warn('Updating the widget failed. The next update of Home retries it.', error);
    });
  }, [clock, dataUpdatedAt, progress, userId, widget]);
}

import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useUserId } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { showErrorToast } from '@/shared/ui/toast';

import { openNotificationTarget } from './openNotificationTarget';

/** Registers the user and opens what a notification names. It waits for focus, when routing works. */
export function useNotificationTaps(): void {
  const { push } = useAdapters();
  const userId = useUserId();
  useFocusEffect(
    useCallback(() => {
      if (userId === null) return;
      push.register(userId).catch(showErrorToast);
      return push.onReceive(openNotificationTarget);
    }, [push, userId]),
  );
}

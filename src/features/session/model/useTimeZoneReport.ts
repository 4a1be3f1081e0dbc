import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { queryClient } from '@/shared/api/queryClient';

import { updateCurrentUser } from '../api/sessionApi';
import { cacheCurrentUser, useCurrentUser } from './useCurrentUser';

/**
 * Reports the device's time zone when it differs from the account's. The user is fetched again on
 * each foreground and reconnection, which repeats the comparison and retries a failed report.
 */
export function useTimeZoneReport(): void {
  const { locale } = useAdapters();
  const { data: user, dataUpdatedAt } = useCurrentUser();
  const { mutate: reportTimeZone } = useMutation({
    mutationFn: (timeZone: string) => updateCurrentUser({ timeZone }),
    meta: { showsOwnError: true },
    onSuccess: (updatedUser) => {
      cacheCurrentUser(updatedUser);
      void queryClient.invalidateQueries();
    },
  });

  const accountTimeZone = user?.timeZone;
  useEffect(() => {
    const deviceTimeZone = locale.getTimeZone();
    if (accountTimeZone && accountTimeZone !== deviceTimeZone) reportTimeZone(deviceTimeZone);
  }, [accountTimeZone, dataUpdatedAt, locale, reportTimeZone]);
}

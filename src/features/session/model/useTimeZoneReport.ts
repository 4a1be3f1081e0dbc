import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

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
  // One report per foreground, or two open devices in different zones would overwrite each other
  // without end.
  const reportedTimeZoneRef = useRef<string>(null);
  const { mutate: reportTimeZone } = useMutation({
    mutationFn: (timeZone: string) => updateCurrentUser({ timeZone }),
    meta: { showsOwnError: true },
    onSuccess: (updatedUser, timeZone) => {
      reportedTimeZoneRef.current = timeZone;
      cacheCurrentUser(updatedUser);
      void queryClient.invalidateQueries();
    },
  });

  useEffect(
    () =>
      focusManager.subscribe(() => {
        reportedTimeZoneRef.current = null;
      }),
    [],
  );

  const accountTimeZone = user?.timeZone;
  useEffect(() => {
    const deviceTimeZone = locale.getTimeZone();
    if (deviceTimeZone === reportedTimeZoneRef.current) return;
    if (accountTimeZone && accountTimeZone !== deviceTimeZone) reportTimeZone(deviceTimeZone);
  }, [accountTimeZone, dataUpdatedAt, locale, reportTimeZone]);
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { useConnectivity } from '@/shared/api/connectivity';
import { httpClient } from '@/shared/api/httpClient';

/** Points the HTTP client at the API, and tells TanStack Query of foreground and network changes. */
export function useApiConnection(): void {
  const { apiUrl, network } = useAdapters();

  useEffect(() => {
    httpClient.defaults.baseURL = apiUrl;
  }, [apiUrl]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      network.subscribe((isOnline) => {
        useConnectivity.setState({ isDeviceOnline: isOnline });
        onlineManager.setOnline(isOnline);
      }),
    [network],
  );
}

import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOffline } from '../api/connectivity';
import { useTheme } from '../theme/useTheme';

/** The pull-to-refresh control of a list, or undefined without `onRefresh`. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const color = useTheme().tones.brand.graphic;
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Offline, a refetch is paused and its promise stays pending.
  const isOffline = useIsOffline();
  if (!onRefresh) return undefined;

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      tintColor={color}
      colors={[color]}
    />
  );
}

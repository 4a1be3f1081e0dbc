import { focusManager } from '@tanstack/react-query';
import { usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

import { createScreenViewBatch, type ScreenViewBatch } from './screenViewBatch';
import { useIsUsageStatsEnabled } from './useUsageStatsSetting';

export const SEND_INTERVAL_MS = 60_000;

/** Segments are file names, such as `[pactId]`, so the result holds no parameter value. */
function getRoutePattern(segments: readonly string[]): string {
  return `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;
}

/** While the switch is on, counts screen views and sends them periodically and on backgrounding. */
export function useUsageStats(): void {
  const isEnabled = useIsUsageStatsEnabled();
  const routePattern = getRoutePattern(useSegments());
  const pathname = usePathname();
  const batchRef = useRef<ScreenViewBatch>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const batch = createScreenViewBatch();
    batchRef.current = batch;
    const interval = setInterval(() => void batch.sendBatch(), SEND_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (!isFocused) void batch.sendBatch();
    });
    return () => {
      clearInterval(interval);
      unsubscribe();
      batchRef.current = null;
    };
  }, [isEnabled]);

  // `pathname` makes a move between two screens of one pattern count as a view.
  useEffect(() => {
    batchRef.current?.addViews(routePattern, 1);
  }, [routePattern, pathname]);
}

import { isRefusal } from '@/shared/api/ApiError';
import { LIMITS } from '@/shared/api/limits.gen';

import { sendScreenViews } from '../api/usageStatsApi';

export type ScreenViewBatch = {
  addViews: (screen: string, count: number) => void;
  /** Sends the unsent counts. They are kept for the next call unless the server answers. */
  sendBatch: () => Promise<void>;
};

/** Counts live in memory only, so dropping the batch discards whatever is unsent. */
export function createScreenViewBatch(): ScreenViewBatch {
  const counts = new Map<string, number>();

  function addViews(screen: string, count: number): void {
    counts.set(screen, Math.min((counts.get(screen) ?? 0) + count, LIMITS.maxScreenViewCount));
  }

  async function sendBatch(): Promise<void> {
    const screenViews = [...counts].map(([screen, count]) => ({ screen, count }));
    if (screenViews.length === 0) return;
    counts.clear();
    try {
      await sendScreenViews(screenViews);
    } catch (error) {
      if (isRefusal(error)) console.warn('Discarded the refused screen-view counts.', error);
      else screenViews.forEach(({ screen, count }) => addViews(screen, count));
    }
  }

  return { addViews, sendBatch };
}

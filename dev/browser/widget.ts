import type { Widget } from '@/shared/adapters/Widget';

import { STORAGE_KEYS } from './controls';

export const widget: Widget = {
  async setTimeline(entries) {
    localStorage.setItem(STORAGE_KEYS.widgetTimeline, JSON.stringify(entries));
  },
  clear: async () => localStorage.removeItem(STORAGE_KEYS.widgetTimeline),
};

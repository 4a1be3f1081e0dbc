import { createWidget } from 'expo-widgets';

import type { Widget } from '@/shared/adapters/Widget';

import { IosStreakWidget } from './IosStreakWidget';
import { getWidgetContent, WIDGET_NAME } from './widgetContent';

/** WidgetKit switches between the entries itself, and a tap opens the app. */
export function createIosWidget(): Widget {
  const nativeWidget = createWidget(WIDGET_NAME, IosStreakWidget);
  return {
    async setTimeline(entries) {
      nativeWidget.updateTimeline(
        entries.map((entry) => ({ date: new Date(entry.startMs), props: getWidgetContent(entry) })),
      );
    },
    clear: async () => nativeWidget.updateSnapshot(getWidgetContent(null)),
  };
}

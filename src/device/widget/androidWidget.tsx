import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'date-fns/format';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { Widget, WidgetEntry } from '@/shared/adapters/Widget';

import { clock } from '../clock';
import { AndroidStreakWidget } from './AndroidStreakWidget';
import { getWidgetContent, WIDGET_NAME } from './widgetContent';

const TIMELINE_KEY = 'widget.timeline';

async function renderCurrentEntry(): Promise<WidgetRepresentation> {
  const entries = JSON.parse((await AsyncStorage.getItem(TIMELINE_KEY)) ?? '[]') as WidgetEntry[];
  const nowMs = clock.getNow().getTime();
  // The first entry also applies if the clock was set back.
  const entry = entries.filter(({ startMs }) => startMs <= nowMs).at(-1) ?? entries[0];
  // The picture outlives midnight until the next update, so it names its weekday instead of "today".
  const content = getWidgetContent(entry ?? null, format(nowMs, 'EEE'));
  return {
    light: <AndroidStreakWidget content={content} colors={content.light} />,
    dark: <AndroidStreakWidget content={content} colors={content.dark} />,
  };
}

function redrawWidgets(): Promise<void> {
  return requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderCurrentEntry });
}

/**
 * Android has no timeline, so it is stored and each periodic update draws the current entry.
 * Call this while the entry module loads, because the system starts that update without a UI.
 */
export function createAndroidWidget(): Widget {
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(await renderCurrentEntry()));
  return {
    async setTimeline(entries) {
      await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(entries));
      await redrawWidgets();
    },
    async clear() {
      await AsyncStorage.removeItem(TIMELINE_KEY);
      await redrawWidgets();
    },
  };
}

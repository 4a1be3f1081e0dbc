import { applyQueuesToHome } from '@/features/check-ins/model/queueOverlay';
import { homeQuery } from '@/features/pacts/model/pactQueries';
import type { Widget } from '@/shared/adapters/Widget';
import { queryClient } from '@/shared/api/queryClient';

import { buildWidgetTimeline } from './buildWidgetTimeline';

/** Builds the widget's timeline from the cached Home and the queue. It needs no network and no UI. */
export async function updateWidget(widget: Widget, userId: string, now: Date): Promise<void> {
  const cachedHome = queryClient.getQueryData(homeQuery.queryKey);
  if (!cachedHome) return;
  const home = applyQueuesToHome(cachedHome, userId);
  await widget.setTimeline(buildWidgetTimeline(home, now));
}

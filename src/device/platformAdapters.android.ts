import type { Adapters } from '@/shared/adapters/Adapters';

import { exactAlarms } from './exactAlarms';
import { healthConnect } from './health/healthConnect';
import { createAndroidWidget } from './widget/androidWidget';

export function createPlatformAdapters(): Pick<Adapters, 'exactAlarms' | 'health' | 'widget'> {
  return { exactAlarms, health: healthConnect, widget: createAndroidWidget() };
}

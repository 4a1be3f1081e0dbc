import type { Adapters } from '@/shared/adapters/Adapters';

import { healthConnect } from './health/healthConnect';
import { createAndroidWidget } from './widget/androidWidget';

export function createPlatformAdapters(): Pick<Adapters, 'health' | 'widget'> {
  return { health: healthConnect, widget: createAndroidWidget() };
}

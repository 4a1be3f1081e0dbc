// Metro resolves platformAdapters.android.ts on Android, so each bundle holds only its own libraries.
import type { Adapters } from '@/shared/adapters/Adapters';

import { healthKit } from './health/healthKit';
import { createIosWidget } from './widget/iosWidget';

export function createPlatformAdapters(): Pick<Adapters, 'health' | 'widget'> {
  return { health: healthKit, widget: createIosWidget() };
}

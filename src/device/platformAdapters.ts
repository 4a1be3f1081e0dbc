// Metro resolves platformAdapters.android.ts on Android, so each bundle holds only its own libraries.
import { Linking } from 'react-native';

import type { Adapters } from '@/shared/adapters/Adapters';

import { healthKit } from './health/healthKit';
import { createIosWidget } from './widget/iosWidget';

export function createPlatformAdapters(): Pick<Adapters, 'exactAlarms' | 'health' | 'widget'> {
  return {
    // iOS always delivers a notification on time.
    exactAlarms: { isAllowed: async () => true, openSettings: () => Linking.openSettings() },
    health: healthKit,
    widget: createIosWidget(),
  };
}

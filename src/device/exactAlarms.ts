import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import type { ExactAlarms } from '@/shared/adapters/ExactAlarms';

/** For Android only: package.json excludes react-native-permissions from the iOS build. */
export const exactAlarms: ExactAlarms = {
  isAllowed: () => canScheduleExactAlarms(),
  openSettings: () => openSettings('alarms'),
};

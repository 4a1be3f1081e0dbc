import type { ExactAlarms } from '@/shared/adapters/ExactAlarms';

import { recordDeviceCall } from './controls';
import { getPermission } from './permissions';

export const exactAlarms: ExactAlarms = {
  isAllowed: async () => (await getPermission('exactAlarms')) !== 'denied',
  openSettings: async () => recordDeviceCall('openAlarmSettings'),
};

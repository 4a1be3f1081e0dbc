import type { Haptics } from '@/shared/adapters/Haptics';

import { recordDeviceCall } from './controls';

export const haptics: Haptics = {
  playEffect: (effect) => recordDeviceCall('playEffect', effect),
};

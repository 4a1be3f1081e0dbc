import type { BackgroundTask } from '@/shared/adapters/BackgroundTask';

import { recordDeviceCall } from './controls';

/** The task runs only when `runBackgroundTask()` is called, from the console or a test. */
export const backgroundTask: BackgroundTask = {
  define(run) {
    globalThis.runBackgroundTask = run;
  },
  enable: async () => recordDeviceCall('enableBackgroundTask'),
  disable: async () => recordDeviceCall('disableBackgroundTask'),
};

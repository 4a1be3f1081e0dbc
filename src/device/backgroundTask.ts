import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '@/shared/adapters/BackgroundTask';

const TASK_NAME = 'pawpact-sync';

/** The shortest interval that Android accepts. Both systems treat it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  define(run) {
    defineTask(TASK_NAME, async () => {
      try {
        await run();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(`The background task ${TASK_NAME} failed.`, error);
        return BackgroundTaskResult.Failed;
      }
    });
  },
  enable: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  disable: () => unregisterTaskAsync(TASK_NAME),
};

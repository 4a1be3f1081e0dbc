import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineRun(run = async () => {}) {
  backgroundTask.define(run);
  const [taskName, executeTask] = defineTask.mock.calls[0];
  return { taskName, executeTask };
}

test('reports a finished run as a success', async () => {
  expect(await defineRun().executeTask()).toBe(BackgroundTaskResult.Success);
});

test('reports a rejected run as a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { executeTask } = defineRun(() => Promise.reject(new Error('Offline.')));
  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});

test('registers the defined task', async () => {
  const { taskName } = defineRun();
  await backgroundTask.enable();
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('unregisters the defined task', async () => {
  const { taskName } = defineRun();
  await backgroundTask.disable();
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

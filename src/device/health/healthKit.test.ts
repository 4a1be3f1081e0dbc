import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { healthKit } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(() => true),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const RANGE = { startMs: 1000, endMs: 9000 };
const DATES = { startDate: new Date(2000), endDate: new Date(3000) };
const INTERVAL = { startMs: 2000, endMs: 3000 };

test('is unavailable on a device without HealthKit', async () => {
  isHealthDataAvailable.mockReturnValueOnce(false);
  expect(await healthKit.getPermission()).toBe('unavailable');
});

test.each([
  [1, 'undetermined'],
  [2, 'undisclosed'],
])('maps the request status %i to %s', async (status, expected) => {
  getRequestStatusForAuthorization.mockResolvedValue(status);
  expect(await healthKit.getPermission()).toBe(expected);
});

test('requests no write access', async () => {
  await healthKit.requestPermission();
  expect(Object.keys(requestAuthorization.mock.calls[0][0])).toEqual(['toRead']);
});

test('queries every workout in the range', async () => {
  queryWorkoutSamples.mockResolvedValue([DATES]);
  expect(await healthKit.readWorkouts(RANGE)).toEqual([INTERVAL]);
  expect(queryWorkoutSamples).toHaveBeenCalledWith({
    filter: { date: { startDate: new Date(1000), endDate: new Date(9000) } },
    limit: 0,
  });
});

test('excludes time in bed and time awake from sleep', async () => {
  queryCategorySamples.mockResolvedValue([0, 2, 3].map((value) => ({ ...DATES, value })));
  expect(await healthKit.readSleep(RANGE)).toEqual([INTERVAL]);
});

test('returns steps with their source', async () => {
  const sourceRevision = { source: { bundleIdentifier: 'watch' } };
  queryQuantitySamples.mockResolvedValue([{ ...DATES, quantity: 40, sourceRevision }]);
  expect(await healthKit.readSteps(RANGE)).toEqual([{ ...INTERVAL, count: 40, sourceId: 'watch' }]);
});

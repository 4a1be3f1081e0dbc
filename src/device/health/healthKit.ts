import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
  type GenericQueryOptions,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthPermission, HealthSource, Interval } from '@/shared/adapters/HealthSource';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const STEP_TYPE = 'HKQuantityTypeIdentifierStepCount';
const AUTHORIZATION = { toRead: ['HKWorkoutTypeIdentifier', SLEEP_TYPE, STEP_TYPE] } as const;
const NO_LIMIT = 0;

const WAKING_VALUES = [CategoryValueSleepAnalysis.inBed, CategoryValueSleepAnalysis.awake];

function toQuery({ startMs, endMs }: Interval): GenericQueryOptions {
  const date = { startDate: new Date(startMs), endDate: new Date(endMs) };
  return { filter: { date }, limit: NO_LIMIT };
}

function toInterval({ startDate, endDate }: { startDate: Date; endDate: Date }): Interval {
  return { startMs: startDate.getTime(), endMs: endDate.getTime() };
}

/** HealthKit reveals whether it has prompted, but never whether reading was allowed. */
async function getPermission(): Promise<HealthPermission> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = await getRequestStatusForAuthorization(AUTHORIZATION);
  return status === AuthorizationRequestStatus.unnecessary ? 'undisclosed' : 'undetermined';
}

export const healthKit: HealthSource = {
  name: 'Apple Health',
  getPermission,
  async requestPermission() {
    await requestAuthorization(AUTHORIZATION);
    return getPermission();
  },
  // The app's page in Settings does not list health access. The Health app does.
  openSettings: () => Linking.openURL('x-apple-health://'),
  readWorkouts: async (range) => (await queryWorkoutSamples(toQuery(range))).map(toInterval),
  async readSleep(range) {
    const samples = await queryCategorySamples(SLEEP_TYPE, toQuery(range));
    return samples.filter(({ value }) => !WAKING_VALUES.includes(value)).map(toInterval);
  },
  async readSteps(range) {
    const samples = await queryQuantitySamples(STEP_TYPE, { ...toQuery(range), unit: 'count' });
    return samples.map((sample) => ({
      ...toInterval(sample),
      count: sample.quantity,
      sourceId: sample.sourceRevision.source.bundleIdentifier,
    }));
  },
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';

import type { HealthPermission, HealthSource, Interval } from '@/shared/adapters/HealthSource';

const RECORD_TYPES = ['ExerciseSession', 'SleepSession', 'Steps'] as const;

type RecordType = (typeof RECORD_TYPES)[number];

/** Health Connect lists only what is granted, so a refusal is known from having prompted. */
const HAS_PROMPTED_KEY = 'health-connect.has-prompted';

/** `STAGE_TYPE_AWAKE_IN_BED` of androidx.health.connect, which the library has no constant for. */
const AWAKE_IN_BED_STAGE = 7;
const WAKING_STAGES = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];

/** Health Connect selects a record by its start, so a read begins this long before the range. */
const MAX_RECORD_DURATION_MS = 24 * 60 * 60 * 1000;

function toInterval({ startTime, endTime }: { startTime: string; endTime: string }): Interval {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

async function listGrantedTypes(): Promise<string[]> {
  await initialize();
  return (await getGrantedPermissions()).map(({ recordType }) => recordType);
}

async function getPermission(): Promise<HealthPermission> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  if ((await listGrantedTypes()).length > 0) return 'granted';
  return (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) === null ? 'undetermined' : 'denied';
}

async function readAllPages<Type extends RecordType>(
  recordType: Type,
  { startMs, endMs }: Interval,
): Promise<RecordResult<Type>[]> {
  // Reading a type that was not granted throws a SecurityException.
  if (!(await listGrantedTypes()).includes(recordType)) return [];
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(startMs - MAX_RECORD_DURATION_MS).toISOString(),
    endTime: new Date(endMs).toISOString(),
  } as const;
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, {
      timeRangeFilter,
      ...(pageToken && { pageToken }),
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function keepOverlapping<Sample extends Interval>(samples: Sample[], range: Interval): Sample[] {
  return samples.filter(({ endMs }) => endMs >= range.startMs);
}

/** A session without stages counts as asleep throughout. */
function listAsleepIntervals(session: RecordResult<'SleepSession'>): Interval[] {
  if (!session.stages?.length) return [toInterval(session)];
  return session.stages.filter(({ stage }) => !WAKING_STAGES.includes(stage)).map(toInterval);
}

export const healthConnect: HealthSource = {
  name: 'Health Connect',
  getPermission,
  async requestPermission() {
    await initialize();
    await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
    await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
    return getPermission();
  },
  openSettings: async () => openHealthConnectSettings(),
  async readWorkouts(range) {
    const sessions = await readAllPages('ExerciseSession', range);
    return keepOverlapping(sessions.map(toInterval), range);
  },
  async readSleep(range) {
    const sessions = await readAllPages('SleepSession', range);
    return keepOverlapping(sessions.flatMap(listAsleepIntervals), range);
  },
  async readSteps(range) {
    const samples = (await readAllPages('Steps', range)).map((record) => ({
      ...toInterval(record),
      count: record.count,
      sourceId: record.metadata?.dataOrigin ?? '',
    }));
    return keepOverlapping(samples, range);
  },
};

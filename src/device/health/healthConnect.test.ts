import {
  getGrantedPermissions,
  getSdkStatus,
  readRecords,
  requestPermission,
} from 'react-native-health-connect';

import { buildInterval } from '@test/fakeHealth';

import { healthConnect } from './healthConnect';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  SleepStageType: { AWAKE: 1, OUT_OF_BED: 3 },
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(async () => 3),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const RANGE = buildInterval('02:00', '12:00');

function grantTypes(...recordTypes) {
  getGrantedPermissions.mockResolvedValue(recordTypes.map((recordType) => ({ recordType })));
}

function buildRecord(startTime, endTime, fields = {}) {
  const { startMs, endMs } = buildInterval(startTime, endTime);
  return { startTime: new Date(startMs).toJSON(), endTime: new Date(endMs).toJSON(), ...fields };
}

beforeEach(() => grantTypes());

test('is unavailable when the provider needs an update', async () => {
  getSdkStatus.mockResolvedValueOnce(2);
  expect(await healthConnect.getPermission()).toBe('unavailable');
});

test('is undetermined before the first prompt', async () => {
  expect(await healthConnect.getPermission()).toBe('undetermined');
});

test('is denied after a prompt that granted nothing', async () => {
  expect(await healthConnect.requestPermission()).toBe('denied');
});

test('is granted with access to one type', async () => {
  grantTypes('Steps');
  expect(await healthConnect.getPermission()).toBe('granted');
});

test('requests no write access', async () => {
  await healthConnect.requestPermission();
  const accessTypes = requestPermission.mock.calls[0][0].map(({ accessType }) => accessType);
  expect(accessTypes).toEqual(['read', 'read', 'read']);
});

test('reads a type that was not granted as empty', async () => {
  grantTypes('Steps');
  readRecords.mockResolvedValue({ records: [buildRecord('07:00', '08:00')] });
  expect(await healthConnect.readWorkouts(RANGE)).toEqual([]);
});

test('returns only the workouts that overlap the range', async () => {
  grantTypes('ExerciseSession');
  const records = [buildRecord('00:00', '01:00'), buildRecord('01:30', '02:30')];
  readRecords.mockResolvedValue({ records });
  expect(await healthConnect.readWorkouts(RANGE)).toEqual([buildInterval('01:30', '02:30')]);
});

test('reads every page of steps', async () => {
  grantTypes('Steps');
  readRecords.mockImplementation(async (_recordType, { pageToken }) =>
    pageToken === 'page-2'
      ? { records: [buildRecord('09:00', '10:00', { count: 20 })] }
      : { records: [buildRecord('07:00', '08:00', { count: 10 })], pageToken: 'page-2' },
  );
  expect(await healthConnect.readSteps(RANGE)).toMatchObject([{ count: 10 }, { count: 20 }]);
});

test('excludes the awake stages from sleep', async () => {
  grantTypes('SleepSession');
  const stages = [
    buildRecord('01:00', '06:30', { stage: 4 }),
    buildRecord('06:30', '07:00', { stage: 7 }),
  ];
  readRecords.mockResolvedValue({ records: [buildRecord('01:00', '07:00', { stages })] });
  expect(await healthConnect.readSleep(RANGE)).toEqual([buildInterval('01:00', '06:30')]);
});

test('counts a sleep session without stages as asleep', async () => {
  grantTypes('SleepSession');
  readRecords.mockResolvedValue({ records: [buildRecord('01:00', '07:00', { stages: [] })] });
  expect(await healthConnect.readSleep(RANGE)).toEqual([buildInterval('01:00', '07:00')]);
});

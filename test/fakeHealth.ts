import type { HealthPermission, HealthSource, Interval } from '@/shared/adapters/HealthSource';

import { createHealthReaders, type HealthSamples } from '../dev/healthSamples';
import { TODAY } from './builders';

/** From `HH:mm` to `HH:mm` on `date`, in UTC. */
export function buildInterval(startTime: string, endTime: string, date = TODAY): Interval {
  return {
    startMs: Date.parse(`${date}T${startTime}:00Z`),
    endMs: Date.parse(`${date}T${endTime}:00Z`),
  };
}

/** The prompt grants an undetermined permission. */
export function createFakeHealth(
  samples: Partial<HealthSamples> = {},
  initialPermission: HealthPermission = 'granted',
): HealthSource {
  let permission = initialPermission;
  return {
    name: 'Apple Health',
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    openSettings: jest.fn(async () => {}),
    ...createHealthReaders(() => samples),
  };
}

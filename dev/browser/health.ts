import type { HealthSource } from '@/shared/adapters/HealthSource';

import { devClock } from '../devClock';
import { createHealthReaders, generateHealthSamples, type HealthSamples } from '../healthSamples';
import { recordDeviceCall, STORAGE_KEYS } from './controls';
import { getPermission, requestPermission } from './permissions';

export const health: HealthSource = {
  name: 'Apple Health',
  getPermission: () => getPermission('health'),
  requestPermission: () => requestPermission('health'),
  openSettings: async () => recordDeviceCall('openHealthSettings'),
  ...createHealthReaders((range) => {
    if (localStorage.getItem(STORAGE_KEYS.isHealthFailing) === 'true') {
      throw new Error(`${STORAGE_KEYS.isHealthFailing} is set, so the health read fails.`);
    }
    const storedSamples = localStorage.getItem(STORAGE_KEYS.healthSamples);
    return storedSamples === null
      ? generateHealthSamples(range, devClock.getNow())
      : (JSON.parse(storedSamples) as Partial<HealthSamples>);
  }),
};

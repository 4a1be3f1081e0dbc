import type { Adapters } from '@/shared/adapters/Adapters';
import type { Clock } from '@/shared/adapters/Clock';
import type { Location, Position } from '@/shared/adapters/Location';
import type { PermissionStatus } from '@/shared/adapters/PermissionStatus';
import type { Network } from '@/shared/adapters/Network';
import type { SecureStorage } from '@/shared/adapters/SecureStorage';

import { createOffsetClock } from '../dev/offsetClock';
import { TextDateTimePicker } from '../dev/TextDateTimePicker';
import { NOW } from './builders';
import { createFakeBilling } from './fakeBilling';
import { createFakeFiles } from './fakeFiles';
import { createFakeHealth } from './fakeHealth';
import { createFakePhotos, type FakePhotos } from './fakePhotos';
import { createFakePush, type FakePush } from './fakePush';

export type FakeClock = Clock & { setNow(instant: string): void };
export type FakeNetwork = Network & { setOnline(isOnline: boolean): void };
export type FakeAdapters = Adapters & {
  clock: FakeClock;
  network: FakeNetwork;
  photos: FakePhotos;
  push: FakePush;
};

/** Starts at `instant` and ticks with Jest's timers. */
export function createFakeClock(instant = NOW): FakeClock {
  const clock = createOffsetClock();
  const setNow = (value: string) => clock.setOffset(Date.parse(value) - Date.now());
  setNow(instant);
  return { ...clock, setNow };
}

export function createFakeNetwork(isInitiallyOnline = true): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createFakeLocation(
  position: Position = { latitude: 37.5665, longitude: 126.978, accuracyMeters: 10 },
  permission: PermissionStatus = 'granted',
): Location {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    getPosition: jest.fn(async () => position),
  };
}

export function createFakeSecureStorage(entries: [string, string][] = []): SecureStorage {
  const values = new Map(entries);
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createFakeAdapters(overrides: Partial<FakeAdapters> = {}): FakeAdapters {
  return {
    apiUrl: 'https://api.example.com',
    appleSignIn: {
      isAvailable: jest.fn(async () => true),
      requestCredential: jest.fn(async () => ({ identityToken: 'apple-token', nonce: 'nonce' })),
    },
    backgroundTask: {
      define: jest.fn(),
      enable: jest.fn(async () => {}),
      disable: jest.fn(async () => {}),
    },
    billing: createFakeBilling(),
    clock: createFakeClock(),
    DateTimePicker: TextDateTimePicker,
    exactAlarms: { isAllowed: jest.fn(async () => true), openSettings: jest.fn(async () => {}) },
    files: createFakeFiles(),
    haptics: { playEffect: jest.fn() },
    health: createFakeHealth(),
    locale: { getTimeZone: () => 'UTC', getRegionCode: () => 'US', getCurrencyCode: () => 'USD' },
    location: createFakeLocation(),
    network: createFakeNetwork(),
    openAppSettings: jest.fn(async () => {}),
    photos: createFakePhotos(),
    PlaceMap: null,
    push: createFakePush(),
    secureStorage: createFakeSecureStorage(),
    sharing: { shareText: jest.fn(async () => {}), shareViewImage: jest.fn(async () => {}) },
    widget: { setTimeline: jest.fn(async () => {}), clear: jest.fn(async () => {}) },
    ...overrides,
  };
}

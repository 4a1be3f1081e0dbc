import AsyncStorage from '@react-native-async-storage/async-storage';

import { clock as deviceClock } from '@/device/clock';

import { STORAGE_KEYS } from './browser/controls';
import { fetchClockOffset } from './devApi';
import { createOffsetClock } from './offsetClock';

export const devClock = createOffsetClock();

/** Applies the server's offset, and stores it for a restart without a connection. */
export async function applyClockOffset(offsetMs: number): Promise<void> {
  devClock.setOffset(offsetMs);
  await AsyncStorage.setItem(STORAGE_KEYS.clockOffsetMs, String(offsetMs));
}

async function refreshClockOffset(): Promise<void> {
  try {
    await applyClockOffset(await fetchClockOffset());
  } catch (error) {
    console.info('GET /dev/clock failed, so the stored clock offset stays in use.', error);
  }
}

/** Keeps `devClock` on the dev server's time, which another device may have advanced. */
export async function followServerClock(): Promise<void> {
  devClock.setOffset(Number(await AsyncStorage.getItem(STORAGE_KEYS.clockOffsetMs)));
  deviceClock.subscribe(() => void refreshClockOffset());
  await refreshClockOffset();
}

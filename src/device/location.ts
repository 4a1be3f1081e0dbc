import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import type { Location } from '@/shared/adapters/Location';

const FIX_TIMEOUT_MS = 20_000;

/** expo-location has no timeout, and indoors a request can stay pending for minutes. */
function requestFix(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The location request timed out after ${FIX_TIMEOUT_MS} ms.`)),
      FIX_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: Location = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async getPosition() {
    const { latitude, longitude, accuracy } = (await requestFix()).coords;
    return { latitude, longitude, accuracyMeters: accuracy };
  },
};

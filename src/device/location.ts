import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { Platform } from 'react-native';

import type { Location } from '@/shared/adapters/Location';

const FIX_TIMEOUT_MS = 20_000;

const LAST_ANSWER_KEY = 'location.last-answer';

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
  async getPermission() {
    const { status } = await getForegroundPermissionsAsync();
    if (status !== 'denied' || Platform.OS !== 'android') return status;
    // An expired "Only this time" grant also reads as denied, although Android would prompt again.
    return (await AsyncStorage.getItem(LAST_ANSWER_KEY)) === 'granted' ? 'undetermined' : status;
  },
  async requestPermission() {
    const { status } = await requestForegroundPermissionsAsync();
    await AsyncStorage.setItem(LAST_ANSWER_KEY, status);
    return status;
  },
  async getPosition() {
    const { latitude, longitude, accuracy } = (await requestFix()).coords;
    return { latitude, longitude, accuracyMeters: accuracy };
  },
};

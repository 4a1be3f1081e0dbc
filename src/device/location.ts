import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import type { Location } from '@/shared/adapters/Location';
import { runWithTimeout } from '@/shared/time/runWithTimeout';

/** expo-location has no timeout, and indoors a request can stay pending for minutes. */
const FIX_TIMEOUT_MS = 20_000;

const LAST_ANSWER_KEY = 'location.last-answer';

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
    const fix = await runWithTimeout('location request', FIX_TIMEOUT_MS, () =>
      getCurrentPositionAsync({ accuracy: Accuracy.High }),
    );
    const { latitude, longitude, accuracy } = fix.coords;
    return { latitude, longitude, accuracyMeters: accuracy };
  },
};

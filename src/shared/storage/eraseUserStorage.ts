import AsyncStorage from '@react-native-async-storage/async-storage';

import { getUserStorageKey } from './userStorageKeys';

/** Removes every AsyncStorage key in the namespace of `userId`, backups included. */
export async function eraseUserStorage(userId: string): Promise<void> {
  const prefix = getUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}

import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Holds the id of the user whose deletion was sent and not refused. The response can be lost, so
 * the end of that user's session is what confirms the deletion.
 */
const STORAGE_KEY = 'pawpact.pending-deletion';

export function getPendingDeletionUserId(): Promise<string | null> {
  return AsyncStorage.getItem(STORAGE_KEY);
}

export function savePendingDeletion(userId: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, userId);
}

export function clearPendingDeletion(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { fetchAccountStatus } from '@/features/session/api/sessionApi';

/** Holds the id of the user who requested a deletion. The request can have failed. */
const STORAGE_KEY = 'pawpact.pending-deletion';

const confirmationStore = create<{ deletedUserId: string | null }>(() => ({ deletedUserId: null }));

export function getPendingDeletionUserId(): Promise<string | null> {
  return AsyncStorage.getItem(STORAGE_KEY);
}

export function savePendingDeletion(userId: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, userId);
}

export function clearPendingDeletion(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Records a successful response to the deletion, so that `isAccountDeleted` needs no request. */
export function confirmDeletion(userId: string): void {
  confirmationStore.setState({ deletedUserId: userId });
}

/** A 401 proves nothing, because an expired or revoked session gets the same response. */
export async function isAccountDeleted(userId: string): Promise<boolean> {
  if (confirmationStore.getState().deletedUserId === userId) return true;
  return (await fetchAccountStatus(userId)).isDeleted;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { showErrorToast } from '@/shared/ui/toast';

import { isReferralCode } from './inviteCode';

/** Not keyed by user, because a link can arrive before anyone has signed in. */
const STORAGE_KEY = 'pawpact.pendingInviteCode';

export function savePendingInviteCode(code: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, code);
}

export function getInvitationPath(code: string): `/invitation/${string}` | `/referral/${string}` {
  return `/${isReferralCode(code) ? 'referral' : 'invitation'}/${encodeURIComponent(code)}`;
}

async function openPendingInvite(): Promise<void> {
  const code = await AsyncStorage.getItem(STORAGE_KEY);
  if (code === null) return;
  await AsyncStorage.removeItem(STORAGE_KEY);
  router.push(getInvitationPath(code));
}

/** Opens the invitation for the saved code, once, when the calling layout gains focus. */
export function usePendingInvite(): void {
  useFocusEffect(
    useCallback(() => {
      openPendingInvite().catch(showErrorToast);
    }, []),
  );
}

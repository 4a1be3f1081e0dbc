import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { eraseQueuedPhotos } from '@/features/photos/model/queuedPhotos';
import { useUserId } from '@/features/session/model/sessionStore';
import { createBaselineStorage } from '@/features/weight/model/baselineStorage';
import type { Adapters } from '@/shared/adapters/Adapters';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { eraseUserStorage } from '@/shared/storage/eraseUserStorage';
import { showToast } from '@/shared/ui/toast';

import {
  clearPendingDeletion,
  getPendingDeletionUserId,
  isAccountDeleted,
} from './pendingDeletion';

async function eraseDeviceData({ photos, secureStorage }: Adapters, userId: string): Promise<void> {
  await eraseUserStorage(userId);
  eraseQueuedPhotos(photos, userId);
  await createBaselineStorage(secureStorage, userId).eraseBaselines();
}

async function resolvePendingDeletion(
  adapters: Adapters,
  signedInUserId: string | null,
): Promise<void> {
  const userId = await getPendingDeletionUserId();
  if (userId === null || userId === signedInUserId) return;
  if (!(await isAccountDeleted(userId))) return clearPendingDeletion();

  // Another signed-in user would take the messages to be about their own account.
  const isSignedOut = signedInUserId === null;
  try {
    await eraseDeviceData(adapters, userId);
  } catch (error) {
    if (isSignedOut) showToast(t('account.deviceDataRemains'), 'error');
    throw error;
  }
  await clearPendingDeletion();
  if (isSignedOut) showToast(t('account.deleted'));
}

/** Once the session of a pending deletion has ended, erases its device data if the account is gone. */
export function useDeletionCleanup(isAppReady: boolean): void {
  const adapters = useAdapters();
  const signedInUserId = useUserId();
  useEffect(() => {
    if (!isAppReady) return;
    function runCleanup(): void {
      resolvePendingDeletion(adapters, signedInUserId).catch((error: unknown) => {
        console.warn('Resolving the pending deletion failed. The next foreground retries.', error);
      });
    }
    runCleanup();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) runCleanup();
    });
  }, [adapters, isAppReady, signedInUserId]);
}

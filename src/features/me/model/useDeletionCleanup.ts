import { useEffect } from 'react';

import { eraseQueuedPhotos } from '@/features/photos/model/queuedPhotos';
import { useSessionStore } from '@/features/session/model/sessionStore';
import { createBaselineStorage } from '@/features/weight/model/baselineStorage';
import type { Adapters } from '@/shared/adapters/Adapters';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { eraseUserStorage } from '@/shared/storage/eraseUserStorage';
import { showToast } from '@/shared/ui/toast';

import { clearPendingDeletion, getPendingDeletionUserId } from './pendingDeletion';

async function eraseDeletedUser({ photos, secureStorage }: Adapters): Promise<void> {
  const userId = await getPendingDeletionUserId();
  if (userId === null) return;
  await eraseUserStorage(userId);
  eraseQueuedPhotos(photos, userId);
  await createBaselineStorage(secureStorage, userId).eraseBaselines();
  await clearPendingDeletion();
  showToast(t('account.deleted'));
}

/** Erases the device data of a deleted account when its session ends, or at a later start. */
export function useDeletionCleanup(isAppReady: boolean): void {
  const adapters = useAdapters();
  const isSignedOut = useSessionStore(({ session }) => session === null);
  useEffect(() => {
    if (!isAppReady || !isSignedOut) return;
    eraseDeletedUser(adapters).catch((error: unknown) => {
      console.warn('Erasing the device data of the deleted account failed.', error);
      showToast(t('account.deviceDataRemains'), 'error');
    });
  }, [adapters, isAppReady, isSignedOut]);
}

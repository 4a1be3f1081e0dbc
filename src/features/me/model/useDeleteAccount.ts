import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { pactListQuery } from '@/features/pacts/model/pactQueries';
import { eraseQueuedPhotos } from '@/features/photos/model/queuedPhotos';
import { deleteCurrentUser } from '@/features/session/api/sessionApi';
import { clearSession } from '@/features/session/model/sessionStore';
import { createBaselineStorage } from '@/features/weight/model/baselineStorage';
import type { Adapters } from '@/shared/adapters/Adapters';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { hasErrorCode } from '@/shared/api/ApiError';
import { queryClient } from '@/shared/api/queryClient';
import { t } from '@/shared/i18n/i18n';
import { eraseUserStorage } from '@/shared/storage/eraseUserStorage';
import { showToast } from '@/shared/ui/toast';

async function eraseDeviceData({ photos, secureStorage }: Adapters, userId: string): Promise<void> {
  await clearSession(secureStorage);
  await eraseUserStorage(userId);
  eraseQueuedPhotos(photos, userId);
  await createBaselineStorage(secureStorage, userId).eraseBaselines();
}

export function useDeleteAccount(userId: string): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: deleteCurrentUser,
    onSuccess: async () => {
      try {
        await eraseDeviceData(adapters, userId);
        showToast(t('account.deleted'));
      } catch (error) {
        console.warn('Erasing the device data of the deleted account failed.', error);
        showToast(t('account.deviceDataRemains'), 'error');
      }
    },
    onError: (error) => {
      if (hasErrorCode(error, 'owned_pacts_open'))
        void queryClient.invalidateQueries(pactListQuery);
    },
  });
}

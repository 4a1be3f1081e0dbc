import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { ApiError } from '@/shared/api/ApiError';
import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { t } from '@/shared/i18n/i18n';
import { toDateString } from '@/shared/time/format';
import { showToast } from '@/shared/ui/toast';

import { fetchServerData } from '../api/myDataApi';
import { readDeviceData } from './deviceDataKinds';
import { isOverSizeLimit, serializeExportFile } from './exportFile';
import { useStorageContext } from './useStorageContext';

/** `device` leaves out the server's data, which makes up most of a large file. */
type ExportScope = 'all' | 'device';

export function useExport(): UseMutationResult<{ isImportable: boolean }, Error, ExportScope> {
  const { clock, files } = useAdapters();
  const context = useStorageContext();
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn(scope: ExportScope) {
      if (!context) throw new Error('An export requires a signed-in user.');
      const [serverData, deviceData] = await Promise.all([
        scope === 'all' ? fetchServerData() : null,
        readDeviceData(context),
      ]);
      const now = clock.getNow();
      const file = { exportedAt: now.toISOString(), accountId: context.userId, deviceData };
      const text = serializeExportFile(file, serverData);
      const suffix = scope === 'device' ? '-phone' : '';
      await files.shareJsonFile(`pawpact-${toDateString(now)}${suffix}.json`, text);
      return { isImportable: !isOverSizeLimit(new TextEncoder().encode(text).length) };
    },
    onError: (error) =>
      showToast(
        error instanceof ApiError ? getErrorMessage(error) : t('myData.export.failed'),
        'error',
      ),
  });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { toDateString } from '@/shared/time/format';

import { fetchServerData } from '../api/myDataApi';
import { readDeviceData } from './deviceDataKinds';
import { serializeExportFile } from './exportFile';
import { useStorageContext } from './useStorageContext';

export function useExport(): UseMutationResult<void, Error, void> {
  const { clock, files } = useAdapters();
  const context = useStorageContext();
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn() {
      if (!context) throw new Error('An export requires a signed-in user.');
      const [serverData, deviceData] = await Promise.all([
        fetchServerData(),
        readDeviceData(context),
      ]);
      const now = clock.getNow();
      const file = { exportedAt: now.toISOString(), accountId: context.userId, deviceData };
      const text = serializeExportFile(file, serverData);
      await files.shareJsonFile(`pawpact-${toDateString(now)}.json`, text);
    },
  });
}

import { useEffect, useState } from 'react';

import type { KindCount } from './DeviceDataKind';
import { readDeviceData } from './deviceDataKinds';
import { useStorageContext } from './useStorageContext';

/** Undefined while the storage is being read, and null when it is unreadable. */
export function useDeviceDataCounts(): KindCount[] | null | undefined {
  const context = useStorageContext();
  const [counts, setCounts] = useState<KindCount[] | null>();
  useEffect(() => {
    if (!context) return;
    readDeviceData(context).then(
      (data) => setCounts(data.map(({ kind, entries }) => ({ kind, count: entries.length }))),
      (error: unknown) => {
        console.warn('Reading the device data failed.', error);
        setCounts(null);
      },
    );
  }, [context]);
  return counts;
}

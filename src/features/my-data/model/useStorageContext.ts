import { useMemo } from 'react';

import { useUserId } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';

import type { StorageContext } from './DeviceDataKind';

/** Null during the last render before a sign-out removes the screen. */
export function useStorageContext(): StorageContext | null {
  const { secureStorage } = useAdapters();
  const userId = useUserId();
  return useMemo(() => (userId ? { userId, secureStorage } : null), [userId, secureStorage]);
}

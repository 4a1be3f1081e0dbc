import type { PermissionStatus } from '@/shared/adapters/PermissionStatus';

import { PERMISSION_STORAGE_PREFIX, STORAGE_KEYS, type PermissionName } from './controls';

export async function getPermission(name: PermissionName): Promise<PermissionStatus> {
  const status = localStorage.getItem(PERMISSION_STORAGE_PREFIX + name);
  return (status as PermissionStatus | null) ?? 'undetermined';
}

/** Like a phone's prompt, it changes only an undetermined permission. */
export async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  if ((await getPermission(name)) === 'undetermined') {
    const answer = localStorage.getItem(STORAGE_KEYS.promptAnswer) ?? 'granted';
    localStorage.setItem(PERMISSION_STORAGE_PREFIX + name, answer);
  }
  return getPermission(name);
}

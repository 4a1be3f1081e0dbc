import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { HealthPermission } from '@/shared/adapters/HealthSource';
import { showErrorToast } from '@/shared/ui/toast';

import type { DevicePermission } from './devicePermissions';

export type DisplayedStatus = HealthPermission | 'unknown';

type PermissionState = {
  /** Undefined until the first read, and `unknown` after a failed one. */
  status: DisplayedStatus | undefined;
  /** Shows the system prompt if it was never answered, and otherwise opens Settings. */
  changeAccess: () => void;
};

/** Reads the status again on each return to the foreground, because Settings may have changed it. */
export function useDevicePermission(permission: DevicePermission): PermissionState {
  const adapters = useAdapters();
  const [status, setStatus] = useState<DisplayedStatus>();

  useEffect(() => {
    function readStatus(): void {
      permission.getStatus(adapters).then(setStatus, (error: unknown) => {
        console.warn(`Reading the ${permission.name} permission failed.`, error);
        setStatus('unknown');
      });
    }
    readStatus();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) readStatus();
    });
  }, [adapters, permission]);

  function changeAccess(): void {
    if (status === 'undetermined')
      permission.requestAccess(adapters).then(setStatus, showErrorToast);
    else (permission.openSettings?.(adapters) ?? adapters.openAppSettings()).catch(showErrorToast);
  }

  return { status, changeAccess };
}

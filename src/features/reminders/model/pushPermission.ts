import { create } from 'zustand';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { PermissionStatus } from '@/shared/adapters/PermissionStatus';
import type { PushGateway } from '@/shared/adapters/PushGateway';
import { useForegroundEffect } from '@/shared/navigation/useForegroundEffect';
import { createUserStore } from '@/shared/storage/createUserStore';
import { showErrorToast } from '@/shared/ui/toast';

const useStore = create<{ status: PermissionStatus | null }>(() => ({ status: null }));

/** True once the user has answered the sheet that precedes the system prompt. */
export const pushPromptAnsweredStore = createUserStore('push-prompt-answered', false);

function setStatus(status: PermissionStatus): void {
  useStore.setState({ status });
}

/** Null until the first read. Settings can change it, so it is read again on each foreground. */
export function usePushPermission(): PermissionStatus | null {
  const { push } = useAdapters();
  useForegroundEffect(() => void push.getPermission().then(setStatus, showErrorToast));
  return useStore((state) => state.status);
}

export function requestPushPermission(push: PushGateway): void {
  push.requestPermission().then(setStatus, showErrorToast);
}

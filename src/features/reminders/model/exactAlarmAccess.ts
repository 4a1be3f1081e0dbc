import { create } from 'zustand';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { useForegroundEffect } from '@/shared/navigation/useForegroundEffect';
import { showErrorToast } from '@/shared/ui/toast';

const useStore = create(() => ({ isAllowed: true }));

type ExactAlarmAccess = { isAllowed: boolean; openSettings: () => void };

/** `isAllowed` is true until the first read, and is read again on each foreground. */
export function useExactAlarmAccess(): ExactAlarmAccess {
  const { exactAlarms } = useAdapters();
  useForegroundEffect(() => {
    exactAlarms.isAllowed().then((isAllowed) => useStore.setState({ isAllowed }), showErrorToast);
  });
  return {
    isAllowed: useStore((state) => state.isAllowed),
    openSettings: () => void exactAlarms.openSettings().catch(showErrorToast),
  };
}

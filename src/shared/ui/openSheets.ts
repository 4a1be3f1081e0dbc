import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

export function useIsAnySheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}

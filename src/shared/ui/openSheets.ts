import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the open sheets, the topmost last. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Lists the calling component as an open sheet while it is mounted, and returns its id. */
export function useRegisterOpenSheet(): string {
  const sheetId = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  return sheetId;
}

export function useIsAnySheetOpen(): boolean {
  return useOpenSheets(({ ids }) => ids.length > 0);
}

export function useTopSheetId(): string | undefined {
  return useOpenSheets(({ ids }) => ids.at(-1));
}

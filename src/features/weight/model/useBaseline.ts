import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';

import { useUserId } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';

import { createBaselineStorage } from './baselineStorage';

type BaselineState = {
  /** Undefined while it loads, and null when this device has none. */
  baselineKg: number | null | undefined;
  saveBaseline: (weightKg: number) => Promise<void>;
};

/** Incremented on each save, so that every mounted hook reads the storage again. */
const useSaveCount = create<number>(() => 0);

export function useBaseline(pactId: string): BaselineState {
  const { secureStorage } = useAdapters();
  const userId = useUserId();
  const saveCount = useSaveCount();
  const [baselineKg, setBaselineKg] = useState<number | null>();
  const storage = useMemo(
    () => (userId === null ? null : createBaselineStorage(secureStorage, userId)),
    [secureStorage, userId],
  );

  useEffect(() => {
    storage?.readBaseline(pactId).then(
      (baseline) => setBaselineKg(baseline?.weightKg ?? null),
      (error: unknown) => {
        console.warn('The stored baseline is unreadable, so the user enters it again.', error);
        setBaselineKg(null);
      },
    );
  }, [storage, pactId, saveCount]);

  async function saveBaseline(weightKg: number): Promise<void> {
    if (!storage) throw new Error('saveBaseline requires a signed-in user.');
    await storage.saveBaseline(pactId, weightKg);
    setBaselineKg(weightKg);
    useSaveCount.setState((count) => count + 1);
  }

  return { baselineKg, saveBaseline };
}

// Baselines stay out of the query cache and the user stores, because both are written unencrypted.
import type { SecureStorage } from '@/shared/adapters/SecureStorage';
import { createPactEntry, type PactEntry } from '@/shared/storage/createPactEntryStore';
import { getUserStorageKey } from '@/shared/storage/userStorageKeys';

export type Baseline = PactEntry<{ weightKg: number }>;

type BaselineStorage = {
  readBaseline: (pactId: string) => Promise<Baseline | null>;
  saveBaseline: (pactId: string, weightKg: number) => Promise<void>;
  listBaselines: () => Promise<Baseline[]>;
  replaceBaselines: (baselines: Baseline[]) => Promise<void>;
  eraseBaselines: () => Promise<void>;
};

export function createBaselineStorage(storage: SecureStorage, userId: string): BaselineStorage {
  // The secure storage cannot enumerate its keys, so an index lists the pacts that have a baseline.
  const indexKey = getUserStorageKey(userId, 'baselineIndex');
  const getKey = (pactId: string): string => getUserStorageKey(userId, `baseline.${pactId}`);

  async function readJson<Value>(key: string): Promise<Value | null> {
    const text = await storage.getItem(key);
    return text === null ? null : (JSON.parse(text) as Value);
  }

  const readPactIds = async (): Promise<string[]> => (await readJson<string[]>(indexKey)) ?? [];
  const readBaseline = (pactId: string): Promise<Baseline | null> => readJson(getKey(pactId));

  async function writeBaseline(baseline: Baseline): Promise<void> {
    // The index is written first, so that an interrupted save leaves no unlisted value.
    const pactIds = new Set(await readPactIds()).add(baseline.pactId);
    await storage.setItem(indexKey, JSON.stringify([...pactIds]));
    await storage.setItem(getKey(baseline.pactId), JSON.stringify(baseline));
  }

  return {
    readBaseline,
    saveBaseline: (pactId, weightKg) => writeBaseline(createPactEntry(pactId, { weightKg })),
    async replaceBaselines(baselines) {
      for (const pactId of await readPactIds()) {
        const isRetained = baselines.some((baseline) => baseline.pactId === pactId);
        if (!isRetained) await storage.removeItem(getKey(pactId));
      }
      for (const baseline of baselines) await writeBaseline(baseline);
    },
    async listBaselines() {
      const baselines = await Promise.all((await readPactIds()).map(readBaseline));
      return baselines.filter((baseline) => baseline !== null);
    },
    async eraseBaselines() {
      await Promise.all((await readPactIds()).map((pactId) => storage.removeItem(getKey(pactId))));
      await storage.removeItem(indexKey);
    },
  };
}

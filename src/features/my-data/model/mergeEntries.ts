import type { MergeRules } from './DeviceDataKind';

type MergeResult<Entry> = {
  entries: Entry[];
  /** Imported entries that were added or that replaced an older one. */
  importedCount: number;
};

/** Adds each imported entry unless the device has the same or a later change, deletions included. */
export function mergeEntries<Entry>(
  rules: MergeRules<Entry>,
  currentEntries: readonly Entry[],
  importedEntries: readonly Entry[],
): MergeResult<Entry> {
  const entriesByKey = new Map(currentEntries.map((entry) => [rules.getKey(entry), entry]));
  const importedKeys = new Set<string>();

  for (const entry of importedEntries) {
    const key = rules.getKey(entry);
    const existingEntry = entriesByKey.get(key);
    const updatedAt = rules.getUpdatedAt?.(entry);
    const deletedAt = rules.getDeletedAt?.(key);
    if (existingEntry && !isLater(updatedAt, rules.getUpdatedAt?.(existingEntry))) continue;
    if (deletedAt && !isLater(updatedAt, deletedAt)) continue;
    entriesByKey.set(key, entry);
    importedKeys.add(key);
  }
  return { entries: [...entriesByKey.values()], importedCount: importedKeys.size };
}

function isLater(instant: string | undefined, otherInstant: string | undefined): boolean {
  return !!instant && !!otherInstant && Date.parse(instant) > Date.parse(otherInstant);
}

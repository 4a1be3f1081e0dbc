import type { DeviceDataKind, KindCount, KindEntries, StorageContext } from './DeviceDataKind';
import { ImportError } from './ImportError';
import { mergeEntries } from './mergeEntries';

export type ImportSummary = {
  /** Only the kinds that gain or replace an entry. */
  importedCounts: KindCount[];
  /** Entries of the file that the device already has, or has changed since. */
  skippedCount: number;
};

type Change = KindCount & { previousEntries: object[]; nextEntries: object[] };

async function planImport(
  context: StorageContext,
  deviceData: KindEntries[],
): Promise<{ changes: Change[]; summary: ImportSummary }> {
  const changes: Change[] = [];
  let skippedCount = 0;
  for (const { kind, entries } of deviceData) {
    const previousEntries = await kind.listEntries(context);
    const { entries: nextEntries, importedCount } = mergeEntries(kind, previousEntries, entries);
    skippedCount += entries.length - importedCount;
    if (importedCount > 0)
      changes.push({ kind, count: importedCount, previousEntries, nextEntries });
  }
  const importedCounts = changes.map(({ kind, count }) => ({ kind, count }));
  return { changes, summary: { importedCounts, skippedCount } };
}

async function restoreEntries(
  context: StorageContext,
  kind: DeviceDataKind,
  previousEntries: object[],
): Promise<void> {
  // A kind whose write failed may be unchanged, and its storage may still refuse every write.
  const entries = await kind.listEntries(context);
  if (JSON.stringify(entries) === JSON.stringify(previousEntries)) return;
  await kind.replaceEntries(context, previousEntries);
}

export async function previewImport(
  context: StorageContext,
  deviceData: KindEntries[],
): Promise<ImportSummary> {
  return (await planImport(context, deviceData)).summary;
}

/** The two storages share no transaction, so a failed write is followed by a rollback. */
export async function importDeviceData(
  context: StorageContext,
  deviceData: KindEntries[],
): Promise<ImportSummary> {
  const { changes, summary } = await planImport(context, deviceData);
  try {
    for (const { kind, nextEntries } of changes) await kind.replaceEntries(context, nextEntries);
  } catch (error) {
    const results = await Promise.allSettled(
      changes.map(({ kind, previousEntries }) => restoreEntries(context, kind, previousEntries)),
    );
    const isRolledBack = results.every(({ status }) => status === 'fulfilled');
    throw new ImportError({ reason: isRolledBack ? 'saveFailed' : 'rollbackFailed' }, error);
  }
  return summary;
}

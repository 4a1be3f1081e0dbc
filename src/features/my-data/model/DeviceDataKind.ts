import type { z } from 'zod/v3';

import type { SecureStorage } from '@/shared/adapters/SecureStorage';
import type { Tone } from '@/shared/theme/tones';
import type { IconName } from '@/shared/ui/Icon';

export type StorageContext = { userId: string; secureStorage: SecureStorage };

/** What `mergeEntries` needs to know about an entry. */
export type MergeRules<Entry> = {
  getKey(entry: Entry): string;
  /** Without it, an imported entry never replaces an existing one. */
  getUpdatedAt?(entry: Entry): string;
  /** When the user last deleted the entry with `key` on this device. */
  getDeletedAt?(key: string): string | undefined;
};

export type DeviceDataKind<Entry extends object = object> = MergeRules<Entry> & {
  /** The key in the export file and in the strings. Renaming one needs a new file version. */
  name:
    'moods' | 'weightBaselines' | 'savingsRates' | 'placePins' | 'reminderSettings' | 'preferences';
  icon: IconName;
  tone: Tone;
  schema: z.ZodType<Entry>;
  listEntries(context: StorageContext): Promise<Entry[]>;
  replaceEntries(context: StorageContext, entries: Entry[]): Promise<void>;
};

export type KindEntries = { kind: DeviceDataKind; entries: object[] };

export type KindCount = { kind: DeviceDataKind; count: number };

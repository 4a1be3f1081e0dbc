// Metro does not tree-shake, and the root export of zod adds over 500 kB to the bundle.
import { z } from 'zod/v3';

import { MOODS } from '@/features/mood/model/moodScale';
import { moodDeletionStore, moodStore, type MoodEntry } from '@/features/mood/model/moodStore';
import { MOOD_TAGS } from '@/features/mood/model/moodTags';
import { placePinStore } from '@/features/places/model/placePins';
import {
  reminderSettingsStore,
  type ReminderSetting,
} from '@/features/reminders/model/reminderSettings';
import { savingsRateStore } from '@/features/savings/model/savingsRates';
import { createBaselineStorage, type Baseline } from '@/features/weight/model/baselineStorage';
import { WEIGHT_UNITS, type WeightUnit } from '@/features/weight/model/weights';
import { weightUnitStore } from '@/features/weight/model/weightUnit';
import type { PactEntry, PactEntryStore } from '@/shared/storage/createPactEntryStore';

import type { DeviceDataKind, KindEntries, StorageContext } from './DeviceDataKind';

const instantSchema = z.string().datetime({ offset: true });
const pactEntrySchema = z.object({ pactId: z.string().uuid(), updatedAt: instantSchema });

const PACT_ENTRY_RULES = {
  getKey: ({ pactId }: PactEntry<object>) => pactId,
  getUpdatedAt: ({ updatedAt }: PactEntry<object>) => updatedAt,
};

function createOneOfSchema<Value>(values: readonly Value[]): z.ZodType<Value> {
  return z.custom((value) => values.includes(value));
}

function describePactEntryStore<Value>(store: PactEntryStore<Value>) {
  return {
    ...PACT_ENTRY_RULES,
    listEntries: async () => store.listEntries(),
    replaceEntries: (_context: StorageContext, entries: PactEntry<Value>[]) =>
      store.replaceEntries(entries),
  };
}

const moods: DeviceDataKind<MoodEntry> = {
  name: 'moods',
  icon: 'happy',
  tone: 'warning',
  schema: z.object({
    date: z.string().date(),
    mood: createOneOfSchema(MOODS),
    tags: z.array(createOneOfSchema(MOOD_TAGS)),
    updatedAt: instantSchema,
  }),
  getKey: ({ date }) => date,
  getUpdatedAt: ({ updatedAt }) => updatedAt,
  getDeletedAt: (date) => moodDeletionStore.getValue()[date],
  listEntries: async () => Object.values(moodStore.getValue()).flatMap((entry) => entry ?? []),
  replaceEntries: (_context, entries) =>
    moodStore.replaceValue(Object.fromEntries(entries.map((entry) => [entry.date, entry]))),
};

const weightBaselines: DeviceDataKind<Baseline> = {
  name: 'weightBaselines',
  icon: 'scale',
  tone: 'teal',
  schema: pactEntrySchema.extend({ weightKg: z.number().positive() }),
  ...PACT_ENTRY_RULES,
  listEntries: ({ secureStorage, userId }) =>
    createBaselineStorage(secureStorage, userId).listBaselines(),
  replaceEntries: ({ secureStorage, userId }, entries) =>
    createBaselineStorage(secureStorage, userId).replaceBaselines(entries),
};

const savingsRates: DeviceDataKind = {
  name: 'savingsRates',
  icon: 'wallet',
  tone: 'success',
  schema: pactEntrySchema.extend({
    amountPerDay: z.number().positive(),
    currencyCode: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .nullable(),
  }),
  ...describePactEntryStore(savingsRateStore),
};

const placePins: DeviceDataKind = {
  name: 'placePins',
  icon: 'location',
  tone: 'info',
  schema: pactEntrySchema.extend({
    coordinates: z.object({
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
    }),
  }),
  ...describePactEntryStore(placePinStore),
};

const reminderSettings: DeviceDataKind<{ pactId: string; setting: ReminderSetting }> = {
  name: 'reminderSettings',
  icon: 'notifications',
  tone: 'violet',
  schema: z.object({
    pactId: z.string().uuid(),
    setting: z.discriminatedUnion('mode', [
      z.object({ mode: z.enum(['suggested', 'off']) }),
      z.object({ mode: z.literal('custom'), time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/) }),
    ]),
  }),
  getKey: ({ pactId }) => pactId,
  listEntries: async () =>
    Object.entries(reminderSettingsStore.getValue()).flatMap(([pactId, setting]) =>
      setting ? { pactId, setting } : [],
    ),
  replaceEntries: (_context, entries) =>
    reminderSettingsStore.replaceValue(
      Object.fromEntries(entries.map(({ pactId, setting }) => [pactId, setting])),
    ),
};

const preferences: DeviceDataKind<{ name: 'weightUnit'; value: WeightUnit }> = {
  name: 'preferences',
  icon: 'options',
  tone: 'brand',
  schema: z.object({ name: z.literal('weightUnit'), value: z.enum(WEIGHT_UNITS) }),
  getKey: ({ name }) => name,
  async listEntries() {
    const value = weightUnitStore.getValue();
    return value ? [{ name: 'weightUnit', value }] : [];
  },
  replaceEntries: (_context, [entry]) => weightUnitStore.replaceValue(entry?.value ?? null),
};

/** The device-only data that moves to another phone. Export, import and both screens read it. */
export const DEVICE_DATA_KINDS: readonly DeviceDataKind[] = [
  moods,
  weightBaselines,
  savingsRates,
  placePins,
  reminderSettings,
  preferences,
];

export function readDeviceData(context: StorageContext): Promise<KindEntries[]> {
  return Promise.all(
    DEVICE_DATA_KINDS.map(async (kind) => ({ kind, entries: await kind.listEntries(context) })),
  );
}

import { createUserStore } from '@/shared/storage/createUserStore';

export type ReminderSetting =
  | { mode: 'suggested' | 'off' }
  /** `time` is `HH:mm` on the device's clock. */
  | { mode: 'custom'; time: string };

/** By pact id. */
export type ReminderSettings = Partial<Record<string, ReminderSetting>>;

export const reminderSettingsStore = createUserStore<ReminderSettings>('reminder-settings', {});

export function getReminderSetting(settings: ReminderSettings, pactId: string): ReminderSetting {
  return settings[pactId] ?? { mode: 'suggested' };
}

export function saveReminderSetting(pactId: string, setting: ReminderSetting): Promise<void> {
  return reminderSettingsStore.updateValue((settings) => ({ ...settings, [pactId]: setting }));
}

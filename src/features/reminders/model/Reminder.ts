import type { MoodEntries } from '@/features/mood/model/moodStore';
import type { LocalReminder } from '@/shared/adapters/PushGateway';
import type { Pact } from '@/shared/api/types';

import type { ReminderSettings } from './reminderSettings';

/** A reminder is pending until `fireAt`, and then due until `expiresAt`. */
export type Reminder = LocalReminder & { expiresAt: Date };

export type ReminderInput = {
  /** With the queued check-ins applied. */
  pacts: readonly Pact[];
  settings: ReminderSettings;
  moodEntries: MoodEntries;
};

/** Each reminder's `id` must be unique within the plan. */
export type ReminderSource = (input: ReminderInput, now: Date) => Reminder[];

import { useMemo } from 'react';

import { useOwnProgress } from '@/features/check-ins/model/useQueuedViews';
import { moodStore } from '@/features/mood/model/moodStore';
import { useNow } from '@/shared/time/useNow';

import { planReminders, type ReminderPlan } from './planReminders';
import { reminderSettingsStore } from './reminderSettings';

/** Null until the pacts are known, so that a failed load cancels nothing. */
export function useReminderPlan(): ReminderPlan | null {
  const pacts = useOwnProgress().data?.pacts;
  const settings = reminderSettingsStore.useValue();
  const moodEntries = moodStore.useValue();
  const now = useNow();
  return useMemo(
    () => (pacts ? planReminders({ pacts, settings, moodEntries }, now) : null),
    [pacts, settings, moodEntries, now],
  );
}

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Mood } from '@/shared/art/moodColors';
import { t } from '@/shared/i18n/i18n';
import { createUserStore } from '@/shared/storage/createUserStore';
import { showToast } from '@/shared/ui/toast';

import type { MoodTag } from './moodTags';

export type MoodEntry = { date: string; mood: Mood; tags: MoodTag[]; updatedAt: string };

/** By `YYYY-MM-DD` date. */
export type MoodEntries = Record<string, MoodEntry | undefined>;

/** Without `tags`, the entry keeps the tags that it has. */
type SaveMood = (date: string, mood: Mood, tags?: MoodTag[]) => void;

/** Moods are device-only: no request or socket event may contain them. */
export const moodStore = createUserStore<MoodEntries>('moods', {});

/** When each date's mood was last cleared, so that importing an older file does not restore it. */
export const moodDeletionStore = createUserStore<Partial<Record<string, string>>>(
  'moodDeletions',
  {},
);

function reportWriteError(error: unknown): void {
  console.warn('Failed to write the mood entries.', error);
  showToast(t('mood.saveFailed'), 'error');
}

function updateEntries(update: (entries: MoodEntries) => MoodEntries): void {
  moodStore.updateValue(update).catch(reportWriteError);
}

export function useMoodEntry(date: string): MoodEntry | undefined {
  return moodStore.useValue()[date];
}

export function useSaveMood(): SaveMood {
  const { clock } = useAdapters();
  return (date, mood, tags) => {
    const updatedAt = clock.getNow().toISOString();
    updateEntries((entries) => ({
      ...entries,
      [date]: { date, mood, tags: tags ?? entries[date]?.tags ?? [], updatedAt },
    }));
  };
}

export function clearMood(date: string, now: Date): void {
  moodDeletionStore
    .updateValue((deletions) => ({ ...deletions, [date]: now.toISOString() }))
    .catch(reportWriteError);
  updateEntries(({ [date]: _clearedEntry, ...otherEntries }) => otherEntries);
}

import { useState, type ReactNode } from 'react';

import { shiftDate } from '@/features/history/model/calendarDates';
import { ProGate } from '@/features/insights/ui/ProGate';
import { moodStore } from '@/features/mood/model/moodStore';
import { listMoodEntries } from '@/features/mood/model/summarizeMoods';
import { MoodSheet } from '@/features/mood/ui/MoodSheet';
import { t } from '@/shared/i18n/i18n';
import { toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { MIN_MOOD_DAY_COUNT, WINDOW_DAY_COUNT } from './model/findClues';
import { ClueAnalysisView } from './ui/ClueAnalysisView';
import { CluesSkeleton } from './ui/CluesSkeleton';
import { NotEnoughDays } from './ui/NotEnoughDays';

export function MoodCluesScreen(): ReactNode {
  const today = toDateString(useNow());
  const firstDate = shiftDate(today, 1 - WINDOW_DAY_COUNT);
  const moodEntries = listMoodEntries(moodStore.useValue(), firstDate, today);
  const [isLoggingMood, setIsLoggingMood] = useState(false);

  return (
    <Screen header={<Header title={t('moodClues.title')} />}>
      <ScrollContent>
        <ProGate lock="moodClues" skeleton={<CluesSkeleton />}>
          {moodEntries.length < MIN_MOOD_DAY_COUNT ? (
            <NotEnoughDays
              dayCount={moodEntries.length}
              hasMoodToday={moodEntries.at(-1)?.date === today}
              onLogMood={() => setIsLoggingMood(true)}
            />
          ) : (
            <ClueAnalysisView moodEntries={moodEntries} firstDate={firstDate} today={today} />
          )}
        </ProGate>
      </ScrollContent>
      {isLoggingMood && <MoodSheet date={today} onClose={() => setIsLoggingMood(false)} />}
    </Screen>
  );
}

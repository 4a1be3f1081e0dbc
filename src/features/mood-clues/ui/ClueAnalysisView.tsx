import type { ReactNode } from 'react';

import { useDailyHealth } from '@/features/health/model/useDailyHealth';
import { shiftDate } from '@/features/history/model/calendarDates';
import { openCalendar } from '@/features/history/model/openCalendar';
import type { MoodEntry } from '@/features/mood/model/moodStore';
import { useIsOffline } from '@/shared/api/connectivity';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { QueryFallback } from '@/shared/ui/QueryFallback';

import { buildClueDays } from '../model/buildClueDays';
import { findClues } from '../model/findClues';
import { useCalendarRange } from '../model/useCalendarRange';
import { ClueList } from './ClueList';
import { CluesSkeleton } from './CluesSkeleton';
import { HealthOffer } from './HealthOffer';

type Props = { moodEntries: MoodEntry[]; firstDate: string; today: string };

/** Without the pacts' history, the analysis still runs on what the device holds. */
export function ClueAnalysisView({ moodEntries, firstDate, today }: Props): ReactNode {
  const isOffline = useIsOffline();
  const calendar = useCalendarRange(firstDate, today);
  // Today's step count is incomplete.
  const health = useDailyHealth(firstDate, shiftDate(today, -1));

  if (!calendar.data && !calendar.error && !isOffline) {
    return <QueryFallback query={calendar} skeleton={<CluesSkeleton />} />;
  }
  if (health.isPending) return <CluesSkeleton />;

  const days = buildClueDays(moodEntries, calendar.data ?? [], health.data ?? {});
  return (
    <>
      {!calendar.data && (
        <Notice
          icon="cloud-offline-outline"
          text={t(isOffline ? 'moodClues.pactsOffline' : 'moodClues.pactsFailed')}
          action={
            isOffline
              ? undefined
              : { title: t('common.retry'), onPress: () => void calendar.refetch() }
          }
        />
      )}
      <ClueList
        analysis={findClues(days)}
        dayCount={days.length}
        onAddTags={() => openCalendar(today)}
      />
      <HealthOffer health={health} />
      <Notice icon="lock-closed" text={t('moodClues.privacy')} />
    </>
  );
}

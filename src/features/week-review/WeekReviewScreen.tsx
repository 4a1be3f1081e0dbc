import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { hasReviewContent } from '@/features/history/model/buildWeekReview';
import {
  DAYS_PER_WEEK,
  getWeekStart,
  isCalendarDate,
  shiftDate,
} from '@/features/history/model/calendarDates';
import { useDaysAroundWeek } from '@/features/history/model/historyQueries';
import { markReviewOpened } from '@/features/history/model/openedReview';
import { formatWeekRange, getLatestReviewWeek } from '@/features/history/model/reviewSchedule';
import { useWeekReview } from '@/features/history/model/useWeekReview';
import { PeriodSkeleton } from '@/features/history/ui/PeriodSkeleton';
import { PeriodStepper } from '@/features/history/ui/PeriodStepper';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { t } from '@/shared/i18n/i18n';
import { useNow } from '@/shared/time/useNow';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { NoReviewState } from './ui/NoReviewState';
import { ReviewContent } from './ui/ReviewContent';
import { ShareWeekSheet } from './ui/ShareWeekSheet';

export function WeekReviewScreen(): ReactNode {
  const latestWeek = getLatestReviewWeek(useNow());
  const { date } = useLocalSearchParams<{ date: string }>();
  const weekStart = isCalendarDate(date) ? getWeekStart(date) : latestWeek;
  const isAvailable = weekStart <= latestWeek;
  const daysQuery = useDaysAroundWeek(weekStart);
  const userQuery = useCurrentUser();
  const pet = userQuery.data?.pet;
  const review = useWeekReview(weekStart);
  const isShown = isAvailable && !!pet && !!review && hasReviewContent(review);
  const [isSharing, setIsSharing] = useState(false);

  useEffect(() => {
    if (isShown) markReviewOpened(weekStart);
  }, [isShown, weekStart]);

  function shiftWeek(weekCount: number): void {
    router.setParams({ date: shiftDate(weekStart, weekCount * DAYS_PER_WEEK) });
  }

  function renderBody(): ReactNode {
    if (isShown) return <ReviewContent key={weekStart} review={review} pet={pet} />;
    if (!isAvailable) return <NoReviewState weekStart={weekStart} reason="early" />;
    if (!review) return <QueryFallback query={daysQuery} skeleton={<PeriodSkeleton />} />;
    if (!pet) return <QueryFallback query={userQuery} skeleton={<PeriodSkeleton />} />;
    return <NoReviewState weekStart={weekStart} reason="empty" />;
  }

  const shareButton = {
    title: t('weekReview.share.action'),
    icon: 'share-outline',
    onPress: () => setIsSharing(true),
  } as const;

  return (
    <Screen
      header={<Header title={t('weekReview.title')} />}
      footer={isShown && <ActionBar primary={shareButton} />}
    >
      <ScrollContent onRefresh={daysQuery.refetch}>
        <PeriodStepper
          title={formatWeekRange(weekStart)}
          previous={{ label: t('weekReview.previousWeek'), onPress: () => shiftWeek(-1) }}
          next={{
            label: t('weekReview.nextWeek'),
            isDisabled: weekStart >= latestWeek,
            onPress: () => shiftWeek(1),
          }}
        />
        {renderBody()}
      </ScrollContent>
      {isSharing && isShown && (
        <ShareWeekSheet review={review} pet={pet} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

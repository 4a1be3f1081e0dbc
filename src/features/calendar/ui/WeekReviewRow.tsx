import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { hasReviewContent, type WeekReview } from '@/features/history/model/buildWeekReview';
import { DAYS_PER_WEEK, getWeekStart, shiftDate } from '@/features/history/model/calendarDates';
import {
  formatWeekRange,
  getLatestReviewWeek,
  getReviewTime,
  isReviewAvailable,
} from '@/features/history/model/reviewSchedule';
import { useWeekReview } from '@/features/history/model/useWeekReview';
import { t } from '@/shared/i18n/i18n';
import { formatTime } from '@/shared/time/format';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

type Props = { selectedDate: string; now: Date };

function describeReview(weekStart: string, review: WeekReview | null): string {
  const range = formatWeekRange(weekStart);
  const count = review?.keptDayCount ?? 0;
  return count > 0 ? `${range} · ${t('weekReview.keptDays', { count })}` : range;
}

/**
 * Opens the review of the selected day's week. While that week is running, it opens the latest
 * review instead, unless that one is empty.
 */
export function WeekReviewRow({ selectedDate, now }: Props): ReactNode {
  const selectedWeek = getWeekStart(selectedDate);
  const isAvailable = isReviewAvailable(selectedWeek, now);
  const reviewWeek = isAvailable ? selectedWeek : getLatestReviewWeek(now);
  const review = useWeekReview(reviewWeek);
  const isUpcoming = !isAvailable && review !== null && !hasReviewContent(review);
  const weekStart = isUpcoming ? shiftDate(reviewWeek, DAYS_PER_WEEK) : reviewWeek;
  const caption = isUpcoming
    ? t('weekReview.arrives', { time: formatTime(getReviewTime(weekStart)) })
    : describeReview(weekStart, review);

  return (
    <Card tone="brand" isFlush>
      <ListRow
        title={t('weekReview.yourReview')}
        caption={caption}
        leading={<IconTile icon="sparkles" />}
        onPress={() => router.push(`/week/${weekStart}`)}
      />
    </Card>
  );
}

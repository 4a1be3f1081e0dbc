import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getWeekStart } from '@/features/history/model/calendarDates';
import {
  formatWeekRange,
  getLatestReviewWeek,
  isReviewAvailable,
} from '@/features/history/model/reviewSchedule';
import { useWeekReview } from '@/features/history/model/useWeekReview';
import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';

type Props = { selectedDate: string; now: Date };

/** Opens the review of the selected day's week, or the latest one while that week is running. */
export function WeekReviewRow({ selectedDate, now }: Props): ReactNode {
  const { tones } = useTheme();
  const selectedWeek = getWeekStart(selectedDate);
  const weekStart = isReviewAvailable(selectedWeek, now) ? selectedWeek : getLatestReviewWeek(now);
  const count = useWeekReview(weekStart)?.keptDayCount ?? 0;
  const range = formatWeekRange(weekStart);
  return (
    <Card tone="brand" isFlush>
      <ListRow
        title={t('weekReview.yourReview')}
        caption={count > 0 ? `${range} · ${t('weekReview.keptDays', { count })}` : range}
        leading={<Icon name="sparkles" size={26} color={tones.brand.graphic} />}
        onPress={() => router.push(`/week/${weekStart}`)}
      />
    </Card>
  );
}

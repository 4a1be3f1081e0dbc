import type { ReactNode } from 'react';

import { openCalendar } from '@/features/history/model/openCalendar';
import { getReviewTime } from '@/features/history/model/reviewSchedule';
import { t } from '@/shared/i18n/i18n';
import { formatDate, formatTime, toDateString } from '@/shared/time/format';
import { EmptyState } from '@/shared/ui/EmptyState';

type Props = { weekStart: string; reason: 'early' | 'empty' };

export function NoReviewState({ weekStart, reason }: Props): ReactNode {
  const reviewTime = getReviewTime(weekStart);
  return (
    <EmptyState
      illustration="calendar"
      title={t(`weekReview.${reason}.title`)}
      message={t(`weekReview.${reason}.message`, {
        date: formatDate(toDateString(reviewTime), 'EEEE d MMMM'),
        time: formatTime(reviewTime),
      })}
      action={{ title: t('weekReview.openCalendar'), onPress: () => openCalendar(weekStart) }}
    />
  );
}

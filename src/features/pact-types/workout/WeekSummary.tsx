import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { formatWeekday } from '@/shared/time/format';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { WeekRing } from './WeekRing';
import { isTargetMet, type WorkoutWeek } from './weeks';

type Props = { week: WorkoutWeek; today: string };

function describeWeek({ week, today }: Props): { title: string; message: string } {
  const count = week.requiredCount - week.sessionCount;
  if (isTargetMet(week)) {
    return { title: t('workout.metTitle'), message: t('workout.metMessage') };
  }
  if (week.missCount > 0 || week.endDate < today) {
    return {
      title: t('workout.weekShortfall', { count }),
      message: t('workout.shortMessage', { count }),
    };
  }
  return {
    title: t('workout.remainingTitle', { count }),
    message:
      week.endDate === today
        ? t('workout.endsToday')
        : t('workout.endsOn', { weekday: formatWeekday(week.endDate) }),
  };
}

/** The viewer's ring, with what is left of the week. */
export function WeekSummary({ week, today }: Props): ReactNode {
  const { title, message } = describeWeek({ week, today });
  return (
    <AdaptiveRow gap="lg" leading={<WeekRing week={week} size="large" />}>
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        <Text tone="neutral">{message}</Text>
      </Column>
    </AdaptiveRow>
  );
}

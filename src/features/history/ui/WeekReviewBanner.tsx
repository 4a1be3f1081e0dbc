import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';
import { Banner } from '@/shared/ui/Banner';
import { Icon } from '@/shared/ui/Icon';

type Props = { weekStart: string };

export function WeekReviewBanner({ weekStart }: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <Banner
      leading={<Icon name="sparkles" size={24} color={tones.brand.graphic} />}
      text={t('weekReview.ready')}
      emphasis={t('weekReview.yourReview')}
      actionTitle={t('weekReview.open')}
      onPress={() => router.push(`/week/${weekStart}`)}
    />
  );
}

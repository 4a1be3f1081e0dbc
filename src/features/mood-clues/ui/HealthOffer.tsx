import type { ReactNode } from 'react';

import type { DailyHealth } from '@/features/health/model/dailyHealth';
import type { HealthQuery } from '@/features/health/model/useHealthQuery';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { showErrorToast } from '@/shared/ui/toast';

type Props = { health: HealthQuery<Record<string, DailyHealth>> };

/** Says why sleep and steps are missing from the analysis, and how to add them. */
export function HealthOffer({ health }: Props): ReactNode {
  const { name, openSettings } = useAdapters().health;
  const hasValues = Object.values(health.data ?? {}).some(
    ({ sleepMinutes, stepCount }) => sleepMinutes !== null || stepCount !== null,
  );
  if (hasValues || health.permission === 'unavailable') return null;

  if (health.isError) {
    return (
      <Notice
        icon="heart"
        tone="warning"
        text={t('moodClues.health.failed', { name })}
        action={{ title: t('common.retry'), onPress: health.refetch }}
      />
    );
  }
  if (health.permission === 'undetermined') {
    return (
      <Notice
        icon="heart"
        tone="brand"
        text={t('moodClues.health.offer', { name })}
        action={{ title: t('moodClues.health.connect'), onPress: health.requestPermission }}
      />
    );
  }
  return (
    <Notice
      icon="heart"
      text={t('moodClues.health.empty', { name })}
      action={{
        title: t('common.settings'),
        onPress: () => void openSettings().catch(showErrorToast),
      }}
    />
  );
}

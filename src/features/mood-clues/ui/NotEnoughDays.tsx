import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Notice } from '@/shared/ui/Notice';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { MIN_MOOD_DAY_COUNT, WINDOW_DAY_COUNT } from '../model/findClues';

type Props = { dayCount: number; hasMoodToday: boolean; onLogMood: () => void };

export function NotEnoughDays({ dayCount, hasMoodToday, onLogMood }: Props): ReactNode {
  const counts = { dayCount, minDayCount: MIN_MOOD_DAY_COUNT, windowDayCount: WINDOW_DAY_COUNT };
  return (
    <>
      <EmptyState
        size="section"
        illustration="calendar"
        title={t('moodClues.notEnough.title')}
        message={t('moodClues.notEnough.message', counts)}
      />
      <Card>
        <Column>
          <Text variant="title">{t('moodClues.notEnough.progress', counts)}</Text>
          <Text tone="neutral">
            {t('moodClues.notEnough.remaining', { count: MIN_MOOD_DAY_COUNT - dayCount })}
          </Text>
        </Column>
        <ProgressBar
          value={dayCount}
          maxValue={MIN_MOOD_DAY_COUNT}
          height={10}
          label={t('moodClues.notEnough.progressLabel')}
        />
        <Button
          title={t(hasMoodToday ? 'moodClues.notEnough.edit' : 'moodClues.notEnough.log')}
          variant={hasMoodToday ? 'tinted' : 'filled'}
          onPress={onLogMood}
        />
      </Card>
      <Notice icon="lock-closed" text={t('moodClues.privacy')} />
    </>
  );
}

import type { ReactNode } from 'react';

import { MAX_MOOD } from '@/features/mood/model/moodScale';
import type { MoodEntry } from '@/features/mood/model/moodStore';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { Section } from '@/shared/ui/Section';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { computeAverageMood, getMoodDirection, type TrendSlot } from '../model/moodTrend';
import { MoodLineChart } from './MoodLineChart';

/** `entries` is in date order and not empty. */
type Props = { entries: MoodEntry[]; slots: TrendSlot[] };

export function MoodTrendSection({ entries, slots }: Props): ReactNode {
  const average = computeAverageMood(entries).toFixed(1);
  return (
    <Section title={t('reports.mood.title')}>
      <Card>
        <Column>
          <Text variant="label">{t(`reports.mood.${getMoodDirection(entries)}`)}</Text>
          <Text variant="caption" tone="neutral">
            {t('reports.mood.average', { average, maxMood: MAX_MOOD, count: entries.length })}
          </Text>
        </Column>
        <MoodLineChart slots={slots} />
      </Card>
    </Section>
  );
}

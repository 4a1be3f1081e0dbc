import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOOD_COLORS } from '@/shared/art/moodColors';
import { MoodFace } from '@/shared/art/MoodFace';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { Card } from '@/shared/ui/Card';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { getMoodName } from '../model/moodScale';
import type { MoodSummary } from '../model/summarizeMoods';
import { MoodTagPills } from './MoodTagPills';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

type Props = { summary: MoodSummary };

export function MoodSummaryCard({ summary: { counts, commonMood, topTags } }: Props): ReactNode {
  const maxDayCount = Math.max(...counts.map(({ dayCount }) => dayCount));
  return (
    <Card>
      <Text variant="label">{t(commonMood ? `mood.mostly.${commonMood}` : 'mood.mixed')}</Text>
      <Row role="list" style={styles.columns}>
        {counts.map(({ mood, dayCount }) => (
          <Column
            key={mood}
            fill
            gap="xs"
            accessible
            role="listitem"
            aria-label={t('mood.countLabel', { mood: getMoodName(mood), count: dayCount })}
            style={styles.column}
          >
            <Text variant="captionStrong" tone={dayCount === 0 ? 'neutral' : undefined}>
              {dayCount}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (dayCount / maxDayCount) * MAX_BAR_HEIGHT),
                  backgroundColor: MOOD_COLORS[mood].graphic,
                },
              ]}
            />
            <MoodFace mood={mood} size={32} />
          </Column>
        ))}
      </Row>
      {topTags.length > 0 && (
        <Row wrap>
          <MoodTagPills tags={topTags} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-end' },
  column: { alignItems: 'center' },
  bar: { width: 32, marginBottom: space.xs, borderRadius: radius.sm },
});

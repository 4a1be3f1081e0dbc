import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SpotIllustration } from '@/shared/art/SpotIllustration';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useTheme } from '@/shared/theme/useTheme';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { MIN_SIDE_DAY_COUNT, type ClueAnalysis } from '../model/findClues';
import { ClueCard } from './ClueCard';

type Props = { analysis: ClueAnalysis; dayCount: number; onAddTags: () => void };

export function ClueList({
  analysis: { clues, comparisonCount },
  dayCount,
  onAddTags,
}: Props): ReactNode {
  const { gradients } = useTheme();
  const isTextLarge = useIsTextLarge();
  if (comparisonCount === 0) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('moodClues.noComparison.title')}
        message={t('moodClues.noComparison.message', { minDayCount: MIN_SIDE_DAY_COUNT })}
        action={{ title: t('moodClues.noComparison.action'), onPress: onAddTags }}
      />
    );
  }
  if (clues.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('moodClues.none.title')}
        message={t('moodClues.none.message', { dayCount })}
      />
    );
  }
  return (
    <>
      <LinearGradient colors={gradients.hero} style={styles.hero}>
        <Column fill gap="xs">
          <Text variant="title" role="heading">
            {t('moodClues.found', { count: clues.length, dayCount })}
          </Text>
          <Text>{t('moodClues.noCause')}</Text>
        </Column>
        {!isTextLarge && <SpotIllustration name="search" size={88} />}
      </LinearGradient>
      {clues.map((clue) => (
        <ClueCard key={JSON.stringify(clue.factor)} clue={clue} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.xl,
  },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeekReview } from '@/features/history/model/buildWeekReview';
import { Confetti } from '@/shared/art/Confetti';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import type { Species } from '@/shared/art/pet/types';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useTheme } from '@/shared/theme/useTheme';
import { Text } from '@/shared/ui/Text';

import { describeTotals, VERDICT_STYLES } from '../model/describeReview';

type Props = { review: WeekReview; species: Species };

export function ReviewHero({ review, species }: Props): ReactNode {
  const { gradients } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { expression, hasConfetti } = VERDICT_STYLES[review.verdict];
  return (
    <LinearGradient colors={gradients.hero} style={styles.hero}>
      {hasConfetti && (
        <View style={styles.confetti}>
          <Confetti />
        </View>
      )}
      <AnimatedPet species={species} expression={expression} size={128} />
      <Text variant="title" role="heading" align="center">
        {t(`weekReview.headline.${review.verdict}`)}
      </Text>
      {review.checkInCount > 0 && (
        <Text tone="neutral" align="center">
          {describeTotals(review, isTextLarge ? '\n' : undefined)}
        </Text>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: 2,
    padding: space.lg,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  confetti: { position: 'absolute', top: 0, left: 0, right: 0, height: 190 },
});

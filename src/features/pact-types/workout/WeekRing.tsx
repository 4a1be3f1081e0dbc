import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';
import { Text } from '@/shared/ui/Text';

import type { DayAccessoryProps } from '../PactTypeDefinition';
import { findWeek, isTargetMet, type WorkoutWeek } from './weeks';

const SIZES = {
  small: { size: 46, strokeWidth: 5, variant: 'captionStrong' },
  large: { size: 80, strokeWidth: 8, variant: 'heading' },
} as const;

const FILL_DURATION_MS = 600;

type Props = { week: WorkoutWeek; size: keyof typeof SIZES };

export function WeekRing({ week, size: sizeName }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { size, strokeWidth, variant } = SIZES[sizeName];
  const isMet = isTargetMet(week);
  const fillPercent = isMet ? 100 : (week.sessionCount / week.requiredCount) * 100;
  return (
    <View accessible role="img" aria-label={t('workout.ringLabel', week)}>
      <AnimatedCircularProgress
        size={size}
        width={strokeWidth}
        fill={fillPercent}
        prefill={fillPercent}
        duration={isMotionReduced ? 0 : FILL_DURATION_MS}
        rotation={0}
        lineCap="round"
        tintColor={tones[isMet ? 'success' : 'info'].graphic}
        backgroundColor={colors.border}
      >
        {() => (
          <Text variant={variant} allowFontScaling={false}>
            {t('workout.fraction', week)}
          </Text>
        )}
      </AnimatedCircularProgress>
    </View>
  );
}

export function DayWeekRing({ pact, day }: DayAccessoryProps): ReactNode {
  const week = findWeek(pact.round?.weeks ?? [], day.date);
  return week && week.requiredCount > 0 && <WeekRing week={week} size="small" />;
}

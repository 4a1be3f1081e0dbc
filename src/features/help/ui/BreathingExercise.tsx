import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE, radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Button } from '@/shared/ui/Button';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { BREATH_COUNT, useBreathing } from '../model/useBreathing';
import { BreathingPet } from './BreathingPet';

type Props = { pet: Schemas['Pet']; startsOnMount: boolean };

export function BreathingExercise({ pet, startsOnMount }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const { phase, completedCount, start } = useBreathing(startsOnMount);
  const title = t(`help.breathing.${phase}`, { name: pet.name });
  useAnnouncement(title);

  return (
    <Column gap="xs" style={styles.exercise}>
      <BreathingPet species={pet.species} phase={phase} />
      <Text variant="display" align="center" role="heading">
        {title}
      </Text>
      <Text variant="paragraph" tone="neutral" align="center">
        {t(`help.breathing.${phase}Hint`, { name: pet.name })}
      </Text>
      {phase === 'in' || phase === 'out' ? (
        <Row
          accessible
          role="progressbar"
          aria-label={t('help.breathing.progress', { count: completedCount, total: BREATH_COUNT })}
          style={styles.progress}
        >
          {Array.from({ length: BREATH_COUNT }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index === completedCount && styles.currentDot,
                {
                  backgroundColor:
                    index <= completedCount ? tones.teal.graphic : colors.borderStrong,
                },
              ]}
            />
          ))}
        </Row>
      ) : (
        <Button variant="plain" size="medium" title={t('help.breathing.start')} onPress={start} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  exercise: { alignItems: 'center' },
  progress: { minHeight: MIN_TOUCH_SIZE },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  currentDot: { width: 24 },
});

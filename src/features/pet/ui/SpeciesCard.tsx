import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProLock } from '@/features/billing/ui/ProLock';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import type { Species } from '@/shared/art/pet/types';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import type { Tone } from '@/shared/theme/tones';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const BACKDROP_TONES: Record<Species, Tone> = {
  shiba: 'warning',
  cat: 'info',
  rabbit: 'teal',
  panda: 'success',
};

type Props = {
  species: Species;
  petSize: number;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
};

export function SpeciesCard({ species, petSize, isSelected, isLocked, onPress }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const { haptics } = useAdapters();
  const isStacked = useIsTextLarge();
  const name = t(`onboarding.species.${species}.name`);
  const description = t(`onboarding.species.${species}.description`);
  const outlineColor = isSelected ? tones.brand.graphic : colors.border;

  function handlePress(): void {
    haptics.playEffect('selection');
    onPress();
  }

  return (
    <Touchable
      role="radio"
      label={`${isLocked ? t('paywall.lockedOption', { option: name }) : name}. ${description}`}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.card,
        !isStacked && styles.row,
        { backgroundColor: colors.surface, borderColor: outlineColor },
      ]}
    >
      <View style={[styles.portrait, { backgroundColor: tones[BACKDROP_TONES[species]].fill }]}>
        <AnimatedPet species={species} size={petSize} expression={isSelected ? 'happy' : 'idle'} />
      </View>
      <Column gap="xs" style={isStacked ? styles.stackedText : styles.inlineText}>
        <Text variant="title">{name}</Text>
        <Text tone="neutral">{description}</Text>
      </Column>
      <View style={styles.indicator}>
        {isLocked ? (
          <ProLock />
        ) : (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? tones.brand.graphic : colors.textMuted}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, borderRadius: radius.xl, borderWidth: 2 },
  row: { flexDirection: 'row', gap: space.lg },
  portrait: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  stackedText: { padding: space.sm },
  inlineText: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.xl,
    paddingRight: space.sm,
  },
  indicator: { position: 'absolute', top: space.md, right: space.md },
});

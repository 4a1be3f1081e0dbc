import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const FREE_SPECIES = ['shiba', 'cat'] as const;
const PET_WIDTH_RATIO = 0.38;
const MAX_PET_SIZE = 164;

export type FreeSpecies = (typeof FREE_SPECIES)[number];

type CardProps = { species: FreeSpecies; isSelected: boolean; onPress: () => void };

function SpeciesCard({ species, isSelected, onPress }: CardProps): ReactNode {
  const { colors, tones } = useTheme();
  const petSize = Math.min(MAX_PET_SIZE, useWindowDimensions().width * PET_WIDTH_RATIO);
  const name = t(`onboarding.species.${species}.name`);
  const description = t(`onboarding.species.${species}.description`);
  const backdropColor = tones[species === 'shiba' ? 'warning' : 'info'].fill;
  const outlineColor = isSelected ? tones.brand.graphic : colors.border;

  return (
    <Touchable
      role="radio"
      label={`${name}. ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: outlineColor }]}
    >
      <View style={[styles.portrait, { backgroundColor: backdropColor }]}>
        <AnimatedPet species={species} size={petSize} expression={isSelected ? 'happy' : 'idle'} />
      </View>
      <Column fill gap="xs" style={styles.description}>
        <Text variant="title">{name}</Text>
        <Text tone="neutral">{description}</Text>
      </Column>
      <View style={styles.indicator}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? tones.brand.graphic : colors.textMuted}
        />
      </View>
    </Touchable>
  );
}

type Props = { value: FreeSpecies; onChange: (species: FreeSpecies) => void };

export function SpeciesPicker({ value, onChange }: Props): ReactNode {
  const { haptics } = useAdapters();

  function selectSpecies(species: FreeSpecies): void {
    haptics.playEffect('selection');
    onChange(species);
  }

  return (
    <Column gap="md" role="radiogroup" aria-label={t('onboarding.species.label')}>
      {FREE_SPECIES.map((species) => (
        <SpeciesCard
          key={species}
          species={species}
          isSelected={species === value}
          onPress={() => selectSpecies(species)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: space.lg,
    padding: space.sm,
    borderRadius: radius.xl,
    borderWidth: 2,
  },
  portrait: { justifyContent: 'center', paddingVertical: space.md, borderRadius: radius.lg },
  description: { justifyContent: 'center', paddingVertical: space.xl, paddingRight: space.sm },
  indicator: { position: 'absolute', top: space.md, right: space.md },
});

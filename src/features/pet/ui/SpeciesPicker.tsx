import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { Column } from '@/shared/ui/Stack';

import { SpeciesCard } from './SpeciesCard';

const FREE_SPECIES = ['shiba', 'cat'] as const;
const PET_WIDTH_RATIO = 0.38;
const MAX_PET_SIZE = 164;

export type FreeSpecies = (typeof FREE_SPECIES)[number];

type Props = { value: FreeSpecies; onChange: (species: FreeSpecies) => void };

export function SpeciesPicker({ value, onChange }: Props): ReactNode {
  const petSize = Math.min(MAX_PET_SIZE, useWindowDimensions().width * PET_WIDTH_RATIO);
  return (
    <Column gap="md" role="radiogroup" aria-label={t('onboarding.species.label')}>
      {FREE_SPECIES.map((species) => (
        <SpeciesCard
          key={species}
          species={species}
          petSize={petSize}
          isSelected={species === value}
          onPress={() => onChange(species)}
        />
      ))}
    </Column>
  );
}

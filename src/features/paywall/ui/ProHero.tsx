import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Confetti } from '@/shared/art/Confetti';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { PetScene } from '@/shared/art/scene/PetScene';
import { space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';

const PETS = [
  { species: 'shiba', widthRatio: 0.23, personality: 'energetic', expression: 'happy' },
  { species: 'rabbit', widthRatio: 0.28, personality: 'curious', expression: 'idle' },
  { species: 'panda', widthRatio: 0.28, personality: 'gentle', expression: 'happy' },
  { species: 'cat', widthRatio: 0.23, personality: 'disciplined', expression: 'idle' },
] as const;
const MAX_LAYOUT_WIDTH = 430;

type Props = { isCelebrating?: boolean };

/** All four pets in the meadow, with the two Pro species in the middle. */
export function ProHero({ isCelebrating }: Props): ReactNode {
  const { mode } = useTheme();
  const width = Math.min(useWindowDimensions().width, MAX_LAYOUT_WIDTH);
  return (
    <PetScene timeOfDay={mode === 'dark' ? 'night' : 'day'} height={isCelebrating ? 200 : 148}>
      {isCelebrating && <Confetti />}
      <View style={styles.pets}>
        {PETS.map(({ widthRatio, ...pet }) => (
          <View key={pet.species} style={styles.pet}>
            <AnimatedPet {...pet} size={width * widthRatio} />
          </View>
        ))}
      </View>
    </PetScene>
  );
}

const styles = StyleSheet.create({
  pets: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  pet: { marginHorizontal: -space.sm, marginBottom: space.xs },
});

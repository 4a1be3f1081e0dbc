import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import type { Species } from '@/shared/art/pet/types';
import { DestinationScene } from '@/shared/art/postcards/DestinationScene';
import { Row } from '@/shared/ui/Stack';

const PET_SIZE = 120;

/** Without `friendSpecies`, the friend is a free species that differs from the user's. */
type Props = { friendSpecies?: Species };

export function FriendshipScene({ friendSpecies }: Props): ReactNode {
  const { species } = usePetIdentity();
  const exampleSpecies = species === 'cat' ? 'shiba' : 'cat';
  return (
    <DestinationScene destination="friendship">
      <Row fill style={styles.pets}>
        <AnimatedPet species={species} size={PET_SIZE} />
        <AnimatedPet species={friendSpecies ?? exampleSpecies} expression="happy" size={PET_SIZE} />
      </Row>
    </DestinationScene>
  );
}

const styles = StyleSheet.create({
  pets: { alignItems: 'flex-end', justifyContent: 'center' },
});

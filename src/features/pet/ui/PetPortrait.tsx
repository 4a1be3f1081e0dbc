import type { ReactNode } from 'react';

import { getTimeOfDay } from '@/shared/art/scene/getTimeOfDay';
import { PetScene } from '@/shared/art/scene/PetScene';
import { RoamingPet } from '@/shared/art/scene/RoamingPet';

import type { PetSummary } from '../model/petSummary';
import { usePetIdentity } from '../model/usePetIdentity';

type Props = { pet: PetSummary; now: Date; size: number };

/** The pet in its decorated scene, without Home's speech bubble and controls. */
export function PetPortrait({ pet, now, size }: Props): ReactNode {
  const { petName, species } = usePetIdentity();
  return (
    <PetScene timeOfDay={getTimeOfDay(now)} decorations={pet.decorations}>
      <RoamingPet
        species={species}
        personality={pet.personality}
        size={size}
        accessibilityLabel={petName}
      />
    </PetScene>
  );
}

import type { ReactNode } from 'react';

import { RoamingPet } from '@/shared/art/scene/RoamingPet';

import type { PetSummary } from '../model/petSummary';
import { usePetIdentity } from '../model/usePetIdentity';
import { PetBackdrop } from './PetBackdrop';

type Props = { pet: PetSummary; now: Date; size: number };

/** The pet in its scene, without Home's speech bubble and controls. */
export function PetPortrait({ pet, now, size }: Props): ReactNode {
  const { petName, species } = usePetIdentity();
  return (
    <PetBackdrop pet={pet} now={now}>
      <RoamingPet
        species={species}
        personality={pet.personality}
        size={size}
        accessibilityLabel={petName}
      />
    </PetBackdrop>
  );
}

import { useState, type ReactNode } from 'react';

import { useHome } from '@/features/check-ins/model/useQueuedViews';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { RoamingPet } from '@/shared/art/scene/RoamingPet';
import { t } from '@/shared/i18n/i18n';

import { isPetAsleep } from '../model/isPetAsleep';
import type { PetSummary } from '../model/petSummary';
import { usePetIdentity } from '../model/usePetIdentity';
import { PetBackdrop } from './PetBackdrop';

type Props = { pet: PetSummary; now: Date; size: number };

/** The pet in its scene, without Home's speech bubble and controls. */
export function PetPortrait({ pet, now, size }: Props): ReactNode {
  const { haptics } = useAdapters();
  const { petName, species } = usePetIdentity();
  const isAsleep = isPetAsleep(pet, useHome().data?.pacts ?? [], now);
  const [tapCount, setTapCount] = useState(0);

  function handlePress(): void {
    haptics.playEffect('selection');
    setTapCount(tapCount + 1);
  }

  return (
    <PetBackdrop pet={pet} now={now}>
      <RoamingPet
        species={species}
        personality={pet.personality}
        size={size}
        expression={isAsleep ? 'sleepy' : 'idle'}
        reactionKey={tapCount}
        onPress={handlePress}
        accessibilityLabel={t(isAsleep ? 'pet.controls.petAsleep' : 'pet.controls.pet', {
          pet: petName,
        })}
      />
    </PetBackdrop>
  );
}

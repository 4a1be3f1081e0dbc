import { memo, type ReactNode } from 'react';

import { getRunningAdventure, type PetSummary } from '@/features/pet/model/petSummary';
import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { PetBackdrop } from '@/features/pet/ui/PetBackdrop';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Expression } from '@/shared/art/pet/types';
import { RoamingPet } from '@/shared/art/scene/RoamingPet';
import { t } from '@/shared/i18n/i18n';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';

type Props = {
  pet: PetSummary;
  now: Date;
  expression: Expression;
  reactionCount: number;
  onPress: () => void;
};

/** The artwork of Home's scene. It is memoized, because each friend's check-in renders Home. */
export const PetStage = memo(function PetStage({
  pet,
  now,
  expression,
  reactionCount,
  onPress,
}: Props): ReactNode {
  const { haptics } = useAdapters();
  const { petName, species } = usePetIdentity();
  const isBubbleTall = useIsTextLarge() || Boolean(getRunningAdventure(pet, now));

  function handlePress(): void {
    haptics.playEffect('selection');
    onPress();
  }

  // The pet is a sibling of the scene, so that a change of scene does not interrupt its reaction.
  return (
    <>
      <PetBackdrop pet={pet} now={now} />
      <RoamingPet
        species={species}
        personality={pet.personality}
        expression={expression}
        size={isBubbleTall ? 132 : 156}
        reactionKey={reactionCount}
        accessibilityLabel={t('pet.controls.pet', { pet: petName })}
        onPress={handlePress}
      />
    </>
  );
});

import type { ReactNode } from 'react';

import { DestinationScene } from '@/shared/art/postcards/DestinationScene';
import { getTimeOfDay } from '@/shared/art/scene/getTimeOfDay';
import { PetScene } from '@/shared/art/scene/PetScene';

import { getRunningAdventure, type PetSummary } from '../model/petSummary';

type Props = { pet: PetSummary; now: Date; children?: ReactNode };

/** The destination during an adventure, and otherwise the decorated meadow. */
export function PetBackdrop({ pet, now, children }: Props): ReactNode {
  const adventure = getRunningAdventure(pet, now);
  if (adventure)
    return <DestinationScene destination={adventure.destination}>{children}</DestinationScene>;
  return (
    <PetScene timeOfDay={getTimeOfDay(now)} decorations={pet.decorations}>
      {children}
    </PetScene>
  );
}

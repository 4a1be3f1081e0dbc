import type { ReactElement } from 'react';

import { artColors } from '../artColors';
import { PetDrawing } from '../pet/PetDrawing';
import { Heart } from '../shapes/Heart';
import { Positioned } from '../shapes/Positioned';

export function FriendsSpot(): ReactElement {
  return (
    <>
      <Positioned x={76} y={56} scale={0.58}>
        <PetDrawing species="cat" expression="happy" />
      </Positioned>
      <Positioned x={6} y={52} scale={0.6}>
        <PetDrawing species="shiba" expression="happy" />
      </Positioned>
      <Heart x={102} y={44} scale={1.4} rotate={8} color={artColors.rose} />
    </>
  );
}

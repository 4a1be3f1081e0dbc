import type { ReactElement } from 'react';

import { ArtFrame, type ArtProps } from './ArtFrame';
import { Canvas } from './Canvas';
import { Paw } from './shapes/Paw';

type Props = ArtProps & { color: string };

export function PawMark({ color, ...frameProps }: Props): ReactElement {
  return (
    <ArtFrame {...frameProps}>
      <Canvas>
        <Paw x={100} y={100} scale={10} color={color} />
      </Canvas>
    </ArtFrame>
  );
}

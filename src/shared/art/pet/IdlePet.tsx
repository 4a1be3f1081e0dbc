import { memo, type ReactElement } from 'react';

import { Canvas } from '../Canvas';
import { LoopLayer } from '../motion/LoopLayer';
import { createIdleLoops } from './createIdleLoops';
import type { MotionProfile } from './motionProfiles';
import { Body } from './parts/Body';
import { areEyesClosed, Eyes } from './parts/Eyes';
import { Face } from './parts/Face';
import { RightEar } from './parts/Head';
import { SPECIES_ART } from './species/speciesArt';
import type { Expression, Species } from './types';

type Props = { species: Species; expression: Expression; size: number; profile: MotionProfile };

/** The pet as one layer for each part that moves by itself. */
export const IdlePet = memo(function IdlePet({
  species,
  expression,
  size,
  profile,
}: Props): ReactElement {
  const art = SPECIES_ART[species];
  const loops = createIdleLoops(profile, expression);
  const isAsleep = expression === 'sleepy';

  return (
    <LoopLayer size={size} loop={loops.breath}>
      <LoopLayer size={size} loop={loops.tail} isPaused={isAsleep}>
        <Canvas>{art.tail}</Canvas>
      </LoopLayer>
      <Canvas>
        <Body art={art} />
      </Canvas>
      <LoopLayer size={size} loop={loops.head}>
        <LoopLayer size={size} loop={loops.leftEar} isPaused={isAsleep}>
          <Canvas>{art.leftEar}</Canvas>
        </LoopLayer>
        <LoopLayer size={size} loop={loops.rightEar} isPaused={isAsleep}>
          <Canvas>
            <RightEar art={art} />
          </Canvas>
        </LoopLayer>
        <Canvas>
          <Face art={art} expression={expression} />
        </Canvas>
        <LoopLayer size={size} loop={loops.blink} isPaused={areEyesClosed(expression)}>
          <Canvas>
            <Eyes art={art} expression={expression} />
          </Canvas>
        </LoopLayer>
      </LoopLayer>
    </LoopLayer>
  );
});

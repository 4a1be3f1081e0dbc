import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { artColors } from '../artColors';
import { Canvas } from '../Canvas';
import { Dots } from '../shapes/Dots';
import { Sparkle } from '../shapes/Sparkle';
import { KeyframeLayer } from './KeyframeLayer';
import { createTrack, type Keyframes } from './keyframes';

type Props = { size: number; progress: SharedValue<number>; startProgress: number };

/** Sparkles that spread from the centre and fade out between `startProgress` and 1. */
export function SparkleBurst({ size, progress, startProgress }: Props): ReactElement {
  const keyframes: Keyframes = {
    scale: createTrack([0.3, 1.05, 1.15, 1.2], startProgress),
    rotate: createTrack([-20, 8], startProgress),
    opacity: createTrack([0, 1, 1, 1, 1, 0], startProgress),
  };
  return (
    <KeyframeLayer size={size} progress={progress} keyframes={keyframes}>
      <Canvas>
        <Sparkle x={24} y={52} scale={1.4} color={artColors.gold} />
        <Sparkle x={178} y={62} scale={1.1} color={artColors.brand} />
        <Sparkle x={140} y={16} scale={1.2} color={artColors.gold} />
        <Sparkle x={70} y={14} scale={0.8} color={artColors.teal} />
        <Sparkle x={16} y={128} scale={0.9} color={artColors.coral} />
        <Sparkle x={184} y={124} scale={1.2} color={artColors.gold} />
        <Dots
          circles={[
            [10, 90, 3],
            [106, 8, 3],
            [172, 162, 3],
          ]}
          color={artColors.sky}
        />
        <Dots
          circles={[
            [44, 24, 3],
            [192, 92, 2.5],
            [30, 162, 3],
          ]}
          color={artColors.rose}
        />
      </Canvas>
    </KeyframeLayer>
  );
}

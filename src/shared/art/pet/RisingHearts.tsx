import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { artColors } from '../artColors';
import { Canvas } from '../Canvas';
import { KeyframeLayer } from '../motion/KeyframeLayer';
import { createTrack, type Keyframes } from '../motion/keyframes';
import { Heart } from '../shapes/Heart';

const HEARTS = [
  { x: 26, y: 74, scale: 1.2, rotate: -18, color: artColors.rose },
  { x: 176, y: 62, scale: 1.4, rotate: 16, color: artColors.brand },
  { x: 18, y: 116, scale: 0.8, rotate: -10, color: artColors.blush },
  { x: 182, y: 104, scale: 0.85, rotate: 12, color: artColors.rose },
].map((shape, index) => {
  const start = 0.08 + index * 0.08;
  const end = start + 0.66;
  const keyframes: Keyframes = {
    origin: [shape.x, shape.y],
    translateY: createTrack([8, -38], start, end),
    scale: createTrack([0.2, 1.15, 1, 1], start, end),
    opacity: createTrack([0, 1, 1, 1, 0], start, end),
  };
  return { shape, keyframes };
});

type Props = { size: number; progress: SharedValue<number> };

export function RisingHearts({ size, progress }: Props): ReactElement {
  return (
    <>
      {HEARTS.map(({ shape, keyframes }) => (
        <KeyframeLayer key={shape.x} size={size} progress={progress} keyframes={keyframes}>
          <Canvas>
            <Heart {...shape} />
          </Canvas>
        </KeyframeLayer>
      ))}
    </>
  );
}

import type { ReactElement } from 'react';

import { Canvas } from '../Canvas';
import { createTrack } from '../motion/keyframes';
import { type Loop, LoopLayer } from '../motion/LoopLayer';
import { Positioned } from '../shapes/Positioned';
import { Stroke } from '../shapes/Stroke';

const MARK_COLOR = '#9FA8E8';

const MARKS = [
  { x: 168, y: 66, scale: 0.7 },
  { x: 177, y: 47, scale: 0.95 },
  { x: 187, y: 24, scale: 1.25 },
].map((position, index) => {
  // Each mark starts visible, drifts up as it fades, and fades back in from below.
  const start = index * 0.14;
  const end = start + 0.7;
  const loop: Loop = {
    durationMs: 3600,
    opacity: createTrack([1, 0, 1], start, end),
    translateY: [
      [start, 0],
      [start + 0.34, -10],
      [start + 0.36, 8],
      [end, 0],
    ],
  };
  return { position, loop };
});

/** The drifting z's beside a sleeping pet. */
export function SleepMarks({ size }: { size: number }): ReactElement {
  return (
    <>
      {MARKS.map(({ position, loop }) => (
        <LoopLayer key={position.x} size={size} loop={loop}>
          <Canvas>
            <Positioned {...position} rotate={10}>
              <Stroke d="M-5-5h10l-10 10h10" color={MARK_COLOR} width={2.8} />
            </Positioned>
          </Canvas>
        </LoopLayer>
      ))}
    </>
  );
}

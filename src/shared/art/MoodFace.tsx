import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { artColors } from './artColors';
import { ArtFrame, type ArtProps } from './ArtFrame';
import { Canvas } from './Canvas';
import { MOOD_COLORS, type Mood } from './moodColors';
import { Dots } from './shapes/Dots';
import { Mirrored } from './shapes/Mirrored';
import { Stroke } from './shapes/Stroke';

function Line({ d }: { d: string }): ReactElement {
  return <Stroke d={d} color={artColors.ink} width={10} />;
}

const OPEN_EYES = (
  <Dots
    circles={[
      [68, 94, 11],
      [132, 94, 11],
    ]}
    color={artColors.ink}
  />
);

// Each mood has a mouth of its own shape, so that colour is never the only signal.
const FEATURES: Record<Mood, ReactElement> = {
  1: (
    <>
      <Mirrored>
        <Line d="M50 94q18 8 32-8" />
      </Mirrored>
      <Path d="M72 152a28 28 0 0 1 56 0q0 6-7 5q-21-5-42 0q-7 1-7-5z" fill={artColors.ink} />
      <Path d="M150 108q13 18 13 26a13 13 0 0 1-26 0q0-8 13-26z" fill={artColors.white} />
    </>
  ),
  2: (
    <>
      {OPEN_EYES}
      <Line d="M78 144q22-22 44 0" />
      <Mirrored>
        <Stroke d="M52 72q14 0 24-9" color={artColors.ink} width={7} />
      </Mirrored>
    </>
  ),
  3: (
    <>
      {OPEN_EYES}
      <Line d="M78 134h44" />
    </>
  ),
  4: (
    <>
      {OPEN_EYES}
      <Line d="M72 126q28 30 56 0" />
    </>
  ),
  5: (
    <>
      <Mirrored>
        <Line d="M52 94q15-24 30 0" />
      </Mirrored>
      <Path d="M70 116h60q6 0 6 7a36 40 0 0 1-72 0q0-7 6-7z" fill={artColors.ink} />
      <Path d="M80 152q20-22 40 0q-20 14-40 0z" fill={artColors.rose} />
    </>
  ),
};

type Props = ArtProps & { mood: Mood };

export function MoodFace({ mood, ...frameProps }: Props): ReactElement {
  return (
    <ArtFrame {...frameProps}>
      <Canvas>
        <Circle cx={100} cy={100} r={96} fill={MOOD_COLORS[mood].graphic} />
        <Mirrored>
          <Ellipse cx={42} cy={120} rx={15} ry={10} fill={artColors.rose} opacity={0.3} />
        </Mirrored>
        {FEATURES[mood]}
      </Canvas>
    </ArtFrame>
  );
}

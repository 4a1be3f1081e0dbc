import { memo, type ReactElement, useState } from 'react';

import { Canvas, CANVAS_SIZE } from '../Canvas';
import type { DecorationId } from '../decorations/decorationArt';
import { SceneDecorations } from '../decorations/SceneDecorations';
import { createTrack } from '../motion/keyframes';
import { type Loop, LoopLayer } from '../motion/LoopLayer';
import { Cloud } from '../shapes/Cloud';
import type { TimeOfDay } from './getTimeOfDay';
import { MeadowLand } from './MeadowLand';
import { MeadowSky } from './MeadowSky';
import { SCENE_HEIGHT, SCENE_WIDTH, SceneFrame, type SceneProps } from './SceneFrame';
import { SCENE_PALETTES } from './scenePalettes';

const CLOUD_DRIFT: Loop = { durationMs: 44_000, translateX: createTrack([0, -56, 28, 0]) };

type MeadowProps = {
  timeOfDay: TimeOfDay;
  decorations?: readonly DecorationId[];
  /** Hills stretch and objects spread by this ratio, so that no width crops or distorts an object. */
  widthRatio: number;
};

const Meadow = memo(function Meadow({
  timeOfDay,
  decorations = [],
  widthRatio,
}: MeadowProps): ReactElement {
  const palette = SCENE_PALETTES[timeOfDay];
  const viewBox = `0 0 ${SCENE_WIDTH * widthRatio} ${SCENE_HEIGHT}`;
  return (
    <>
      <Canvas viewBox={viewBox}>
        <MeadowSky palette={palette} widthRatio={widthRatio} />
      </Canvas>
      <LoopLayer size={CANVAS_SIZE} loop={CLOUD_DRIFT}>
        <Canvas viewBox={viewBox}>
          <Cloud x={104 * widthRatio} y={86} color={palette.cloud} opacity={0.92} />
        </Canvas>
      </LoopLayer>
      <Canvas viewBox={viewBox}>
        <MeadowLand palette={palette} widthRatio={widthRatio} />
        <SceneDecorations
          decorations={decorations}
          darkness={palette.darkness}
          widthRatio={widthRatio}
        />
      </Canvas>
    </>
  );
});

type Props = SceneProps & Omit<MeadowProps, 'widthRatio'>;

export function PetScene({ height = SCENE_HEIGHT, children, ...meadowProps }: Props): ReactElement {
  const [width, setWidth] = useState(SCENE_WIDTH);
  const widthRatio = width / SCENE_WIDTH / (height / SCENE_HEIGHT);
  return (
    <SceneFrame
      height={height}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      artwork={<Meadow {...meadowProps} widthRatio={widthRatio} />}
    >
      {children}
    </SceneFrame>
  );
}

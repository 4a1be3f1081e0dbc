import type { ReactElement } from 'react';

import { Dots } from '../shapes/Dots';
import { GradientPath } from '../shapes/GradientPath';
import { Moon } from '../shapes/Moon';
import { Sun } from '../shapes/Sun';
import { SCENE_HEIGHT, SCENE_WIDTH } from './SceneFrame';
import type { ScenePalette } from './scenePalettes';

/** To the left of the buttons in the top right corner of Home's scene. */
const SUN_AND_MOON_X = 272;
/** Above the sleeping pet's z's, which share the moon's x on a narrow screen. */
const MOON_Y = 30;
const MOONLIGHT = '#FFE9A8';
const STARS = [
  [200, 24, 1.5],
  [226, 62, 1.2],
  [326, 104, 1.5],
  [130, 86, 1.2],
  [34, 74, 1.4],
  [88, 62, 1],
  [300, 72, 1],
  [342, 22, 1.2],
  [150, 14, 1],
  [60, 22, 1.3],
] as const;

type Props = { palette: ScenePalette; widthRatio: number };

export function MeadowSky({ palette, widthRatio }: Props): ReactElement {
  return (
    <>
      <GradientPath
        d={`M0 0H${SCENE_WIDTH * widthRatio}V${SCENE_HEIGHT}H0z`}
        colors={palette.sky}
      />
      {palette.sun ? (
        <Sun x={SUN_AND_MOON_X * widthRatio} {...palette.sun} />
      ) : (
        <>
          <Moon x={SUN_AND_MOON_X * widthRatio} y={MOON_Y} color={MOONLIGHT} />
          <Dots
            circles={STARS.map(([x, y, radius]) => [x * widthRatio, y, radius])}
            color={MOONLIGHT}
          />
        </>
      )}
    </>
  );
}

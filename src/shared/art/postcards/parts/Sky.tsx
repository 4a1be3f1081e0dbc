import type { ReactElement } from 'react';

import { SCENE_HEIGHT, SCENE_WIDTH } from '../../scene/SceneFrame';
import { GradientPath } from '../../shapes/GradientPath';

export function Sky({ colors }: { colors: readonly [string, string, ...string[]] }): ReactElement {
  return <GradientPath d={`M0 0H${SCENE_WIDTH}V${SCENE_HEIGHT}H0z`} colors={colors} />;
}

import { type ReactElement, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Dots } from '../../shapes/Dots';
import { Stroke } from '../../shapes/Stroke';

const SHELL_PATH = 'M100 34c32 0 56 56 56 96c0 36-25 56-56 56s-56-20-56-56c0-40 24-96 56-96z';
const CRACK_SEGMENTS = 'l20 9l15-14l17 15l16-15l15 13l20-9';

// The halves overlap by one unit, so that anti-aliasing leaves no seam between them.
const CLIP_PATHS = {
  top: `M0 0V106H48${CRACK_SEGMENTS}H200V0z`,
  bottom: `M0 200V105H48${CRACK_SEGMENTS}H200V200z`,
};

export function EggCrack(): ReactElement {
  return <Stroke d={`M48.5 106${CRACK_SEGMENTS}`} color="#C99A62" width={3} />;
}

export function EggShell({ half }: { half: 'top' | 'bottom' }): ReactElement {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={CLIP_PATHS[half]} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path d={SHELL_PATH} fill={artColors.cream} />
        <Path
          d="M148 92q8 20 8 38c0 36-25 56-56 56q-24 0-40-15c50 12 94-20 88-79z"
          fill="#F8DDB8"
        />
        <Stroke d={SHELL_PATH} color="#EBBE8A" width={2} />
        <Dots
          circles={[
            [80, 78, 9],
            [124, 146, 12],
            [68, 142, 7],
            [118, 66, 5],
          ]}
          color={artColors.peach}
        />
      </G>
    </>
  );
}

import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Dots } from '../../shapes/Dots';
import { Mirrored } from '../../shapes/Mirrored';
import { Stroke } from '../../shapes/Stroke';
import type { SpeciesArt } from '../species/types';
import type { Expression } from '../types';

const CLOSED_EYE_PATHS: Partial<Record<Expression, string>> = {
  happy: 'M69 87q7-10 14 0',
  sleepy: 'M69 84q7 7 14 0',
};

export function areEyesClosed(expression: Expression): boolean {
  return expression in CLOSED_EYE_PATHS;
}

type Props = { art: SpeciesArt; expression: Expression };

export function Eyes({ art, expression }: Props): ReactElement {
  const closedEyePath = CLOSED_EYE_PATHS[expression];
  if (closedEyePath) {
    return (
      <Mirrored>
        <Stroke d={closedEyePath} color={art.colors.eyelid} width={3.6} />
      </Mirrored>
    );
  }

  const scale = expression === 'caring' ? 1.15 : 1;
  return (
    <>
      <Mirrored>
        <Ellipse cx={76} cy={84} rx={6 * scale} ry={7 * scale} fill={artColors.ink} />
      </Mirrored>
      <Dots
        circles={[
          [78, 81.2, 2.3 * scale],
          [126, 81.2, 2.3 * scale],
        ]}
        color={artColors.white}
      />
      <Dots
        circles={[
          [74, 87, scale],
          [122, 87, scale],
        ]}
        color={artColors.white}
        opacity={0.7}
      />
    </>
  );
}

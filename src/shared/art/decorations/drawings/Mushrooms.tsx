import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Dots } from '../../shapes/Dots';
import { Positioned, type ShapeProps } from '../../shapes/Positioned';
import type { DecorationDrawingProps } from '../types';

function Mushroom({
  shade,
  color,
  ...position
}: ShapeProps & Pick<DecorationDrawingProps, 'shade'>): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-3-12h6l1 10q0 2-4 2t-4-2z" fill={shade('#F8E3C0')} />
      <Path d="M-11-12a11 11 0 0 1 22 0q0 2-11 2t-11-2z" fill={shade(color)} />
      <Dots
        circles={[
          [-5, -15, 1.8],
          [1, -19, 1.6],
          [6, -14, 1.4],
        ]}
        color={shade(artColors.paper)}
      />
    </Positioned>
  );
}

export function Mushrooms({ shade }: DecorationDrawingProps): ReactElement {
  return (
    <>
      <Mushroom x={-4} y={0} rotate={-6} color="#E8503F" shade={shade} />
      <Mushroom x={9} y={0} scale={0.62} rotate={12} color={artColors.amber} shade={shade} />
    </>
  );
}

import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Stroke } from '../../shapes/Stroke';
import type { DecorationDrawingProps } from '../types';

export function Pond({ shade }: DecorationDrawingProps): ReactElement {
  return (
    <>
      <Ellipse cy={-13} rx={37} ry={13} fill={shade('#E9DDB4')} />
      <Ellipse cy={-13} rx={33} ry={10.5} fill={shade('#7CCBEA')} />
      <Stroke d="M-22-13h8M-6-7h10" color={shade(artColors.white)} width={1.3} opacity={0.8} />
      <Ellipse cx={17} cy={-12} rx={8} ry={3.4} fill={shade('#4E9F5C')} />
      <Path d="M17-12q-6-1-6-6l4 2l2-5l2 5l4-2q0 5-6 6z" fill={shade('#FBB9CE')} />
      <Path d="M-12-19q4 2 6 0a4 4 0 1 1 6 0q3 6-4 6q-7 0-8-6z" fill={shade('#FFD84D')} />
      <Path d="M.5-23l4 1l-4 1.5z" fill={shade(artColors.brand)} />
      <Circle cx={-2} cy={-22.5} r={0.8} fill={shade(artColors.ink)} />
      <Stroke d="M29-17l1-14M33-15l3-11" color={shade('#4E9F5C')} width={1.4} />
      <Stroke d="M30-29l.4-5M35.5-24l1.2-4" color={shade('#8A6248')} width={3} />
    </>
  );
}

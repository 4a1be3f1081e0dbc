import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Glow } from '../../shapes/Glow';
import { Stroke } from '../../shapes/Stroke';
import type { DecorationDrawingProps } from '../types';

export function Lantern({ shade, isLit }: DecorationDrawingProps): ReactElement {
  const frameColor = shade('#8A6248');
  return (
    <>
      {isLit && <Glow x={6} y={-33} radius={24} color={artColors.gold} />}
      <Stroke d="M-14 0h10M-9 0v-46q0-7 8-7t7 9" color={frameColor} width={2.8} />
      <Rect
        x={-0.5}
        y={-41}
        width={13}
        height={16}
        rx={4}
        fill={isLit ? '#FFE27A' : shade(artColors.gold)}
      />
      <Ellipse
        cx={6}
        cy={-32.5}
        rx={2.5}
        ry={4}
        fill={isLit ? artColors.white : shade(artColors.cream)}
      />
      <Path d="M-2-40l8-6l8 6zM1-26h10v3H1z" fill={shade(artColors.brandDark)} />
    </>
  );
}

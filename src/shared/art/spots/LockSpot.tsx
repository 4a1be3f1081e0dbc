import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { artColors } from '../artColors';
import { Paw } from '../shapes/Paw';
import { Stroke } from '../shapes/Stroke';

export function LockSpot(): ReactElement {
  return (
    <>
      <Stroke d="M73 92V70a27 27 0 0 1 54 0v22" color={artColors.slate} width={13} />
      <Rect x={52} y={86} width={96} height={78} rx={20} fill={artColors.amber} />
      <Rect x={52} y={86} width={96} height={70} rx={20} fill={artColors.gold} />
      <Stroke d="M63 112q0-13 11-15" color={artColors.cream} width={4} />
      <Paw x={100} y={122} scale={2} color={artColors.brandDark} />
    </>
  );
}

import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Paw } from '../../shapes/Paw';
import { Stroke } from '../../shapes/Stroke';
import type { DecorationDrawingProps } from '../types';

export function PetHouse({ shade, isLit }: DecorationDrawingProps): ReactElement {
  return (
    <>
      <Path d="M-22 0v-28l22-19l22 19V0z" fill={shade('#FFE3B8')} />
      <Stroke d="M-21-9h42M-21-18h42M-21-27h42" color={shade('#EDC68E')} width={1} />
      <Path d="M-10 0v-13a10 10 0 0 1 20 0V0z" fill={isLit ? artColors.gold : shade('#7A5234')} />
      <Paw x={0} y={-32} scale={0.5} color={shade(artColors.brand)} />
      <Stroke d="M-26-26L0-48l26 22" color={shade('#E8503F')} width={7} />
      <Stroke d="M-24 0h48" color={shade(artColors.wood)} width={3} />
    </>
  );
}

import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Dots } from '../../shapes/Dots';
import { Flower } from '../../shapes/Flower';
import { Stroke } from '../../shapes/Stroke';
import type { DecorationDrawingProps } from '../types';

export function FlowerBed({ shade }: DecorationDrawingProps): ReactElement {
  const centerColor = shade(artColors.gold);
  return (
    <>
      <Stroke d="M-14-8v-14M-4-8v-22M6-8v-12M15-8v-18" color={shade('#4E9F5C')} width={1.8} />
      <Dots
        circles={[
          [-15, -10, 6],
          [-5, -11, 6],
          [5, -10, 6],
          [15, -11, 6],
        ]}
        color={shade('#6DB467')}
      />
      <Flower x={-15} y={-22} color={shade(artColors.rose)} centerColor={centerColor} />
      <Flower x={-4} y={-30} scale={1.1} color={shade('#F78FB8')} centerColor={centerColor} />
      <Flower x={5} y={-19} scale={0.9} color={shade(artColors.coral)} centerColor={centerColor} />
      <Flower x={15} y={-27} color={shade('#B184DB')} centerColor={centerColor} />
      <Rect x={-22} y={-10} width={44} height={10} rx={2.5} fill={shade(artColors.wood)} />
      <Stroke d="M-22-9h44" color={shade('#D9A566')} width={3} />
    </>
  );
}

import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Paw } from '../../shapes/Paw';

export function Scarf({ color }: { color: string }): ReactElement {
  return (
    <>
      <Path d="M67 118q33 14 66 0l1 8q-12 12-30 23q-4 2.4-8 0q-18-11-30-23z" fill={color} />
      <Paw x={100} y={137.5} scale={0.65} color={artColors.white} />
    </>
  );
}

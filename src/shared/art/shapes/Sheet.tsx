import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { artColors } from '../artColors';

type Props = { x: number; y: number; width: number; height: number };

/** A sheet of paper, outlined so that it shows on a white screen. */
export function Sheet(bounds: Props): ReactElement {
  return (
    <Rect {...bounds} rx={12} fill={artColors.paper} stroke={artColors.sand} strokeWidth={2} />
  );
}

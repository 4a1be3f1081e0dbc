import type { ReactElement } from 'react';

import { artColors } from '../artColors';
import { Dots } from './Dots';
import { Positioned, type Position } from './Positioned';
import { Stroke } from './Stroke';

type Props = Position & { mouth?: 'smile' | 'frown' };

/** Gives an object a face, 44 units wide and centred on its position. */
export function SmallFace({ mouth = 'smile', ...position }: Props): ReactElement {
  return (
    <Positioned {...position}>
      <Dots
        circles={[
          [-18, 6, 4],
          [18, 6, 4],
        ]}
        color={artColors.blush}
        opacity={0.7}
      />
      <Dots
        circles={[
          [-11, -1, 3],
          [11, -1, 3],
        ]}
        color={artColors.ink}
      />
      <Stroke
        d={mouth === 'smile' ? 'M-4 4q4 5 8 0' : 'M-4 7q4-4 8 0'}
        color={artColors.ink}
        width={2.2}
      />
    </Positioned>
  );
}

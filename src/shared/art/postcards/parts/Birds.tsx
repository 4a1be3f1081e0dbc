import type { ReactElement } from 'react';

import { Positioned, type ShapeProps } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';

/** Three distant birds. */
export function Birds({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Stroke
        d="M0 0q4-4 7 1q3-5 7-1M20-9q3-3 5 1q2-4 5-1M24 7q3-3 5 1q2-4 5-1"
        color={color}
        width={1.4}
      />
    </Positioned>
  );
}

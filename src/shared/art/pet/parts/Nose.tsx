import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../../artColors';

export function Nose({ variant }: { variant: 'dark' | 'pink' }): ReactElement {
  return variant === 'dark' ? (
    <Path
      d="M94.5 92.5q5.5-2.4 11 0q1.6 1.2.2 3.2q-3 4-5.7 4t-5.7-4q-1.4-2 .2-3.2z"
      fill={artColors.ink}
    />
  ) : (
    <Path
      d="M95.8 94q4.2-1.6 8.4 0q1.2 1 0 2.6q-2.4 3.2-4.2 3.2t-4.2-3.2q-1.2-1.6 0-2.6z"
      fill="#F08A87"
    />
  );
}

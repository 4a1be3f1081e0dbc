import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke } from './Stroke';

type Props = {
  from: readonly [x: number, y: number];
  to: readonly [x: number, y: number];
  sag: number;
  count: number;
  colors: readonly string[];
  stringColor: string;
};

/** `count` flags on a string whose middle hangs `sag` units below the line between its ends. */
export function Pennants({ from, to, sag, count, colors, stringColor }: Props): ReactElement {
  const getPoint = (fraction: number): [x: number, y: number] => [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction + 4 * sag * fraction * (1 - fraction),
  ];
  const [middleX, middleY] = getPoint(0.5);
  return (
    <>
      {Array.from({ length: count }, (_, index) => {
        const [tipX, tipY] = getPoint((index + 0.5) / count);
        const topEdge = [0.1, 0.9].map((offset) => getPoint((index + offset) / count).join(' '));
        return (
          <Path
            key={index}
            d={`M${topEdge.join('L')}L${tipX} ${tipY + 14}z`}
            fill={colors[index % colors.length]}
          />
        );
      })}
      <Stroke
        d={`M${from.join(' ')}Q${middleX} ${middleY + sag} ${to.join(' ')}`}
        color={stringColor}
        width={1.3}
      />
    </>
  );
}

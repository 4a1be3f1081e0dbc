import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Cloud } from '../../shapes/Cloud';
import { Dots } from '../../shapes/Dots';
import { Flower } from '../../shapes/Flower';
import { Heart } from '../../shapes/Heart';
import { Pennants } from '../../shapes/Pennants';
import { Positioned, type ShapeProps } from '../../shapes/Positioned';
import { Sparkle } from '../../shapes/Sparkle';
import { Stroke } from '../../shapes/Stroke';
import { Sky } from '../parts/Sky';

const RAINBOW = ['#FF9C8A', '#FFD27A', '#B9E0A0', '#A5D6F2'];
const FLAG_COLORS = [artColors.brand, artColors.gold, artColors.teal, artColors.paper];

function HeartBalloon({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Stroke d="M0 0q-5-30 0-60" color={artColors.wood} width={1} />
      <Heart x={0} y={-74} scale={1.8} color={color} />
      <Stroke d="M-13-80q0-5 5-6" color={artColors.white} width={2} opacity={0.7} />
    </Positioned>
  );
}

function Cup({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-6-11H6v6a6 5 0 0 1-12 0z" fill={color} />
      <Stroke d="M6-9q6 1 0 5" color={color} width={1.6} />
    </Positioned>
  );
}

export function Friendship(): ReactElement {
  return (
    <>
      <Sky colors={['#FFD5D5', '#FFF1DC', '#FFF1DC']} />
      {RAINBOW.map((color, index) => {
        const radius = 116 - index * 10;
        return (
          <Stroke
            key={color}
            d={`M${179 - radius} 164a${radius} ${radius} 0 0 1 ${radius * 2} 0`}
            color={color}
            width={10.5}
          />
        );
      })}
      <Cloud x={78} y={152} scale={1.3} color={artColors.white} />
      <Cloud x={284} y={160} scale={1.3} color={artColors.white} />
      <Pennants
        from={[0, 38]}
        to={[179, 24]}
        sag={16}
        count={10}
        colors={FLAG_COLORS}
        stringColor={artColors.wood}
      />
      <Pennants
        from={[179, 24]}
        to={[358, 38]}
        sag={16}
        count={10}
        colors={FLAG_COLORS}
        stringColor={artColors.wood}
      />
      <Path d="M0 146q80-12 176 4t182-6v76H0z" fill="#CFE6A8" />
      <Path d="M0 174q110-16 220-4t138-2v52H0z" fill="#B9DC90" />
      <Path d="M84 178h190l36 34H48z" fill={artColors.paper} />
      <Path
        d="M100 178h18l-22 34H70zM136 178h18l-8 34h-25zM171 178h16l4 34h-24zM204 178h18l15 34h-25zM240 178h18l30 34h-26zM78 184h202l7 7H71zM63 198h232l7 7H56z"
        fill={artColors.rose}
        opacity={0.35}
      />
      <HeartBalloon x={66} y={198} rotate={-10} scale={1.1} color={artColors.brand} />
      <HeartBalloon x={288} y={180} rotate={12} color="#F78FB0" />
      <Stroke d="M262 180q14-28 28 0" color="#9A6A43" width={3} />
      <Dots
        circles={[
          [270, 177, 5],
          [281, 177, 5],
        ]}
        color={artColors.brand}
      />
      <Path d="M257 179h38l-4 19h-30z" fill="#D9A566" />
      <Stroke d="M257 180h38M261 187h30M262 193h28" color="#B07E48" width={1.5} />
      <Cup x={84} y={200} color={artColors.teal} />
      <Cup x={104} y={196} color={artColors.amber} />
      <Heart x={95} y={177} scale={0.45} color={artColors.rose} />
      <Sparkle x={92} y={66} scale={0.6} color={artColors.white} />
      <Sparkle x={276} y={64} scale={0.7} color={artColors.white} />
      <Flower x={30} y={200} color={artColors.white} />
      <Flower x={328} y={198} color={artColors.white} />
    </>
  );
}

import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Cloud } from '../../shapes/Cloud';
import { Dots } from '../../shapes/Dots';
import { Flower } from '../../shapes/Flower';
import { Positioned, type Position, type ShapeProps } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { Sun } from '../../shapes/Sun';
import { Grass } from '../parts/Grass';
import { Sky } from '../parts/Sky';

type BalloonProps = ShapeProps & { stripeColor: string };

function Balloon({ color, stripeColor, ...position }: BalloonProps): ReactElement {
  return (
    <Positioned {...position}>
      <Stroke d="M-8 38l3 12M8 38l-3 12" color="#7A5647" width={1} />
      <Rect x={-6.5} y={48} width={13} height={10} rx={2.5} fill={artColors.wood} />
      <Path d="M-9 38C-18 26-32 16-32-2a32 32 0 0 1 64 0C32 16 18 26 9 38z" fill={color} />
      <Path d="M-5 38C-22 12-30-30 0-34C30-30 22 12 5 38z" fill={stripeColor} />
      <Path d="M-2 38C-8 12-12-28 0-34C12-28 8 12 2 38z" fill={color} />
      <Stroke d="M-8 38H8" color="#7A5647" width={3} />
    </Positioned>
  );
}

function HayBale(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Rect x={-12} y={-24} width={38} height={24} rx={12} fill="#DDA545" />
      <Circle cy={-12} r={12} fill="#F7CF6E" />
      <Stroke d="M0-12a2 2 0 1 1 3 2a5 5 0 1 1 2-8a8 8 0 0 1 2 9" color="#D09638" width={1.4} />
    </Positioned>
  );
}

export function BalloonFields(): ReactElement {
  return (
    <>
      <Sky colors={['#93D2E6', '#FDE9CF', '#FFD9B8', '#FFD9B8']} />
      <Sun x={150} y={126} color="#FFF6D8" />
      <Cloud x={124} y={96} scale={0.7} color={artColors.white} opacity={0.85} />
      <Cloud x={322} y={104} color={artColors.white} opacity={0.85} />
      <Cloud x={30} y={46} scale={0.7} color={artColors.white} opacity={0.85} />
      <Path d="M0 134q50-24 110-6t120-2t128 0v94H0z" fill="#B9B3DA" />
      <Path d="M0 148q80-22 170-4t188-6v82H0z" fill="#A7CF93" />
      <Path d="M196 148q80 8 162-10v44l-130-6z" fill="#B48FD6" />
      <Stroke
        d="M226 152l26 24M252 152l34 24M280 151l42 24M308 148l46 22"
        color="#9770C2"
        width={4}
      />
      <Path d="M0 160q70-18 150-4l30 30H0z" fill="#F4D276" />
      <Stroke d="M30 157L8 180M60 154l-16 24M90 153l-8 22M120 155v20" color="#E4B753" width={2} />
      <Dots
        circles={[
          [20, 140, 7],
          [31, 139, 5],
          [104, 136, 5],
          [112, 137, 4],
          [320, 141, 6],
          [330, 139, 5],
        ]}
        color="#6DAE7A"
      />
      <Path d="M0 182q110-20 220-8t138 0v46H0z" fill="#9CCB72" />
      <Path d="M0 204q130-16 358-4v20H0z" fill="#8ABF66" />
      <Balloon x={142} y={42} scale={0.36} color="#9770C2" stripeColor="#FFD3E0" />
      <Balloon x={206} y={54} scale={0.26} color={artColors.amber} stripeColor={artColors.paper} />
      <Balloon x={74} y={78} scale={0.75} color={artColors.teal} stripeColor={artColors.paper} />
      <Balloon x={274} y={66} scale={1.15} color={artColors.brand} stripeColor={artColors.gold} />
      <HayBale x={58} y={198} />
      <Grass
        color="#6BA552"
        positions={[
          [104, 208],
          [256, 204],
          [30, 212],
        ]}
      />
      <Flower x={286} y={196} color={artColors.white} />
      <Flower x={306} y={207} color={artColors.rose} />
      <Flower x={320} y={192} scale={0.7} color={artColors.white} />
    </>
  );
}

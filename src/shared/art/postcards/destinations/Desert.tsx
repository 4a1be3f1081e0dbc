import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Flower } from '../../shapes/Flower';
import { Positioned, type Position, type ShapeProps } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { Sun } from '../../shapes/Sun';
import { Birds } from '../parts/Birds';
import { Sky } from '../parts/Sky';

function Pyramid(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-66 0L0-76L66 0z" fill="#F7C477" />
      <Path d="M0-76L66 0H18z" fill="#D4834A" />
      <Stroke d="M-18-52h14M-30-36h12M-10-36h14M-44-20h18M-16-20h14" color="#E2A55C" width={1.5} />
      <Path d="M0-76l11 13h-22z" fill="#FFE9A8" />
    </Positioned>
  );
}

function Camel({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-12-12q0-6 4-8q5-8 10 0q4 4 7 1q1-9 5-9l5 2v2l-4 1q0 10-8 12h-19z" fill={color} />
      <Stroke d="M-11-12l-1 12M-8-12l2 12M3-12L1 0M6-12L8 0" color={color} width={1.7} />
      <Path d="M-7-21q4-5 8 0v7h-8z" fill={artColors.teal} />
    </Positioned>
  );
}

function Cactus(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Stroke d="M0-26h-10q-7 0-7-8v-12M0-36h10q7 0 7-8v-10" color="#3F9673" width={10} />
      <Path d="M-8 0v-64a8 8 0 0 1 16 0V0z" fill="#4FAB82" />
      <Stroke d="M-2.5-62v56M3-58v48" color="#84CDA2" width={1.2} dash="5 5" />
      <Flower x={3} y={-72} color="#F76D96" />
    </Positioned>
  );
}

export function Desert(): ReactElement {
  return (
    <>
      <Sky colors={['#F68B6B', '#FFC681', '#FFE9B5', '#FFE9B5']} />
      <Sun x={112} y={72} scale={1.25} color="#FFF4CF" />
      <Stroke d="M40 56h44M58 64h40M196 42h42M218 50h36" color="#FFDDBA" width={4} opacity={0.7} />
      <Birds x={166} y={66} scale={0.8} color="#B4583C" />
      <Pyramid x={330} y={140} scale={0.65} />
      <Pyramid x={270} y={144} scale={1.1} />
      <Path d="M0 134q60-20 130-2t228 6v82H0z" fill="#D2745A" />
      <Camel x={84} y={126} scale={0.8} color="#96502F" />
      <Camel x={114} y={130} scale={0.95} color="#96502F" />
      <Path d="M0 166q90-4 170-16t188 16v54H0z" fill="#F6BD72" />
      <Path d="M236 145q64 0 122 20v21q-50-4-84-14t-38-27z" fill="#E59A55" />
      <Path d="M0 176q70-10 170 4t188 2v38H0z" fill="#FCD693" />
      <Stroke
        d="M84 200q14-5 28 0M96 208q14-5 28 0M236 204q14-5 28 0M16 210q10-4 20 0"
        color="#E9B267"
        width={1.8}
      />
      <Ellipse cx={58} cy={196} rx={22} ry={3.5} fill="#E9B267" />
      <Cactus x={54} y={196} />
      <Cactus x={308} y={204} scale={0.45} />
      <Path d="M276 206q2-11 11-10t10 10zM66 198q2-7 7-6t7 6z" fill="#C97C4E" />
    </>
  );
}

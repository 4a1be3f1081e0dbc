import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Cloud } from '../../shapes/Cloud';
import { Dots } from '../../shapes/Dots';
import { GradientPath } from '../../shapes/GradientPath';
import { Mirrored } from '../../shapes/Mirrored';
import { Positioned, type Position, type ShapeProps } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { Birds } from '../parts/Birds';
import { Sky } from '../parts/Sky';

const GABLES = {
  stepped: 'M0 0v-66h6v-7h6v-7h16v7h6v7h6V0z',
  bell: 'M0 0v-64q10-2 11-12a9 9 0 0 1 18 0q1 10 11 12V0z',
  pointed: 'M0 0v-62l20-22l20 22V0z',
};

const HOUSES = [
  { gable: GABLES.pointed, color: '#6C9BC4', scale: 1 },
  { gable: GABLES.stepped, color: '#D9654C', scale: 1.22 },
  { gable: GABLES.bell, color: '#F2BC5A', scale: 1.08 },
  { gable: GABLES.pointed, color: '#6FB3A0', scale: 0.9 },
  { gable: GABLES.stepped, color: '#EFA0A0', scale: 1 },
  { gable: GABLES.bell, color: '#8C86BF', scale: 0.94 },
  { gable: GABLES.pointed, color: '#F09A5C', scale: 1.08 },
  { gable: GABLES.bell, color: '#4F8A9E', scale: 1.2 },
  { gable: GABLES.stepped, color: '#C9705C', scale: 1 },
];

function House({ gable, color, ...position }: ShapeProps & { gable: string }): ReactElement {
  return (
    <Positioned {...position}>
      <Path d={gable} fill={color} stroke={artColors.cream} strokeWidth={1.2} />
      <Path
        d="M7-56h9v12H7zM24-56h9v12h-9zM7-37h9v12H7zM24-37h9v12h-9zM7-17h9v10H7zM17-72h6v7h-6z"
        fill="#FFF6DC"
      />
      <Path d="M24 0v-13a4.5 4.5 0 0 1 9 0V0z" fill="#4A4560" />
      <Stroke d="M7-24h9M24-43h9" color="#5E9E62" width={3} />
      <Rect y={6} width={40} height={34} fill={color} opacity={0.3} />
    </Positioned>
  );
}

function Bicycle(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Mirrored axisX={0}>
        <Circle cx={15} cy={-10} r={10} fill="none" stroke="#4A4560" strokeWidth={2} />
      </Mirrored>
      <Stroke
        d="M-15-10l8-14h18l4 14M-15-10h13l13-14l-1-7h-5M-2-10l-6-18"
        color={artColors.brand}
        width={2.2}
      />
      <Stroke d="M-11-29h7" color="#4A4560" width={3} />
      <Dots
        circles={[
          [15, -33, 3],
          [21, -34, 3],
        ]}
        color={artColors.rose}
      />
      <Path d="M12-31h12l-2 8h-8z" fill={artColors.wood} />
    </Positioned>
  );
}

export function CanalTown(): ReactElement {
  return (
    <>
      <Sky colors={['#A8D8EE', '#FFF0D9', '#FFF0D9']} />
      <Cloud x={168} y={46} scale={0.8} color={artColors.white} />
      <Birds x={208} y={36} scale={0.8} color="#6A8FB0" />
      <GradientPath d="M0 134h358v56H0z" colors={['#6FBBD0', '#4A9CBC']} />
      {HOUSES.map((house, index) => (
        <House
          key={house.color}
          x={HOUSES.slice(0, index).reduce((x, { scale }) => x + scale * 40, -10)}
          y={132}
          {...house}
        />
      ))}
      <Path d="M0 131h358v8H0z" fill="#A58F84" />
      <Stroke
        d="M14 150h22M110 146h18M128 166h24M196 152h22M270 170h20"
        color={artColors.white}
        width={1.5}
        opacity={0.6}
      />
      <Path d="M226 166v-18q69-46 138 0v18h-30a39 26 0 0 0-78 0z" fill="#E4C9A8" />
      <Stroke
        d="M226 148q69-46 138 0M254 165a41 28 0 0 1 82 0M226 165v-24"
        color="#B8957A"
        width={3}
      />
      <Dots
        circles={[
          [226, 139, 3.5],
          [262, 127, 3],
          [284, 122, 3],
          [306, 122, 3],
          [328, 127, 3],
        ]}
        color={artColors.rose}
      />
      <Path d="M60 148h30l3 9H57z" fill={artColors.paper} />
      <Dots
        circles={[
          [66, 152.5, 2],
          [75, 152.5, 2],
          [84, 152.5, 2],
        ]}
        color="#4F8A9E"
      />
      <Path d="M44 156h64q-4 11-14 11H54q-8 0-10-11z" fill="#C8483A" />
      <Path d="M0 180h358v40H0z" fill="#E3D3BF" />
      <Path d="M0 178h358v6H0z" fill="#BBA591" />
      <Stroke
        d="M14 194h14M44 208h16M96 196h14M110 212h16M232 196h14M250 212h16M326 196h14M170 204h16"
        color="#CDBAA3"
        width={4}
      />
      <Stroke d="M38 198v-66" color="#4A4560" width={3} />
      <Path d="M31 120h14l-3 13h-8z" fill="#FFE27A" stroke="#4A4560" strokeWidth={1.6} />
      <Path d="M29 120l9-7l9 7zM33 200l2-10h6l2 10z" fill="#4A4560" />
      <Bicycle x={290} y={206} />
    </>
  );
}

import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Cloud } from '../../shapes/Cloud';
import { Dots } from '../../shapes/Dots';
import { Paw } from '../../shapes/Paw';
import { Positioned, type Position } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { Sun } from '../../shapes/Sun';
import { Pine } from '../parts/Pine';
import { Sky } from '../parts/Sky';
import { Specks } from '../parts/Specks';

const PINE = '#2F7172';

function CableCar(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Stroke d="M0 0v10" color="#44577E" width={2} />
      <Rect x={-12} y={9} width={24} height={21} rx={6} fill="#EE5340" />
      <Path d="M-8 13h7v8h-7zM1 13h7v8H1z" fill="#E4F3FF" />
    </Positioned>
  );
}

function Snowman(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Ellipse rx={19} ry={3.5} fill="#C5DAF2" />
      <Stroke d="M-10-20l-12-8M10-20l12-9M18-26l5 1" color={artColors.wood} width={1.8} />
      <Dots
        circles={[
          [0, -13, 15],
          [0, -34, 11],
        ]}
        color="#C9DDF5"
      />
      <Dots
        circles={[
          [-1, -14, 13.5],
          [-0.8, -34.5, 9.8],
        ]}
        color={artColors.white}
      />
      <Stroke d="M-8-25q8 4 16 0M5-24l2 9" color={artColors.brand} width={3.5} />
      <Path d="M-10-39a10 10 0 0 1 20 0z" fill={artColors.teal} />
      <Dots
        circles={[
          [-4, -35, 1.2],
          [3, -35, 1.2],
          [-1, -16, 1.3],
          [-1, -10, 1.3],
        ]}
        color={artColors.ink}
      />
      <Path d="M-1-33v3l-7-1z" fill={artColors.amber} />
      <Circle cy={-50} r={3} fill={artColors.gold} />
    </Positioned>
  );
}

export function SnowyPeak(): ReactElement {
  return (
    <>
      <Sky colors={['#6FB4EE', '#DDEFFD', '#DDEFFD']} />
      <Sun x={170} y={44} scale={0.55} color="#FFF7D6" />
      <Path d="M0 118l44-44l40 36l52-30l70 60l120-52l32 24v70H0z" fill="#AFCBEE" />
      <Path
        d="M44 74l18 16l-11-1l-7 7l-6-7l-9 1zM136 80l18 15l-12-1l-8 6l-6-7l-11-2z"
        fill={artColors.white}
      />
      <Path d="M150 170l58-70l14 4l42-68l40 60l12-4l42 54v24z" fill="#7C9BD0" />
      <Path d="M264 36l40 60l12-4l42 54v24h-84l10-44l-20-30l6-26z" fill="#6280BA" />
      <Path d="M264 36l33 50l-14-4l-7 14l-12-12l-12 10l-5-13l-14 5z" fill={artColors.white} />
      <Path d="M264 36l33 50l-14-4l-7 14l-10-10l4-16z" fill="#D5E4F8" />
      <Stroke d="M264 37V24" color="#44577E" width={1.4} />
      <Path d="M264 24l12 4l-12 4z" fill={artColors.brand} />
      <Cloud x={322} y={122} scale={0.8} color={artColors.white} opacity={0.9} />
      <Stroke d="M0 30q110 46 232 57" color="#44577E" width={1.2} />
      <CableCar x={92} y={61} />
      <Path d="M0 150q70-18 160 4t198-4v70H0z" fill="#DCEAFA" />
      <Pine x={104} y={156} scale={0.5} color="#6FA3B0" snowColor={artColors.white} />
      <Pine x={246} y={172} scale={0.45} color="#6FA3B0" snowColor={artColors.white} />
      <Path d="M0 180q100-20 200-6t158-4v50H0z" fill="#F2F8FF" />
      <Pine x={24} y={180} scale={0.95} color={PINE} snowColor={artColors.white} />
      <Pine x={62} y={190} scale={1.25} color={PINE} snowColor={artColors.white} />
      <Pine x={336} y={182} scale={0.9} color={PINE} snowColor={artColors.white} />
      <Snowman x={288} y={198} />
      <Paw x={62} y={210} scale={0.4} rotate={70} color="#BBD3EF" />
      <Paw x={80} y={203} scale={0.4} rotate={80} color="#BBD3EF" />
      <Paw x={98} y={209} scale={0.4} rotate={85} color="#BBD3EF" />
      <Specks count={40} bottom={170} radius={1.8} color={artColors.white} opacity={0.9} />
    </>
  );
}

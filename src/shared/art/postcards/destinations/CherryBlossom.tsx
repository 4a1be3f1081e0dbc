import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Cloud } from '../../shapes/Cloud';
import { Dots } from '../../shapes/Dots';
import { Flower } from '../../shapes/Flower';
import { Positioned, type Position } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { Sky } from '../parts/Sky';
import { StoneLantern } from '../parts/StoneLantern';

const PETALS = [
  [132, 62],
  [158, 40],
  [204, 66],
  [112, 128],
  [236, 44],
  [318, 84],
  [30, 140],
  [248, 190],
  [84, 204],
  [300, 208],
  [52, 196],
] as const;

function BlossomTree(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Dots
        circles={[
          [-34, -84, 24],
          [32, -86, 24],
          [0, -88, 26],
        ]}
        color="#F59BB8"
      />
      <Path
        d="M-9 0q6-34 2-52l-22-26l5-4l21 20l3-28h6l0 32l20-20l4 4l-22 28q-3 22 3 46z"
        fill="#80574E"
      />
      <Dots
        circles={[
          [-44, -100, 22],
          [-18, -118, 26],
          [18, -120, 25],
          [44, -102, 21],
          [0, -100, 20],
        ]}
        color="#FBB9CE"
      />
      <Dots
        circles={[
          [-24, -126, 14],
          [-48, -106, 10],
          [20, -128, 11],
        ]}
        color="#FFD6E3"
      />
      <Flower x={-30} y={-98} color={artColors.white} />
      <Flower x={4} y={-114} scale={0.8} color={artColors.white} />
      <Flower x={40} y={-100} color={artColors.white} />
      <Flower x={38} y={-74} scale={0.7} color="#FFE6EE" />
    </Positioned>
  );
}

function Pagoda(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Stroke d="M0-76v-20M-3-90h6M-4-85h8" color={artColors.amber} width={2} />
      {[1, 0.84, 0.68].map((scale, index) => (
        <Positioned key={scale} x={0} y={-index * (29 - index)} scale={scale}>
          <Rect x={-19} y={-24} width={38} height={24} fill="#E2553F" />
          <Path d="M-14-15h7v10h-7zM-3.5-15h7v15h-7zM7-15h7v10H7z" fill={artColors.cream} />
          <Path d="M-35-26q16 0 23-10h24q7 10 23 10q-4 8-14 8h-42q-10 0-14-8z" fill="#4E5878" />
        </Positioned>
      ))}
    </Positioned>
  );
}

export function CherryBlossom(): ReactElement {
  return (
    <>
      <Sky colors={['#C4E4F8', '#FFEAF0', '#FFEAF0']} />
      <Path d="M66 162q84-42 114-108h28q30 66 116 108z" fill="#A9B9E2" />
      <Path
        d="M180 54h28q6 14 15 27l-12-4l-7 9l-10-9l-10 9l-7-9l-12 4q9-13 15-27z"
        fill={artColors.white}
      />
      <Cloud x={240} y={100} scale={0.6} color={artColors.white} />
      <Cloud x={300} y={50} scale={0.7} color={artColors.white} />
      <Dots
        circles={[
          [10, 146, 22],
          [44, 150, 20],
          [100, 148, 18],
          [128, 150, 16],
          [232, 150, 16],
          [256, 146, 18],
          [328, 136, 22],
          [356, 130, 24],
        ]}
        color="#F8C6D6"
      />
      <Path d="M0 156q90-14 180-2t178-10v76H0z" fill="#C9E4AE" />
      <Pagoda x={290} y={156} />
      <Path d="M0 180q110-18 220-6t138-2v48H0z" fill="#B2D897" />
      <Path d="M100 220q40-34 120-44t62-20h16q14 22-26 34t-30 30z" fill="#F7E8D0" />
      <Ellipse cx={66} cy={186} rx={44} ry={7} fill="#FBCFDC" />
      <BlossomTree x={64} y={186} />
      <StoneLantern x={308} y={206} scale={0.8} color="#9A9FB2" />
      {PETALS.map(([x, y]) => (
        <Positioned key={x} x={x} y={y} rotate={x * 7}>
          <Path d="M-4 0q3-4 8-2l-2 2l2 2q-5 2-8-2z" fill="#F78FB0" />
        </Positioned>
      ))}
    </>
  );
}

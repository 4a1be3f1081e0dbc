import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Cloud } from '../../shapes/Cloud';
import { Dots } from '../../shapes/Dots';
import { GradientPath } from '../../shapes/GradientPath';
import { Mirrored } from '../../shapes/Mirrored';
import { Positioned, type Position } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { Sun } from '../../shapes/Sun';
import { Birds } from '../parts/Birds';
import { Sailboat } from '../parts/Sailboat';
import { Sky } from '../parts/Sky';
import { Specks } from '../parts/Specks';

const FROND = 'M0 0q20-22 46-2q-10-3-15 0l-3-4l-2 4q-12-2-26 2z';

function Palm(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-6 118q-14-62 3-118h7q-12 58 2 118z" fill={artColors.wood} />
      <Stroke d="M-9 96h11M-11 74h10M-10 52h9M-8 30h8" color="#9A6A43" width={1.5} />
      <Mirrored axisX={0}>
        <Path d={FROND} fill="#2F9E6E" transform="rotate(38)" />
        <Path d={FROND} fill="#49B981" />
        <Path d={FROND} fill="#6BCB8F" transform="rotate(-40) scale(.85)" />
      </Mirrored>
      <Dots
        circles={[
          [-5, 6, 5],
          [5, 7, 5],
        ]}
        color="#7A5234"
      />
    </Positioned>
  );
}

function Crab(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Mirrored axisX={0}>
        <Stroke d="M6 2l6 3M6 0l7 0M5-3l5-5M2.5-4v-4" color={artColors.rose} width={1.5} />
        <Path d="M10-7a4 4 0 1 1 1-7l-1 4l4-1a4 4 0 0 1-4 4z" fill={artColors.rose} />
        <Circle cx={2.5} cy={-8} r={1.5} fill={artColors.ink} />
      </Mirrored>
      <Ellipse rx={8} ry={5.5} fill={artColors.rose} />
    </Positioned>
  );
}

export function Beach(): ReactElement {
  return (
    <>
      <Sky colors={['#7FD0F2', '#DDF6FA', '#DDF6FA']} />
      <Sun x={236} y={52} scale={0.8} color="#FFE27A" />
      <Cloud x={304} y={62} scale={0.9} color={artColors.white} />
      <Cloud x={150} y={56} scale={0.6} color={artColors.white} opacity={0.85} />
      <Birds x={166} y={74} color="#4C8FB0" />
      <Path d="M262 109q20-22 40-12q20-20 56 0v12z" fill="#7FC9B5" />
      <GradientPath d="M0 108h358v72H0z" colors={['#27AFCB', '#8BE5DB']} />
      <Stroke
        d="M14 122h18M84 134h22M214 120h20M250 136h14M326 124h20M160 128h16"
        color={artColors.white}
        width={1.6}
        opacity={0.6}
      />
      <Sailboat x={112} y={116} scale={0.8} color={artColors.brand} />
      <Path
        d="M0 160q24-10 48-3t54-3t60 1t62-3t64 0t70-4v72H0z"
        fill={artColors.white}
        opacity={0.9}
      />
      <Path d="M0 167q50-8 100-4t120-3t138-4v64H0z" fill="#F2D49B" />
      <Path d="M0 176q90-12 180-5t178-6v55H0z" fill="#FCE6B4" />
      <Specks count={26} top={178} bottom={218} radius={1.2} color="#E5BF7D" />
      <Ellipse cx={62} cy={188} rx={28} ry={4} fill="#EDCD90" />
      <Palm x={58} y={70} />
      <Path d="M262 184h50l14 18h-54z" fill={artColors.teal} />
      <Stroke d="M274 186l9 14M288 186l10 14M302 186l10 14" color={artColors.paper} width={3} />
      <Positioned x={286} y={134} rotate={-12}>
        <Stroke d="M0-27v80" color={artColors.wood} width={3} />
        <Path
          d="M-40 4q6-29 40-29t40 29q-8-5-16 0q-8-5-16 0q-8-5-16 0q-8-5-16 0q-8-5-16 0z"
          fill={artColors.brand}
        />
        <Mirrored axisX={0}>
          <Path d="M0-25q-20 6-24 29q8-5 16 0q1-18 8-29z" fill={artColors.paper} />
        </Mirrored>
      </Positioned>
      <Crab x={96} y={203} />
      <Path d="M46 196l2 6l6 1l-5 4l2 6l-5-4l-5 4l2-6l-5-4l6-1z" fill={artColors.coral} />
    </>
  );
}

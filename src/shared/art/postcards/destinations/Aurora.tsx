import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { GradientPath } from '../../shapes/GradientPath';
import { Positioned, type Position, type ShapeProps } from '../../shapes/Positioned';
import { Sparkle } from '../../shapes/Sparkle';
import { Stroke } from '../../shapes/Stroke';
import { Pine } from '../parts/Pine';
import { Sky } from '../parts/Sky';
import { Specks } from '../parts/Specks';

const PINE = '#14304D';

function Igloo(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Ellipse cx={-16} cy={4} rx={34} ry={7} fill="#FFF0C2" opacity={0.7} />
      <Path d="M-38 0a40 44 0 0 1 80 0z" fill="#E3F1FB" />
      <Stroke
        d="M-33-15h72M-25-30h55M-6-43l-3 13M14-41l3 11M4-30v15M26-29l3 14M14-15V0M33-15l1 15"
        color="#AFC9E6"
        width={1.3}
      />
      <Path d="M-34 0v-8a18 18 0 0 1 36 0v8z" fill={artColors.white} />
      <Path d="M-27 0v-8a11 11 0 0 1 22 0v8z" fill={artColors.gold} />
      <Path d="M-22 0v-6a6 6 0 0 1 12 0v6z" fill="#FFE9A8" />
    </Positioned>
  );
}

function Reindeer({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-14-20h20l4-10h5l6 4l-1 2l-6 1l-3 11h-22q-4-2-3-8z" fill={color} />
      <Stroke
        d="M-11-14L-12 0M-8-14L-6 0M6-14L5 0M9-14L11 0M12-30q-6-4-6-11M8-35l-5-1M13-30q3-5 2-11M15-36l4-2"
        color={color}
        width={1.7}
      />
    </Positioned>
  );
}

export function Aurora(): ReactElement {
  return (
    <>
      <Sky colors={['#0B1638', '#143A63', '#1F6C82', '#1F6C82']} />
      <Specks count={46} bottom={120} radius={1.2} color={artColors.white} opacity={0.85} />
      <GradientPath
        d="M0 0h358v44q-50 34-116 14T120 48T0 62z"
        colors={['#B46CF0', '#B46CF0']}
        opacities={[0, 0.5]}
      />
      <GradientPath
        d="M0 40q60-36 130-8T260 14T358 0v62q-44-12-94 16T134 90T0 106z"
        colors={['#4DE0D0', '#4DE0D0', '#7DFFB0']}
        opacities={[0, 0.3, 0.95]}
      />
      <GradientPath
        d="M0 96q100-30 200-12t158-20v40q-80 30-156 16T0 126z"
        colors={['#5CF2C0', '#5CF2C0']}
        opacities={[0, 0.55]}
      />
      <Stroke
        d="M24 92V66M44 84V50M66 80V56M92 80V46M148 92V62M176 96V70M206 94V56M236 88V60M272 70V36M300 60V34M330 56V22"
        color="#C8FFE0"
        width={2.5}
        opacity={0.18}
      />
      <Sparkle x={196} y={32} scale={0.5} color={artColors.white} />
      <Sparkle x={54} y={30} scale={0.35} color={artColors.white} />
      <Path d="M0 150l40-34l30 20l40-26l60 38l56-28l30 14l44-30l58 42v30H0z" fill="#264B7A" />
      <Path
        d="M40 116l15 10l-14-1l-12 1zM110 110l19 12l-13-1l-7 5l-6-6l-10 1zM300 104l20 14l-13-2l-8 7l-5-7l-12 0z"
        fill="#A5D3E6"
      />
      <Path d="M0 152h358v40H0z" fill="#3A8AA0" />
      <Stroke d="M96 158h50M120 165h70M206 159h44" color="#8DF5C8" width={2} opacity={0.6} />
      <Path d="M0 158q80-4 140 12t218-6v56H0z" fill="#93B7DC" />
      <Reindeer x={102} y={174} scale={0.85} color={PINE} />
      <Path d="M0 186q110-18 220-6t138-2v42H0z" fill="#BBD6EE" />
      <Pine x={18} y={182} color={PINE} snowColor="#BBD6EE" />
      <Pine x={54} y={192} scale={1.3} color={PINE} snowColor="#D9EAF8" />
      <Pine x={338} y={174} scale={0.85} color={PINE} snowColor="#BBD6EE" />
      <Igloo x={286} y={188} scale={0.95} />
      <Specks count={16} top={194} bottom={218} radius={1.3} color={artColors.white} />
    </>
  );
}

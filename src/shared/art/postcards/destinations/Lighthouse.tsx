import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Cloud } from '../../shapes/Cloud';
import { Flower } from '../../shapes/Flower';
import { Glow } from '../../shapes/Glow';
import { GradientPath } from '../../shapes/GradientPath';
import { Positioned, type Position } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { Sun } from '../../shapes/Sun';
import { Birds } from '../parts/Birds';
import { Grass } from '../parts/Grass';
import { Sailboat } from '../parts/Sailboat';
import { Sky } from '../parts/Sky';
import { Specks } from '../parts/Specks';

function Tower(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M0-90L-280-128v62z" fill="#FFF3C4" opacity={0.3} />
      <Path d="M0-90L90-103v26z" fill="#FFF3C4" opacity={0.3} />
      <Glow x={0} y={-90} radius={28} color="#FFF3C4" />
      <Path d="M-19 0l7-80h24l7 80z" fill={artColors.paper} />
      <Path d="M-13.2-66h26.4l1.4 16h-29.2zM-16-34h32l1.4 16h-34.8z" fill="#E8503F" />
      <Path d="M6-80h6l7 80h-9z" fill="#33406B" opacity={0.12} />
      <Rect x={-9} y={-98} width={18} height={17} fill="#FFE27A" />
      <Stroke
        d="M-16-80h32M-9-97v16M9-97v16M-15-87h30M-15-87v7M15-87v7"
        color="#33406B"
        width={1.6}
      />
      <Path d="M-13-97l13-12l13 12z" fill="#E8503F" />
      <Path d="M-5 0v-9a5 5 0 0 1 10 0v9zM-2.5-38v-6a2.5 2.5 0 0 1 5 0v6z" fill="#33406B" />
      <Rect x={18} y={-18} width={28} height={18} fill={artColors.cream} />
      <Path d="M16-17l4-12h24l6 12z" fill="#33406B" />
      <Rect x={28} y={-13} width={8} height={7} rx={1} fill={artColors.gold} />
    </Positioned>
  );
}

export function Lighthouse(): ReactElement {
  return (
    <>
      <Sky colors={['#5B7CC4', '#B3A9DC', '#FFD0B0', '#FFD0B0', '#FFD0B0']} />
      <Specks count={14} bottom={44} radius={1} color={artColors.white} opacity={0.8} />
      <Sun x={74} y={120} color="#FFF0C2" />
      <Cloud x={44} y={88} scale={0.8} color="#FFE4D6" />
      <Cloud x={196} y={96} scale={0.6} color="#FFE4D6" />
      <GradientPath d="M0 122h358v98H0z" colors={['#5E8CC9', '#2E5596']} />
      <Stroke
        d="M54 127h40M62 134h26M58 142h20M72 150h12"
        color="#FFE9C2"
        width={2.2}
        opacity={0.85}
      />
      <Stroke
        d="M12 152q4 3 8 0q4 3 8 0M106 160q4 3 8 0q4 3 8 0M170 142q4 3 8 0q4 3 8 0"
        color="#A9C8F0"
        width={1.4}
      />
      <Sailboat x={116} y={138} scale={0.65} color="#33406B" />
      <Birds x={96} y={80} color={artColors.white} />
      <Path d="M222 180l10-24l8-4l4-16h114v50z" fill="#6D7392" />
      <Path d="M250 144l-4 18l-10 16h24l6-34zM300 146l-6 30h20l4-30z" fill="#585E7E" />
      <Path d="M238 140q4-10 40-10t80-4v22q-30 6-56 0t-64-8z" fill="#78B37E" />
      <Tower x={276} y={137} />
      <Path d="M0 182q70-14 160-6t198-14v58H0z" fill="#6BA875" />
      <Path d="M0 200q120-18 220-6t138-4v30H0z" fill="#83BC80" />
      <Stroke
        d="M34 184v-18M58 182v-20M82 181v-18M28 172l60-3"
        color={artColors.cream}
        width={3.2}
      />
      <Path d="M50 158q6 2 8-3a3.5 3.5 0 1 1 6 2q0 6-7 6q-5 0-7-5z" fill={artColors.white} />
      <Path d="M64 153l4 1l-4 2z" fill={artColors.amber} />
      <Grass
        color="#5A9868"
        positions={[
          [46, 208],
          [108, 200],
          [268, 206],
          [324, 186],
        ]}
      />
      <Flower x={76} y={204} scale={0.8} color="#FFD3E0" />
      <Flower x={296} y={200} color={artColors.white} />
      <Flower x={310} y={209} scale={0.7} color="#FFD3E0" />
    </>
  );
}

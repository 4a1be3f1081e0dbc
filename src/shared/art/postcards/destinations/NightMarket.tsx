import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { GradientPath } from '../../shapes/GradientPath';
import { Mirrored } from '../../shapes/Mirrored';
import { Paw } from '../../shapes/Paw';
import { Positioned, type Position } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { PaperLantern } from '../parts/PaperLantern';
import { Sky } from '../parts/Sky';
import { Specks } from '../parts/Specks';

const LANTERNS = [
  [24, 29],
  [66, 39],
  [110, 46],
  [156, 50],
  [202, 50],
  [248, 46],
  [292, 39],
  [334, 29],
] as const;

type StallProps = Position & { color: string; children: ReactElement };

function Stall({ color, children, ...position }: StallProps): ReactElement {
  return (
    <Positioned {...position}>
      <Ellipse cy={6} rx={58} ry={12} fill={artColors.gold} opacity={0.16} />
      <GradientPath d="M-38-68h76v42h-76z" colors={['#F5A04E', '#FFE2A0']} />
      <Stroke d="M-38-68V0M38-68V0" color="#6B3F36" width={4} />
      {children}
      <Rect x={-40} y={-26} width={80} height={27} rx={2} fill="#99573F" />
      <Stroke d="M-42-26h84" color="#D9965F" width={5} />
      <Rect x={-16} y={-24} width={32} height={19} rx={2} fill={color} />
      <Paw x={0} y={-14.5} scale={0.65} color={artColors.cream} />
      <Path
        d="M-38-88h76l9.5 20a9.5 8 0 0 1-19 0a9.5 8 0 0 1-19 0a9.5 8 0 0 1-19 0a9.5 8 0 0 1-19 0a9.5 8 0 0 1-19 0z"
        fill={color}
      />
      <Mirrored axisX={0}>
        <Path d="M8-88h15l5.5 20a9.5 8 0 0 1-19 0z" fill={artColors.cream} />
      </Mirrored>
    </Positioned>
  );
}

export function NightMarket(): ReactElement {
  return (
    <>
      <Sky colors={['#1E1848', '#5B2F72', '#C4567A', '#C4567A']} />
      <Specks count={24} bottom={90} radius={1.1} color="#FFE9A8" opacity={0.8} />
      <Path
        d="M0 170V88h30v18h26V76h32v36h30V92h26v30h20v-18h14l4-32l4 32h12v14h18V86h28v24h34V72h30v30h26V84h24v86z"
        fill="#352363"
      />
      <Stroke
        d="M126 102h2M135 102h2M126 114h2M135 126h2M174 116h2M186 128h2M224 96h2M234 106h2M224 118h2M66 86h2M288 82h2M298 82h2M8 98h2M344 94h2M152 136h2M204 134h2"
        color={artColors.gold}
        width={3}
        opacity={0.8}
      />
      <GradientPath d="M0 160h358v60H0z" colors={['#6A4272', '#44305C']} />
      <Stroke
        d="M20 204h22M70 212h26M128 172h16M160 186h24M214 174h18M236 208h24M300 210h26M122 202h18"
        color="#86598A"
        width={3}
      />
      <Stall x={74} y={180} color="#E8503F">
        <>
          <Path
            d="M-30-38h24a12 10 0 0 1-24 0zM4-38h24a12 10 0 0 1-24 0z"
            fill={artColors.tealDark}
          />
          <Stroke
            d="M-22-42q-3-4 0-7t0-7M-14-42q-3-4 0-7M16-42q-3-4 0-7t0-7"
            color={artColors.white}
            width={1.8}
          />
        </>
      </Stall>
      <Stall x={284} y={180} color={artColors.tealDark}>
        <>
          {[-24, -8, 8, 24].map((x) => (
            <Positioned key={x} x={x} y={-28}>
              <Stroke d="M0 0v-28" color="#6B3F36" width={1.2} />
              <Circle cy={-8} r={3.8} fill="#7CB342" />
              <Circle cy={-15} r={3.8} fill={artColors.white} />
              <Circle cy={-22} r={3.8} fill={artColors.rose} />
            </Positioned>
          ))}
        </>
      </Stall>
      <Stroke d="M0 22q179 57 358 0" color="#B58AA8" width={1.2} />
      {LANTERNS.map(([x, y], index) => (
        <PaperLantern
          key={x}
          x={x}
          y={y}
          color={index % 2 === 0 ? artColors.brand : artColors.amber}
        />
      ))}
    </>
  );
}

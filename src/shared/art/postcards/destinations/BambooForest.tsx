import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Dots } from '../../shapes/Dots';
import { Positioned, type Position, type ShapeProps } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { Grass } from '../parts/Grass';
import { Sky } from '../parts/Sky';
import { StoneLantern } from '../parts/StoneLantern';

type StalkProps = { x: number; width: number; bottom: number; color: string };

function Stalk({ x, width, bottom, color }: StalkProps): ReactElement {
  const segmentLength = 22 + width * 2;
  const jointYs = [1, 2, 3, 4, 5].map((index) => bottom - index * segmentLength + (x % 17));
  return (
    <>
      <Path d={`M${x} ${bottom}V0h${width}V${bottom}q${-width / 2} 3 ${-width} 0z`} fill={color} />
      <Stroke
        d={jointYs.map((y) => `M${x} ${y}h${width}`).join('')}
        color="#EAF7D0"
        width={width / 6}
        opacity={0.75}
      />
    </>
  );
}

function Leaves({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path
        d="M0 0q14-14 34-12q-14 13-34 12zM0 0q20-2 34 10q-20 3-34-10zM0 0q15 8 18 26q-16-9-18-26z"
        fill={color}
      />
    </Positioned>
  );
}

function Gate(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path
        d="M-22 0l2-62h6l-1 62zM15 0l-1-62h6l2 62zM-29-50h58v5h-58zM-2.5-60h5v12h-5zM-31-64h62l-2 6h-58z"
        fill="#E2553F"
      />
      <Path d="M-37-71q37 7 74 0l-3 7q-34 4-68 0zM-23-6h9v7h-9zM14-6h9v7h-9z" fill="#3F4A48" />
    </Positioned>
  );
}

export function BambooForest(): ReactElement {
  return (
    <>
      <Sky colors={['#BFE3AE', '#F4F9D5', '#D5ECB4']} />
      {[22, 58, 96, 126, 152, 186, 214, 244, 276, 306, 344].map((x) => (
        <Stalk key={x} x={x} width={5} bottom={170} color="#B5DA9F" />
      ))}
      <Dots
        circles={[
          [10, 166, 26],
          [56, 168, 22],
          [104, 168, 20],
          [150, 172, 20],
          [204, 172, 20],
          [334, 162, 26],
        ]}
        color="#9CCD8A"
      />
      <Path d="M0 166q120-12 200-4t158-6v64H0z" fill="#86BF73" />
      {[6, 78, 112, 226, 316].map((x) => (
        <Stalk key={x} x={x} width={8} bottom={172} color="#7DBB6C" />
      ))}
      <Path d="M120 0h34l110 190h-70zM186 0h16l120 170h-36z" fill="#FFFDE0" opacity={0.3} />
      <Path d="M0 192q110-16 220-6t138-2v36H0z" fill="#72B065" />
      <Path d="M84 220q40-34 120-42t58-18h24q8 22-20 34t-16 26z" fill="#E9DDB4" />
      <Gate x={274} y={166} />
      <Stalk x={20} width={12} bottom={200} color="#3F8F57" />
      <Stalk x={48} width={14} bottom={210} color="#4E9F5C" />
      <Stalk x={330} width={14} bottom={208} color="#3F8F57" />
      <Leaves x={62} y={48} color="#3F8F57" />
      <Leaves x={61} y={104} scale={0.8} rotate={-16} color="#5CAD62" />
      <Leaves x={120} y={28} scale={0.9} color="#6DB467" />
      <Leaves x={227} y={40} scale={0.8} rotate={160} color="#6DB467" />
      <Leaves x={331} y={50} scale={1.15} rotate={165} color="#3F8F57" />
      <StoneLantern x={94} y={192} color="#7F8F8A" />
      <Path d="M298 206q0-14 6-22q6 8 6 22zM313 208q0-9 4-15q4 6 4 15z" fill="#B39A5C" />
      <Grass
        color="#4E9F5C"
        positions={[
          [36, 214],
          [76, 208],
          [282, 210],
        ]}
      />
      <Dots
        circles={[
          [140, 70, 1.8],
          [204, 56, 1.5],
          [246, 78, 2],
          [102, 116, 1.6],
          [304, 84, 1.5],
        ]}
        color={artColors.white}
      />
    </>
  );
}

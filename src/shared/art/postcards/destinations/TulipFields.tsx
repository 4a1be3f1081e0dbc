import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Cloud } from '../../shapes/Cloud';
import { Dots } from '../../shapes/Dots';
import { Positioned, type Position, type ShapeProps } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { Sun } from '../../shapes/Sun';
import { Birds } from '../parts/Birds';
import { Sky } from '../parts/Sky';
import { Specks } from '../parts/Specks';

const ROW_COLORS = ['#F0564A', '#FFD04D', '#F78FB8', '#FF8A4C', '#B184DB'];
const TULIPS = [
  [16, 214],
  [40, 208],
  [62, 216],
  [86, 211],
  [274, 213],
  [296, 207],
  [318, 215],
  [342, 209],
] as const;

function Windmill(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-22 0l9-58h26l9 58z" fill="#A85F48" />
      <Path d="M5-58h8l9 58H9z" fill="#8C4B3B" />
      <Path d="M-16-57q2-18 16-20q14 2 16 20z" fill="#46586B" />
      <Path d="M-5 0v-10a5 5 0 0 1 10 0V0zM-3-30v-6a3 3 0 0 1 6 0v6z" fill={artColors.cream} />
      <Stroke d="M-25-21h50" color={artColors.cream} width={2.5} />
      {[35, 125, 215, 305].map((degrees) => (
        <Positioned key={degrees} x={0} y={-62} rotate={degrees}>
          <Rect y={-48} width={12} height={37} fill={artColors.paper} />
          <Stroke d="M0 0v-48h12v37H0M0-39h12M0-30h12M0-21h12" color="#7A5647" width={1.2} />
        </Positioned>
      ))}
      <Circle cy={-62} r={3.5} fill={artColors.brand} />
    </Positioned>
  );
}

function Tulip({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-1 0v-20h2v14q3-8 9-10q0 12-9 16zM0 0q-9-3-9-14q7 3 9 14z" fill="#3F8F57" />
      <Path d="M-7-33l4 4l3-6l3 6l4-4q3 15-7 15t-7-15z" fill={color} />
    </Positioned>
  );
}

export function TulipFields(): ReactElement {
  return (
    <>
      <Sky colors={['#8CCBF5', '#E8F7FD', '#E8F7FD']} />
      <Sun x={62} y={52} scale={0.75} color="#FFE27A" />
      <Cloud x={94} y={72} color={artColors.white} />
      <Cloud x={190} y={50} scale={0.7} color={artColors.white} />
      <Birds x={136} y={70} scale={0.8} color="#5A8FB8" />
      <Dots
        circles={[
          [8, 126, 14],
          [28, 128, 11],
          [112, 128, 10],
          [128, 126, 13],
          [222, 128, 11],
          [330, 124, 14],
          [352, 126, 13],
        ]}
        color="#86C391"
      />
      <Windmill x={66} y={130} scale={0.38} />
      <Path d="M0 128h358v92H0z" fill="#5FA662" />
      {Array.from({ length: 13 }, (_, index) => (
        <Path
          key={index}
          d={`M${index * 28 - 2} 130h22L${index * 62 - 174} 186h-50z`}
          fill={ROW_COLORS[index % ROW_COLORS.length]}
        />
      ))}
      <Specks
        count={90}
        top={134}
        bottom={182}
        radius={1.5}
        color={artColors.white}
        opacity={0.4}
      />
      <Path d="M236 138q40-16 88 0q-44 6-88 0z" fill="#7DBB6C" />
      <Windmill x={280} y={136} />
      <Path d="M0 184q179-14 358 0v36H0z" fill="#9CCF78" />
      <Path d="M0 198q179-14 358 0v12q-179-8-358 2z" fill="#EEDDB0" />
      {TULIPS.map(([x, y], index) => (
        <Tulip
          key={x}
          x={x}
          y={y + 4}
          color={index % 2 === 0 ? '#E5383B' : '#FFF3C9'}
          rotate={(index % 3) * 6 - 6}
        />
      ))}
    </>
  );
}

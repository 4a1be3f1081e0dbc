import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Dots } from '../../shapes/Dots';
import { Flower } from '../../shapes/Flower';
import { Positioned, type Position } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import { Sun } from '../../shapes/Sun';
import { PaperLantern } from '../parts/PaperLantern';
import { Sky } from '../parts/Sky';

function Inn(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Rect x={-40} y={-34} width={80} height={34} fill="#7D5140" />
      <Rect x={-28} y={-64} width={56} height={24} fill="#7D5140" />
      <Path d="M-34-27h20v21h-20zM14-27h20v21H14zM-22-57h44v12h-44z" fill="#FFDF98" />
      <Stroke
        d="M-24-27v21M-34-17h20M24-27v21M14-17h20M-11-57v12M0-57v12M11-57v12"
        color="#7D5140"
        width={1.3}
      />
      <Path d="M-10-28h9.5v15H-10zM.5-28H10v15H.5z" fill="#5871B5" />
      <Path
        d="M-52-33q12-3 18-11h68q6 8 18 11l-3 4h-98zM-40-63q14-4 20-15h40q6 11 20 15l-3 4h-74z"
        fill="#454A6B"
      />
      <PaperLantern x={-45} y={-29} scale={0.65} color={artColors.brand} />
    </Positioned>
  );
}

function Maple(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Dots
        circles={[
          [-16, -78, 20],
          [26, -76, 20],
        ]}
        color="#CF4A38"
      />
      <Stroke d="M0 0q6-40-2-70M3-44l20-26" color="#6B453A" width={7} />
      <Dots
        circles={[
          [-22, -94, 18],
          [4, -102, 24],
          [34, -92, 18],
        ]}
        color="#EC6A3E"
      />
      <Dots
        circles={[
          [-2, -110, 12],
          [34, -97, 8],
          [-26, -98, 7],
        ]}
        color="#F7964D"
      />
    </Positioned>
  );
}

function Duck(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-9-7q5 3 8 0a5 5 0 1 1 7 0q4 7-4 8q-10 1-11-8z" fill="#FFD84D" />
      <Path d="M7-12l5 1l-5 2z" fill={artColors.brand} />
      <Circle cx={4} cy={-11.5} r={0.9} fill={artColors.ink} />
    </Positioned>
  );
}

export function HotSpring(): ReactElement {
  return (
    <>
      <Sky colors={['#B9A5DA', '#FAD3C8', '#FDE6CC', '#FDE6CC']} />
      <Sun x={212} y={66} scale={0.7} color="#FFF4DC" />
      <Path d="M0 110q40-50 86-30q24 10 50-6q24-14 50 6q30 22 70 6t102-14v80H0z" fill="#B79CC4" />
      <Path d="M0 126q70-34 140-14t218-10v70H0z" fill="#9585B3" />
      <Path d="M0 134h358v86H0z" fill="#7E9478" />
      <Path d="M0 116h240v22H0z" fill="#D2AE76" />
      <Stroke
        d={
          Array.from({ length: 24 }, (_, index) => `M${index * 10} 117v20`).join('') + 'M0 123h240'
        }
        color="#A98452"
        width={1.2}
      />
      <Inn x={282} y={140} />
      <Maple x={48} y={150} />
      <Ellipse cx={172} cy={166} rx={158} ry={28} fill="#8B8CA0" />
      <Ellipse cx={172} cy={167} rx={148} ry={23} fill="#7FD6D4" />
      <Ellipse cx={172} cy={169} rx={116} ry={15} fill="#A9EAE2" />
      <Stroke
        d="M66 168q16 5 34 0M248 170q14 4 30 0M150 158h30"
        color={artColors.white}
        width={1.5}
      />
      <Duck x={84} y={166} />
      <Path d="M252 156h22l-2 12h-18z" fill="#DDB074" />
      <Dots
        circles={[
          [259, 154, 4],
          [267, 154, 4],
        ]}
        color={artColors.gold}
      />
      <Stroke d="M252 157h22M254 165h18" color="#A97B48" width={1.5} />
      <Path
        d="M4 176q0-20 18-20t20 22zM30 190q2-16 18-15t20 15zM304 178q2-22 20-21t20 23zM276 190q4-15 18-14t18 14z"
        fill="#6C6D86"
      />
      <Stroke
        d="M112 152q-9-10 0-20t0-20M128 146q-7-8 0-16M226 152q-9-10 0-20t0-22M62 154q-6-7 0-14"
        color={artColors.white}
        width={6}
        opacity={0.55}
      />
      <Path d="M0 186h358v34H0z" fill="#CE9A68" />
      <Stroke
        d="M0 186h358M0 197h358M0 209h358M60 186v11M250 186v11M110 197v12M310 197v12M40 209v11M220 209v11"
        color="#AC7849"
        width={1.4}
      />
      <Rect x={284} y={198} width={28} height={8} rx={4} fill={artColors.paper} />
      <Rect x={286} y={191} width={24} height={7} rx={3.5} fill="#8FA5DD" />
      <Flower x={62} y={203} scale={0.7} color="#EC6A3E" />
      <Flower x={104} y={84} scale={0.6} color="#EC6A3E" />
    </>
  );
}

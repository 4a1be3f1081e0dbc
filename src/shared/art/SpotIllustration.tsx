import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from './artColors';
import { ArtFrame, type ArtProps } from './ArtFrame';
import { Canvas } from './Canvas';
import { Dots } from './shapes/Dots';
import { Sparkle } from './shapes/Sparkle';
import { BallotSpot } from './spots/BallotSpot';
import { BellSpot } from './spots/BellSpot';
import { CalendarSpot } from './spots/CalendarSpot';
import { ErrorSpot } from './spots/ErrorSpot';
import { FriendsSpot } from './spots/FriendsSpot';
import { LockSpot } from './spots/LockSpot';
import { MailSpot } from './spots/MailSpot';
import { MapSpot } from './spots/MapSpot';
import { MealSpot } from './spots/MealSpot';
import { OfflineSpot } from './spots/OfflineSpot';
import { PactSpot } from './spots/PactSpot';
import { SearchSpot } from './spots/SearchSpot';
import { ShieldSpot } from './spots/ShieldSpot';

const SPOTS = {
  pact: PactSpot,
  friends: FriendsSpot,
  mail: MailSpot,
  offline: OfflineSpot,
  error: ErrorSpot,
  search: SearchSpot,
  calendar: CalendarSpot,
  shield: ShieldSpot,
  bell: BellSpot,
  ballot: BallotSpot,
  meal: MealSpot,
  map: MapSpot,
  lock: LockSpot,
};

export type SpotName = keyof typeof SPOTS;

type Props = ArtProps & { name: SpotName };

/** Art for empty and error states. Its backdrop is translucent, so it suits both themes. */
export function SpotIllustration({ name, ...frameProps }: Props): ReactElement {
  const Spot = SPOTS[name];
  return (
    <ArtFrame {...frameProps}>
      <Canvas>
        <Path
          d="M104 16c48 0 84 34 84 82c0 52-34 90-88 90c-50 0-88-30-88-80c0-54 40-92 92-92z"
          fill={artColors.coral}
          opacity={0.16}
        />
        <Sparkle x={174} y={32} scale={0.9} color={artColors.gold} />
        <Sparkle x={22} y={50} scale={0.6} color={artColors.coral} />
        <Dots
          circles={[
            [188, 52, 2.5],
            [18, 158, 3],
          ]}
          color={artColors.teal}
        />
        <Spot />
      </Canvas>
    </ArtFrame>
  );
}

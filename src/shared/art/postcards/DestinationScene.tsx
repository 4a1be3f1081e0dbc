import { type ComponentType, memo, type ReactElement } from 'react';

import { Canvas } from '../Canvas';
import { SCENE_HEIGHT, SCENE_WIDTH, SceneFrame, type SceneProps } from '../scene/SceneFrame';
import type { DestinationId } from './destinationIds';
import { Aurora } from './destinations/Aurora';
import { BalloonFields } from './destinations/BalloonFields';
import { BambooForest } from './destinations/BambooForest';
import { Beach } from './destinations/Beach';
import { CanalTown } from './destinations/CanalTown';
import { CherryBlossom } from './destinations/CherryBlossom';
import { Desert } from './destinations/Desert';
import { Friendship } from './destinations/Friendship';
import { HotSpring } from './destinations/HotSpring';
import { Lighthouse } from './destinations/Lighthouse';
import { NightMarket } from './destinations/NightMarket';
import { SnowyPeak } from './destinations/SnowyPeak';
import { TulipFields } from './destinations/TulipFields';

// Every drawing leaves the bottom centre free for the pet, and keeps its landmark between
// x = 35 and x = 323, the range that the narrowest phone shows.
const DRAWINGS: Record<DestinationId, ComponentType> = {
  beach: Beach,
  lighthouse: Lighthouse,
  'cherry-blossom': CherryBlossom,
  'snowy-peak': SnowyPeak,
  'night-market': NightMarket,
  desert: Desert,
  'bamboo-forest': BambooForest,
  'hot-spring': HotSpring,
  'balloon-fields': BalloonFields,
  aurora: Aurora,
  'tulip-fields': TulipFields,
  'canal-town': CanalTown,
  friendship: Friendship,
};

type ArtworkProps = { destination: DestinationId };

const Artwork = memo(function Artwork({ destination }: ArtworkProps): ReactElement {
  const Drawing = DRAWINGS[destination];
  return (
    <Canvas viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
      <Drawing />
    </Canvas>
  );
});

export function DestinationScene({
  destination,
  ...sceneProps
}: ArtworkProps & SceneProps): ReactElement {
  return <SceneFrame {...sceneProps} artwork={<Artwork destination={destination} />} />;
}

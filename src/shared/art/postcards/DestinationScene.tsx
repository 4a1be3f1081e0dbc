import { memo, type ReactElement } from 'react';

import { Canvas } from '../Canvas';
import { SCENE_HEIGHT, SCENE_WIDTH, SceneFrame, type SceneProps } from '../scene/SceneFrame';
import { DESTINATION_ART, type DestinationId } from './destinationArt';

type ArtworkProps = { destination: DestinationId };

const Artwork = memo(function Artwork({ destination }: ArtworkProps): ReactElement {
  const Drawing = DESTINATION_ART[destination];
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

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import type { Schemas } from '@/shared/api/types';
import { PetFigure } from '@/shared/art/pet/PetFigure';
import { DestinationScene } from '@/shared/art/postcards/DestinationScene';

const PET_HEIGHT_RATIO = 0.56;

type Props = { postcard: Schemas['Postcard']; height: number };

/** The destination with the pet in it, and the friend's pet on a friendship postcard. */
export function PostcardPicture({ postcard, height }: Props): ReactNode {
  const { species } = usePetIdentity();
  const { destination, messageIndex, friend } = postcard;
  const size = height * PET_HEIGHT_RATIO;
  return (
    <DestinationScene destination={destination} height={height}>
      <View style={styles.pets}>
        <PetFigure
          species={species}
          expression={messageIndex === 1 ? 'idle' : 'happy'}
          size={size}
        />
        {friend && <PetFigure species={friend.species} expression="happy" size={size} />}
      </View>
    </DestinationScene>
  );
}

const styles = StyleSheet.create({
  pets: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/shared/api/limits.gen';
import type { Schemas } from '@/shared/api/types';
import { DestinationScene } from '@/shared/art/postcards/DestinationScene';
import { SCENE_RADIUS } from '@/shared/art/scene/SceneFrame';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { PostcardPicture } from './PostcardPicture';

function TileCaption({ title, caption }: { title: string; caption: string }): ReactNode {
  return (
    <Column style={styles.caption}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" tone="neutral">
        {caption}
      </Text>
    </Column>
  );
}

type Props = { entry: Schemas['AlbumEntry']; pictureHeight: number };

export function AlbumTile({ entry: { destination, postcards }, pictureHeight }: Props): ReactNode {
  const { colors } = useTheme();
  const [latestPostcard] = postcards;

  if (!latestPostcard) {
    return (
      <View accessible>
        <View
          style={[
            styles.hiddenPicture,
            { height: pictureHeight, backgroundColor: colors.mutedFill },
          ]}
        >
          <View style={styles.faintScene}>
            <DestinationScene destination={destination} height={pictureHeight} />
          </View>
          <Icon name="help" size={32} />
        </View>
        <TileCaption
          title={t(`postcards.destinations.${destination}.hint`)}
          caption={t('postcards.album.toFind')}
        />
      </View>
    );
  }

  const title = t(`postcards.destinations.${destination}.name`);
  const caption = t('postcards.album.cardCount', {
    foundCount: postcards.length,
    totalCount: LIMITS.postcardMessageCount,
  });
  return (
    <Touchable
      label={`${title}, ${caption}`}
      onPress={() => router.push(`/pet/album/${destination}`)}
    >
      <PostcardPicture postcard={latestPostcard} height={pictureHeight} />
      <TileCaption title={title} caption={caption} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hiddenPicture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SCENE_RADIUS,
  },
  faintScene: { ...StyleSheet.absoluteFillObject, opacity: 0.14 },
  caption: { paddingHorizontal: space.xs, paddingVertical: space.sm },
});

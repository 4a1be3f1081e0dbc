import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { usePhotoSource } from '../model/usePhotoSource';
import { PhotoViewer } from './PhotoViewer';

type Props = {
  photoId: string;
  /** Names the photo, such as "Photo from Mina". */
  label: string;
};

/** A thumbnail, as wide as its parent, that opens the photo full screen. */
export function CheckInPhoto({ photoId, label }: Props): ReactNode {
  const { colors } = useTheme();
  const source = usePhotoSource(photoId);
  // Keyed by URI, because a list recycles this component and an upload changes the source.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const frameStyle = [styles.frame, { backgroundColor: colors.mutedFill }];

  if (!source) return null;
  if (failedUri === source.uri) {
    return (
      <Touchable
        label={t('photos.loadFailed')}
        onPress={() => setFailedUri(null)}
        style={[frameStyle, styles.failure]}
      >
        <Icon name="image-outline" size={28} />
        <Text tone="neutral" align="center">
          {t('photos.loadFailed')}
        </Text>
      </Touchable>
    );
  }
  return (
    <>
      <Touchable
        label={label}
        onPress={() => setIsViewerOpen(true)}
        style={[frameStyle, styles.photo]}
      >
        <Icon name="image-outline" size={28} />
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={photoId}
          cachePolicy="memory-disk"
          transition={150}
          onError={() => setFailedUri(source.uri ?? null)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer photoId={photoId} label={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  photo: { aspectRatio: 16 / 10 },
  failure: { minHeight: 140 },
});

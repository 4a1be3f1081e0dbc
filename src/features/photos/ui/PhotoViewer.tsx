import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/shared/i18n/i18n';
import { GUTTER, HEADER_HEIGHT } from '@/shared/theme/metrics';
import { darkTheme } from '@/shared/theme/themes';
import { IconButton } from '@/shared/ui/IconButton';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { usePhotoSource } from '../model/usePhotoSource';
import { ZoomableView } from './ZoomableView';

type Props = { photoId: string; label: string; onClose: () => void };

/** A photo on a dark screen, in both themes. */
export function PhotoViewer({ photoId, label, onClose }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const source = usePhotoSource(photoId);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.screen}>
        <ZoomableView onSwipeAway={onClose}>
          {hasFailed ? (
            <Text align="center" style={styles.text}>
              {t('photos.unavailable')}
            </Text>
          ) : (
            <Image
              source={source}
              alt={label}
              contentFit="contain"
              cachePolicy="memory-disk"
              allowDownscaling={false}
              onError={() => setHasFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </ZoomableView>
        <Row gap="md" style={[styles.header, { top: insets.top }]}>
          <Text variant="label" numberOfLines={1} style={[styles.text, styles.title]}>
            {label}
          </Text>
          <IconButton icon="close" variant="muted" label={t('common.close')} onPress={onClose} />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: darkTheme.colors.background },
  header: { position: 'absolute', left: GUTTER, right: GUTTER, minHeight: HEADER_HEIGHT },
  title: { flex: 1 },
  text: { color: darkTheme.colors.text },
});

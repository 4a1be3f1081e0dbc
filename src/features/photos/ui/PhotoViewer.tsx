import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/shared/i18n/i18n';
import { GUTTER, HEADER_HEIGHT } from '@/shared/theme/metrics';
import { darkTheme } from '@/shared/theme/themes';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Column, Row } from '@/shared/ui/Stack';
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
      <GestureHandlerRootView style={styles.screen} onAccessibilityEscape={onClose}>
        {hasFailed ? (
          <Column gap="lg" style={styles.failure}>
            <Icon name="image-outline" size={48} color={darkTheme.colors.textMuted} />
            <Text align="center" style={styles.text}>
              {t('photos.unavailable')}
            </Text>
            <Button title={t('common.retry')} size="medium" onPress={() => setHasFailed(false)} />
          </Column>
        ) : (
          <ZoomableView onSwipeAway={onClose}>
            <Image
              source={source}
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="memory-disk"
              allowDownscaling={false}
              onError={() => setHasFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          </ZoomableView>
        )}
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
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  title: { flex: 1 },
  text: { color: darkTheme.colors.text },
});

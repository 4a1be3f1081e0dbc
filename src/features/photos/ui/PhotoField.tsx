import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { PhotoDraft } from '../model/usePhotoDraft';
import { PhotoSources } from './PhotoSources';

type Props = { draft: PhotoDraft };

/** The "Add a photo" row of the check-in sheet. */
export function PhotoField({ draft }: Props): ReactNode {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { state, showSources, pickPhoto, removePhoto } = draft;

  if (state.status === 'picked') {
    return (
      <Card isFlush>
        <ListRow
          title={t('photos.added')}
          caption={t('photos.audience')}
          leading={
            <Image
              source={state.uri}
              accessibilityLabel={t('photos.preview')}
              style={styles.preview}
            />
          }
          trailing={
            <IconButton
              icon="trash-outline"
              variant="muted"
              label={t('photos.remove')}
              onPress={removePhoto}
            />
          }
        />
      </Card>
    );
  }

  const isExpanded = state.status !== 'empty';
  const isPicking = state.status === 'picking';
  return (
    <Card isFlush>
      <Touchable
        label={t('photos.add')}
        aria-expanded={isExpanded}
        disabled={isPicking}
        onPress={isExpanded ? removePhoto : showSources}
      >
        <Row gap="md" style={styles.row}>
          <Icon name="camera-outline" size={22} color={colors.text} />
          <Text variant="paragraph" style={styles.title}>
            {t('photos.add')}
          </Text>
          {isPicking && (
            <ActivityIndicator color={colors.textMuted} aria-label={t('common.loading')} />
          )}
          {!isPicking && !isTextLarge && (
            <Text variant="caption" tone="neutral">
              {t('photos.optional')}
            </Text>
          )}
        </Row>
      </Touchable>
      {isExpanded && <PhotoSources status={state.status} onPick={pickPhoto} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: space.lg, paddingVertical: space.sm },
  title: { flex: 1 },
  preview: { width: 64, height: 64, borderRadius: radius.md },
});

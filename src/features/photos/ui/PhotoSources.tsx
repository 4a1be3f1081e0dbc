import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoSource } from '@/shared/adapters/Photos';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { SettingsNotice } from '@/shared/ui/SettingsNotice';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { PhotoDraftState } from '../model/usePhotoDraft';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'images' },
] as const;

type Props = { status: PhotoDraftState['status']; onPick: (source: PhotoSource) => void };

export function PhotoSources({ status, onPick }: Props): ReactNode {
  return (
    <Column gap="md" style={styles.container}>
      {status === 'cameraDenied' && (
        <SettingsNotice icon="alert-circle-outline" text={t('photos.cameraDenied')} />
      )}
      {status === 'failed' && (
        <Notice icon="alert-circle-outline" tone="warning" text={t('photos.pickFailed')} />
      )}
      <Row wrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            title={t(`photos.sources.${source}`)}
            icon={icon}
            variant="tinted"
            size="medium"
            isDisabled={status === 'picking'}
            onPress={() => onPick(source)}
            style={styles.button}
          />
        ))}
      </Row>
      <Text variant="caption" tone="neutral">
        {t('photos.privacy')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  button: { flexGrow: 1 },
});

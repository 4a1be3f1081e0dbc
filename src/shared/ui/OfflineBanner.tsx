import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../api/connectivity';
import { t } from '../i18n/i18n';
import { GUTTER, radius, space } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const { tones } = useTheme();
  if (!useIsOffline()) return null;
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: tones.warning.fill }]}>
      <Icon name="cloud-offline-outline" size={16} color={tones.warning.text} />
      <Text variant="captionStrong" tone="warning" style={styles.text}>
        {t('common.offlineBanner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    marginHorizontal: GUTTER,
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
  text: { flexShrink: 1 },
});

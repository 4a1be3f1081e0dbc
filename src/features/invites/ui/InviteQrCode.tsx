import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { lightTheme } from '@/shared/theme/themes';

type Props = { url: string; size: number };

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function InviteQrCode({ url, size }: Props): ReactNode {
  const { text, background } = lightTheme.colors;
  return (
    <View accessible role="img" aria-label={t('invite.qrLabel')} style={styles.quietZone}>
      <QRCode value={url} size={size} color={text} backgroundColor={background} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: lightTheme.colors.background,
  },
});

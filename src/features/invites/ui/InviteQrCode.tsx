import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { t } from '@/shared/i18n/i18n';
import { radius } from '@/shared/theme/metrics';
import { lightTheme } from '@/shared/theme/themes';

import { buildQrGraphic } from '../model/buildQrGraphic';

type Props = {
  url: string;
  /** Includes the quiet zone. */
  size: number;
};

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function InviteQrCode({ url, size }: Props): ReactNode {
  const { viewBox, path } = useMemo(() => buildQrGraphic(url), [url]);
  return (
    <View accessible role="img" aria-label={t('invite.qrLabel')} style={styles.background}>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path d={path} fill={lightTheme.colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.md, backgroundColor: lightTheme.colors.background },
});

import { create as createQrCode, type BitMatrix } from 'qrcode';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { lightTheme } from '@/shared/theme/themes';

type Props = { url: string; size: number };

/** One unit square for each dark module. */
function buildPath({ data, size }: BitMatrix): string {
  return Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function InviteQrCode({ url, size }: Props): ReactNode {
  const { modules } = useMemo(() => createQrCode(url), [url]);
  return (
    <View accessible role="img" aria-label={t('invite.qrLabel')} style={styles.quietZone}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
        <Path d={buildPath(modules)} fill={lightTheme.colors.text} />
      </Svg>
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

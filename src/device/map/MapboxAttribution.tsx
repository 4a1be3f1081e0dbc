import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE, radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { showErrorToast } from '@/shared/ui/toast';
import { Touchable } from '@/shared/ui/Touchable';

/** Mapbox's terms require its logo and these three links on every map. */
const LINKS = [
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'improveMap', url: 'https://apps.mapbox.com/feedback' },
] as const;

export function MapboxAttribution(): ReactNode {
  const { colors } = useTheme();
  const chipStyle = [styles.chip, { backgroundColor: colors.surface }];
  return (
    <>
      <Row gap="xs" style={[chipStyle, styles.logo]}>
        <Svg width={16} height={16} viewBox="0 0 24 24">
          <Circle cx={12} cy={12} r={12} fill={colors.text} />
          <Path
            d="M6 18c-.6-4 0-8 2.6-10.6a5.6 5.6 0 0 1 8 8C14 18 10 18.6 6 18z"
            fill={colors.surface}
          />
          <Path
            d="M12.6 8l1.1 2.3 2.3 1.1-2.3 1.1-1.1 2.3-1.1-2.3-2.3-1.1 2.3-1.1z"
            fill={colors.text}
          />
        </Svg>
        <Text variant="captionStrong">{t('places.attribution.logo')}</Text>
      </Row>
      <Row gap="xs" style={styles.links}>
        {LINKS.map(({ name, url }) => (
          <Touchable
            key={name}
            role="link"
            label={t(`places.attribution.${name}`)}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
            style={styles.link}
          >
            <Text variant="caption" allowFontScaling={false} style={[chipStyle, styles.linkText]}>
              {t(`places.attribution.${name}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.xs, borderRadius: radius.sm, opacity: 0.85 },
  logo: { position: 'absolute', top: space.sm, left: space.sm, pointerEvents: 'none' },
  links: { position: 'absolute', right: space.xs, bottom: space.xs },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  linkText: { fontSize: 10 },
});

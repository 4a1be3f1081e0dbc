import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { count: number };

export function StreakPill({ count }: Props): ReactNode {
  const tone = count > 0 ? 'brand' : 'neutral';
  const { fill, graphic } = useTheme().tones[tone];
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('home.streak', { count })}
      style={[styles.pill, { backgroundColor: fill }]}
    >
      <Icon name="flame" size={15} color={graphic} />
      <Text variant="bodyStrong" tone={tone} maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginRight: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.full,
  },
});

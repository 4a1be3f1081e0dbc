import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { useIsTextLarge } from '../theme/useIsTextLarge';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type PillProps = { text: string; tone?: Tone; icon?: IconName };

export function Pill({ text, tone = 'neutral', icon }: PillProps): ReactNode {
  const { tones } = useTheme();
  const lineCount = useIsTextLarge() ? 2 : 1;
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={13} color={tones[tone].text} />}
      <Text variant="captionStrong" tone={tone} numberOfLines={lineCount} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
  },
  text: { flexShrink: 1 },
});

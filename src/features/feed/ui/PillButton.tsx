import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type Props = {
  text: string;
  label: string;
  icon?: IconName;
  isDone?: boolean;
  onPress: () => void;
};

/** A small pill inside a full-size touch target. */
export function PillButton({ text, label, icon, isDone = false, onPress }: Props): ReactNode {
  const tone = isDone ? 'brand' : 'neutral';
  const colors = useTheme().tones[tone];
  const borderColor = isDone ? colors.graphic : colors.fill;
  return (
    <Touchable label={label} disabled={isDone} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: colors.fill, borderColor }]}>
        {icon && <Icon name={icon} size={14} color={colors.text} />}
        <Text variant="captionStrong" tone={tone}>
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 30,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    borderWidth: 1,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, space } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  text: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  /** Shares the row's width with its siblings, for a short fixed set of options. */
  fill?: boolean;
};

export function Chip({ text, onPress, role = 'button', isSelected, icon, fill }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const textColor = isSelected ? tones.brand.text : colors.text;
  return (
    <Touchable
      label={text}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={onPress}
      style={[
        styles.chip,
        fill && styles.fill,
        isSelected
          ? { backgroundColor: tones.brand.fill, borderColor: tones.brand.graphic }
          : { backgroundColor: colors.surface, borderColor: colors.borderStrong },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={textColor} />}
      <Text variant="bodyStrong" style={[styles.text, { color: textColor }]}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  fill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm },
  text: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radius, space } from '../theme/metrics';
import type { Theme } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'tinted' | 'outlined' | 'plain' | 'contrast' | 'danger';

export type ButtonProps = {
  title: string;
  onPress?: () => void;
  variant?: Variant;
  size?: 'medium' | 'large';
  icon?: IconName;
  /** Replaces `title` for screen readers, where several buttons share a title. */
  label?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

type ButtonColors = { fill: string; text: string; border?: string };

function getButtonColors({ colors, tones }: Theme, variant: Variant | 'disabled'): ButtonColors {
  return {
    filled: { fill: colors.buttonFill, text: colors.onFill },
    tinted: { fill: tones.brand.fill, text: tones.brand.text },
    outlined: { fill: colors.surface, text: colors.text, border: colors.borderStrong },
    plain: { fill: 'transparent', text: tones.brand.text },
    contrast: { fill: colors.text, text: colors.background },
    danger: { fill: colors.dangerFill, text: colors.onFill },
    disabled: { fill: colors.mutedFill, text: colors.textMuted },
  }[variant];
}

export function Button({
  title,
  onPress,
  variant = 'filled',
  size = 'large',
  icon,
  label = title,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const { fill, text, border } = getButtonColors(useTheme(), isDisabled ? 'disabled' : variant);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.base,
        styles[size],
        { backgroundColor: fill, borderColor: border ?? 'transparent' },
        style,
      ]}
    >
      {icon && !isLoading && <Icon name={icon} size={size === 'large' ? 20 : 16} color={text} />}
      <Text
        variant={size === 'large' ? 'label' : 'bodyStrong'}
        align="center"
        style={[styles.title, { color: text }, isLoading && styles.hidden]}
      >
        {title}
      </Text>
      {isLoading && <ActivityIndicator color={text} style={StyleSheet.absoluteFill} aria-hidden />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
  },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: radius.md },
  large: { minHeight: 52, paddingHorizontal: space.md, borderRadius: radius.lg },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

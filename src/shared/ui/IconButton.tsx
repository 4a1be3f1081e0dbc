import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'muted';
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant, isDisabled }: Props): ReactNode {
  const { colors } = useTheme();
  const isMuted = variant === 'muted';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        isMuted && { backgroundColor: colors.mutedFill },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={isMuted ? 20 : 24} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * GUTTER;

type Props = { label: string; onPress: () => void };

export function FloatingButton({ label, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.buttonFill }]}
    >
      <Icon name="add" size={28} color={colors.onFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.22)',
  },
});

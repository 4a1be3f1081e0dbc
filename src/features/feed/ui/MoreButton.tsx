import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

type Props = { label: string; onPress: () => void };

/** Smaller and fainter than an `IconButton`, because it repeats on every row of the feed. */
export function MoreButton({ label, onPress }: Props): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <Icon name="ellipsis-horizontal" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

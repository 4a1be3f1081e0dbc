import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsTextLarge } from '../theme/useIsTextLarge';
import { BottomPanel } from './BottomPanel';
import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';

type Props = { primary: ButtonProps; secondary?: ButtonProps };

/** The fixed bar of a detail screen: one button, or two at a ratio of 1:2. Large text stacks them. */
export function ActionBar({ primary, secondary }: Props): ReactNode {
  if (useIsTextLarge()) {
    // Without its icon a title has the full width, and stays centred when it wraps.
    return (
      <BottomPanel>
        <Button {...primary} icon={undefined} />
        {secondary && <Button variant="outlined" size="medium" {...secondary} icon={undefined} />}
      </BottomPanel>
    );
  }
  return (
    <BottomPanel>
      <Row gap="md" style={styles.row}>
        {secondary && <Button variant="outlined" {...secondary} style={styles.secondary} />}
        <Button {...primary} style={styles.primary} />
      </Row>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  primary: { flex: 1 },
  // A title that needs more than a third keeps its width instead of wrapping.
  secondary: { minWidth: '32%', maxWidth: '50%' },
});

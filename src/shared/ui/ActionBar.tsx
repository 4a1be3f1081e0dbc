import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomPanel } from './BottomPanel';
import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';

type Props = { primary: ButtonProps; secondary?: ButtonProps };

/** The fixed bar of a detail screen: one button, or two at a ratio of 1:2. */
export function ActionBar({ primary, secondary }: Props): ReactNode {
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
  primary: { flex: 2 },
  secondary: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/shared/theme/metrics';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { title: string; message: string };

export function PaywallHeading({ title, message }: Props): ReactNode {
  return (
    <Column gap="xs" style={styles.heading}>
      <Text variant="display" role="heading" align="center">
        {title}
      </Text>
      <Text tone="neutral" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: space.xs },
});

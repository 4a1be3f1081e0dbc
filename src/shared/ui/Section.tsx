import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = { title: string; caption?: string; size?: 'medium' | 'large'; children?: ReactNode };

export function Section({ title, caption, size = 'medium', children }: Props): ReactNode {
  return (
    <Column gap="md" style={styles.section}>
      <Row>
        <Text variant={size === 'large' ? 'title' : 'heading'} role="heading" style={styles.title}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="neutral">
            {caption}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  title: { flex: 1 },
});

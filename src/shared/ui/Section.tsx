import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import { AdaptiveRow } from './AdaptiveRow';
import { Column } from './Stack';
import { Text } from './Text';

type Props = { title: string; caption?: string; size?: 'medium' | 'large'; children?: ReactNode };

export function Section({ title, caption, size = 'medium', children }: Props): ReactNode {
  const captionText = caption !== undefined && (
    <Text variant="caption" tone="neutral">
      {caption}
    </Text>
  );
  return (
    <Column gap="md" style={styles.section}>
      <AdaptiveRow gap="sm" trailing={captionText}>
        <Text variant={size === 'large' ? 'title' : 'heading'} role="heading">
          {title}
        </Text>
      </AdaptiveRow>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import { AdaptiveRow } from './AdaptiveRow';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  caption?: string;
  /** An icon tile or an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
};

export function ListRow({
  title,
  caption,
  leading,
  trailing,
  onPress,
  isDestructive,
}: Props): ReactNode {
  const content = (
    <AdaptiveRow leading={leading} trailing={trailing} style={styles.row}>
      <Row gap="md">
        <Column fill>
          <Text variant="label" tone={isDestructive ? 'danger' : undefined}>
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" tone="neutral">
              {caption}
            </Text>
          )}
        </Column>
        {onPress && !trailing && <Icon name="chevron-forward" size={18} />}
      </Row>
    </AdaptiveRow>
  );
  if (!onPress) return content;
  return (
    <Touchable label={caption ? `${title}, ${caption}` : title} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: 14, paddingVertical: space.md },
});
